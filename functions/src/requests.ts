import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError, type CallableRequest } from 'firebase-functions/v2/https';
import { ValidationError, type Schema } from 'yup';
import { auth } from './firebase';
import { deletions } from './records';

export interface Member {
  uid: string;
  isModerator: boolean;
}

/** Functions bypass the rules, so each one checks its caller here. */
export async function requireMember(request: CallableRequest): Promise<Member> {
  if (!request.auth) {
    throw new HttpsError('unauthenticated', 'Sign in to do this.');
  }
  return memberOfToken(request.auth.token);
}

export async function requireModerator(
  request: CallableRequest,
): Promise<Member> {
  const member = await requireMember(request);
  if (!member.isModerator) {
    throw new HttpsError(
      'permission-denied',
      request.auth?.token.moderator
        ? 'You are no longer a moderator.'
        : 'Only moderators can do this.',
    );
  }
  return member;
}

export async function memberOfToken(token: DecodedIdToken): Promise<Member> {
  // A deleted member's token stays valid for up to an hour.
  const deletion = await deletions.doc(token.uid).get();
  if (deletion.exists) {
    throw new HttpsError('permission-denied', 'This account has been deleted.');
  }
  return { uid: token.uid, isModerator: await isStillModerator(token) };
}

/** A token keeps its role for up to an hour after the role was taken away. */
async function isStillModerator(token: DecodedIdToken): Promise<boolean> {
  if (token.moderator !== true) {
    return false;
  }
  const { customClaims } = await auth.getUser(token.uid);
  return customClaims?.moderator === true;
}

/** Checks a request's data, with the same schema as the form that sent it. */
export function readInput<Input>(
  request: CallableRequest,
  schema: Schema<Input>,
): Input {
  try {
    return schema.validateSync(request.data ?? {}, { stripUnknown: true });
  } catch (error) {
    // A type error's own message repeats the value, however large it is.
    const isWorded =
      error instanceof ValidationError && error.type !== 'typeError';
    throw new HttpsError(
      'invalid-argument',
      isWorded ? error.message : 'The request is not in the expected form.',
    );
  }
}
