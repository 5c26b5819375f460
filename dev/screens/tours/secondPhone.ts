import type { Route } from 'playwright-core';
import {
  acceptDeletion,
  eraseData,
} from '../../../functions/src/account/deletion';
import { dailySessions } from '../../bench/logbook';
import { onboard, seedMember } from '../../seed/member';
import type { Driver } from '../driver';

const MORE_THAN_A_PAGE = 260;
const LATER_PAGE = 'referenceValue';

export async function tour(app: Driver): Promise<void> {
  const member = await seedMember(account => {
    onboard(account);
    account.records.save('sessions', ...dailySessions(MORE_THAN_A_PAGE));
  });

  const held: Route[] = [];
  await app.page.route(/runQuery/, route =>
    route.request().postData()?.includes(LATER_PAGE)
      ? held.push(route)
      : route.continue(),
  );
  await app.start(member);
  await app.see('Loading your training');
  await app.picture('first-sync-progress');
  await Promise.all(held.map(route => route.continue()));
  await app.page.unrouteAll();
  await app.see('Take your first assessment');

  await acceptDeletion(member.uid, 'delete');
  await eraseData(member.uid, 'delete');
  await app.page.reload();
  await app.see('The account was deleted');
  await app.picture('welcome-account-deleted');
}
