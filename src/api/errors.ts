import { FirebaseError } from 'firebase/app';

/** An error whose message was written for the user. */
export class ExplainedError extends Error {}

export class OfflineError extends ExplainedError {
  constructor() {
    super('Ridgeward can’t be reached. Check your connection and try again.');
  }
}

const WRONG_LOGIN = 'That email and password don’t match an account.';
const MESSAGES: Record<string, string> = {
  'auth/invalid-credential': WRONG_LOGIN,
  'auth/user-not-found': WRONG_LOGIN,
  'auth/wrong-password': WRONG_LOGIN,
  'auth/invalid-email': 'That email address isn’t valid.',
  'auth/email-already-in-use':
    'That email already has an account. Sign in instead.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes first.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/user-token-expired': 'Your sign-in has expired. Sign in again.',
  'permission-denied': 'The server didn’t allow that for this account.',
  'resource-exhausted': 'Ridgeward is very busy. Try again in a while.',
  unavailable: 'Ridgeward isn’t available right now. Try again in a while.',
  'deadline-exceeded': 'Ridgeward took too long to answer. Please try again.',
};
const UNEXPECTED = 'Something went wrong. Please try again.';

const NO_ANSWER_CODES = [
  'unknown',
  'unavailable',
  'deadline-exceeded',
  'auth/network-request-failed',
];

/** The SDK ends a callable's message with its HTTP status; 0 is no answer. */
const HTTP_STATUS = / \[\d+\]$/;
const NO_HTTP_STATUS = ' [0]';

/** What a callable's error says when it was the platform that answered, not our code. */
const PLATFORMS_WORDS =
  /^([a-z-]+|Backend error status: \w+|Unauthenticated|Bad Request)$/;

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseError && error.code === code;
}

export function gotNoAnswer(error: unknown): boolean {
  if (error instanceof FirebaseError) {
    return (
      NO_ANSWER_CODES.includes(error.code) ||
      error.message.endsWith(NO_HTTP_STATUS)
    );
  }
  return error instanceof OfflineError;
}

/** Any failure, in words for the user. */
export function describeError(error: unknown): string {
  if (error instanceof ExplainedError) {
    return error.message;
  }
  if (
    !(error instanceof FirebaseError) ||
    error.code === 'functions/internal'
  ) {
    return UNEXPECTED;
  }
  const words = error.message.replace(HTTP_STATUS, '');
  // Our functions word their own refusals.
  return error.code.startsWith('functions/') && !PLATFORMS_WORDS.test(words)
    ? words
    : (MESSAGES[error.code.replace('functions/', '')] ?? UNEXPECTED);
}
