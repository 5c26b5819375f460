import type { DocumentReference } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { boolean, object } from 'yup';
import { idSchema } from '../../../domain/ids';
import { sortBy } from '../../../domain/lists';
import { placeDetailsSchema } from '../../../domain/places/details';
import {
  SUSPENSION_MESSAGE,
  type SuspendedMember,
} from '../../../domain/places/queue';
import { auth, db } from '../firebase';
import { recordsOf } from '../records';
import { readInput, requireModerator, type Member } from '../requests';
import { nameToShow } from './authors';
import { findPlace } from './store';

const suspensionSchema = object({
  memberId: idSchema(),
  isSuspended: boolean().required(),
});

export async function isSuspended(uid: string): Promise<boolean> {
  return (await suspensionOf(uid).get()).exists;
}

export async function requireNotSuspended(uid: string): Promise<void> {
  if (await isSuspended(uid)) {
    throw new HttpsError('permission-denied', SUSPENSION_MESSAGE);
  }
}

export const setSuspended = onCall(async request => {
  const moderator = await requireModerator(request);
  const change = readInput(request, suspensionSchema);
  if (change.isSuspended) {
    await suspend(change.memberId, moderator);
  } else {
    requireAnother(change.memberId, moderator);
    await suspensionOf(change.memberId).delete();
  }
});

/** By the place, since a moderator's phone doesn't know its author's uid. */
export const suspendAuthor = onCall(async request => {
  const moderator = await requireModerator(request);
  const { id } = readInput(request, placeDetailsSchema.pick(['id']));
  const authorId = (await findPlace(id))?.authorId;
  if (!authorId) {
    throw new HttpsError('not-found', 'This place no longer has an author.');
  }
  await suspend(authorId, moderator);
});

export const listSuspended = onCall(
  async (request): Promise<SuspendedMember[]> => {
    await requireModerator(request);
    const { docs } = await db.collectionGroup('suspensions').get();
    const members = docs.map(async suspension => {
      const { memberId, suspendedAt } = suspension.data();
      return { id: memberId, name: await nameToShow(memberId), suspendedAt };
    });
    return sortBy(await Promise.all(members), member => -member.suspendedAt);
  },
);

async function suspend(memberId: string, moderator: Member): Promise<void> {
  requireAnother(memberId, moderator);
  const { users } = await auth.getUsers([{ uid: memberId }]);
  if (users.length === 0) {
    throw new HttpsError('not-found', 'That account has been deleted.');
  }
  await suspensionOf(memberId).set({ memberId, suspendedAt: Date.now() });
}

function requireAnother(memberId: string, moderator: Member): void {
  if (memberId === moderator.uid) {
    throw new HttpsError(
      'failed-precondition',
      'Ask another moderator to decide on your own account.',
    );
  }
}

/** Among the member's own data, so it is exported and erased with the rest. */
function suspensionOf(uid: string): DocumentReference {
  return recordsOf(uid, 'suspensions').doc('map');
}
