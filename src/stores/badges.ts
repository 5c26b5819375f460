import { dueBadges, type BadgeKey } from '../../domain/logbook/badges';
import type { Session } from '../../domain/logbook/session';
import { readJson, writeJson } from '../storage/stored';
import type { Account } from './account';

/** Kept only on the phone that awarded them, so no other celebrates again. */
export const UNCELEBRATED_KEY = 'badges/uncelebrated';

/** Does nothing if the member already has the badge. */
export function awardBadge(
  { records, storage, now }: Account,
  key: BadgeKey,
): void {
  if (records.lists.getState().badges.some(badge => badge.id === key)) {
    return;
  }
  const waiting = readJson<BadgeKey[]>(storage, UNCELEBRATED_KEY) ?? [];
  writeJson(storage, UNCELEBRATED_KEY, [...waiting, key]);
  records.save('badges', { id: key, earnedAt: now() });
}

/** Checks the badges' rules now and after every write, until the account closes. */
export function awardBadgesAsEarned(account: Account): void {
  const { records, sync, closed } = account;

  function check(newSessions: readonly Session[] = []): void {
    // Before its first pull, a phone can't tell which badges the member has.
    if (sync.status.getState().hasPulled && !closed.aborted) {
      for (const key of dueBadges(records.lists.getState(), newSessions)) {
        awardBadge(account, key);
      }
    }
  }

  check();
  records.onWritten(written => check(written.sessions));
  sync.status.subscribe((_status, before) => {
    if (!before.hasPulled) {
      check(records.lists.getState().sessions);
    }
  });
}
