import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { object } from 'yup';
import { deletionSchema } from '../../../domain/account/deletion';
import { idSchema } from '../../../domain/ids';
import { holdAllowance } from '../allowance';
import { readInput, requireMember } from '../requests';
import {
  acceptDeletion,
  eraseData,
  finishDeletions,
  isAccountDeleted,
} from './deletion';
import { collectExport } from './export';

const EXPORT_LIMIT_SEC = 60;
const ERASURE_LIMIT_SEC = 540;

export const exportData = onCall({ memory: '1GiB' }, async request => {
  const { uid } = await requireMember(request);
  return holdAllowance(
    { uid, kind: 'exports', requestId: 'export', limitSec: EXPORT_LIMIT_SEC },
    () => collectExport(uid),
  );
});

export const deleteAccount = onCall(async request => {
  // Not `requireMember`: a phone that missed the answer must be able to ask again.
  if (!request.auth) {
    throw new HttpsError('unauthenticated', 'Sign in to do this.');
  }
  const { places } = readInput(request, deletionSchema);
  await acceptDeletion(request.auth.uid, places);
});

/** Tells a phone whether to wipe its copy. A uid is not public, so only its own phones can ask. */
export const checkAccount = onCall(async request => {
  const { uid } = readInput(request, object({ uid: idSchema() }));
  return { isDeleted: await isAccountDeleted(uid) };
});

export const eraseAccount = onDocumentCreated(
  { document: 'deletions/{uid}', timeoutSeconds: ERASURE_LIMIT_SEC },
  ({ params, data }) => eraseData(params.uid, data?.get('places')),
);

export const sweepDeletions = onSchedule(
  { schedule: 'every 1 hours', timeoutSeconds: ERASURE_LIMIT_SEC },
  finishDeletions,
);
