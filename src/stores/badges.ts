import type { BadgeKey } from '../../domain/logbook/badges';
import { readJson, writeJson } from '../sync/storedJson';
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
