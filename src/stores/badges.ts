import { dueBadges, type BadgeKey } from '../../domain/logbook/badges';
import { neighboursAmong } from '../../domain/logbook/neighbours';
import type { Unsubscribe } from '../services/core';
import { readStored, writeStored } from '../storage/stored';
import type { Account } from './account';
import { watchWholeRecords } from './watchRecords';

/** Does nothing if the member already has the badge. */
export function awardBadge(
  { records, storage, now }: Account,
  key: BadgeKey,
): void {
  if (records.lists.getState().badges.some(badge => badge.id === key)) {
    return;
  }
  const waiting = readStored(storage, 'badges/uncelebrated') ?? [];
  writeStored(storage, 'badges/uncelebrated', [...waiting, key]);
  records.save('badges', { id: key, earnedAt: now() });
}

/** Checks the badges' rules now and after every write. */
export function awardBadgesAsEarned(account: Account): Unsubscribe {
  const { records } = account;
  const neighbours = neighboursAmong(records.lists.getState().sessions);

  return watchWholeRecords(account, ({ sessions = [] }) => {
    neighbours.add(sessions);
    const around = neighbours
      .idsAround(sessions)
      .map(id => records.find('sessions', id))
      .filter(session => session !== undefined);
    for (const key of dueBadges(records.lists.getState(), sessions, around)) {
      awardBadge(account, key);
    }
  });
}
