import type { DeletionRequest } from '../../domain/account/deletion';
import type { Server } from './server';

const EXPORT_TIMEOUT_MS = 70_000;

/** The part of an export that the phone reads. */
export interface DataExport {
  photos: { id: string }[];
}

export function fetchExport(server: Server): Promise<DataExport> {
  return server.call('exportData', {}, EXPORT_TIMEOUT_MS);
}

export function requestDeletion(
  server: Server,
  request: DeletionRequest,
): Promise<void> {
  return server.call('deleteAccount', request);
}

/** It needs no sign-in, since a deleted member has none. */
export async function fetchIsDeleted(
  server: Server,
  uid: string,
): Promise<boolean> {
  const { isDeleted } = await server.call('checkAccount', { uid });
  return isDeleted;
}
