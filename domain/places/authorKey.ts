import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

const KEY_LENGTH = 20;

/**
 * What a place shows in place of its author's uid, which can't be worked out
 * from it. firestore.rules makes the same key.
 */
export function authorKeyOf(uid: string): string {
  return bytesToHex(sha256(`author:${uid}`)).slice(0, KEY_LENGTH);
}

export function isAuthorOf(
  { authorKey }: { authorKey?: string },
  uid: string | undefined,
): boolean {
  return uid !== undefined && authorKey === authorKeyOf(uid);
}
