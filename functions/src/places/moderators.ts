import { FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { roleChangeSchema, type RoleChange } from '../../../domain/places/role';
import { auth } from '../firebase';
import { readInput, requireModerator } from '../requests';

export const setModerator = onCall(async request => {
  const { uid } = await requireModerator(request);
  const change = readInput(request, roleChangeSchema);
  const caller = await auth.getUser(uid);
  if (caller.email === change.email) {
    throw new HttpsError(
      'failed-precondition',
      'Ask another moderator to change your own role.',
    );
  }
  await changeRole(change);
});

export async function changeRole({
  email,
  isModerator,
}: RoleChange): Promise<void> {
  const { uid, customClaims } = await findUser(email);
  await auth.setCustomUserClaims(uid, {
    ...customClaims,
    moderator: isModerator,
  });
}

async function findUser(email: string): Promise<UserRecord> {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    throw error instanceof FirebaseAuthError && error.hasCode('user-not-found')
      ? new HttpsError('not-found', 'No member has that email address.')
      : error;
  }
}
