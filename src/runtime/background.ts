import { keepRemindersPlanned } from '../notifications/planning';
import type { Unsubscribe } from '../services/core';
import { keepCycleOnItsResults } from '../stores/assessments';
import { awardBadgesAsEarned } from '../stores/badges';
import { keepCyclesReconciled } from '../stores/cycles';
import { wipeDeletedAccounts } from '../stores/deletedAccounts';
import { adoptDiscoverySession } from '../stores/discovery';
import { keepOutingsSingle } from '../stores/imports/twins';
import { keepMapFresh } from '../stores/map/upkeep';
import type { Membership } from '../stores/membership';
import type { Workspace } from './workspace';

/** Starts all that goes on behind the screens, for as long as one user has the app open. */
export function startBackgroundWork(
  workspace: Workspace,
  membership: Membership,
): Unsubscribe {
  const { services, phoneStorage, account, photoQueue, map, queries } =
    workspace;
  const { onForeground } = services;
  const stops = [
    wipeDeletedAccounts({ ...workspace, membership }, account),
    keepRemindersPlanned(services, account),
    keepMapFresh(map, onForeground),
    workspace.offlinePhotos.watch(),
    () => queries.clear(),
  ];

  if (account && photoQueue) {
    stops.push(
      account.sync.watch(),
      onForeground(account.sync.run),
      photoQueue.watch(),
      onForeground(photoQueue.flush),
      keepCyclesReconciled(account),
      keepCycleOnItsResults(account),
      keepOutingsSingle(account),
      awardBadgesAsEarned(account),
    );
    adoptDiscoverySession(account, phoneStorage);
  }
  return () => stops.forEach(stop => stop());
}
