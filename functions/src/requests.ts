import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError, type CallableRequest } from 'firebase-functions/v2/https';
import { ValidationError, type Schema } from 'yup';
import { db } from './firebase';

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
    throw new HttpsError('permission-denied', 'Only moderators can do this.');
  }
  return member;
}

export async function memberOfToken(token: DecodedIdToken): Promise<Member> {
  // A deleted member's token stays valid for up to an hour.
  const deletion = await db.collection('deletions').doc(token.uid).get();
  if (deletion.exists) {
    throw new HttpsError('permission-denied', 'This account has been deleted.');
  }
  return { uid: token.uid, isModerator: token.moderator === true };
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
