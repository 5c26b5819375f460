import type { DeletionRequest } from '../../domain/account/deletion';
import type { Server } from './server';

const EXPORT_TIMEOUT_MS = 70_000;

export function fetchExport(server: Server): Promise<object> {
  return server.call('exportData', {}, EXPORT_TIMEOUT_MS);
}

export function requestDeletion(
  server: Server,
  request: DeletionRequest,
): Promise<void> {
  return server.call('deleteAccount', request);
}
