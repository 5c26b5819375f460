import type { Instant } from '../calendar/days';

/** An author whose places a member does not want to see. */
export interface Block {
  /** The author's key. */
  id: string;
  authorName: string;
  blockedAt: Instant;
}

export function isBlocked(
  { authorKey }: { authorKey?: string },
  blockedKeys: ReadonlySet<string>,
): boolean {
  return authorKey !== undefined && blockedKeys.has(authorKey);
}
