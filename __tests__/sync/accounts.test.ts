import { accountOf } from '../../dev/seed/member';
import { aSession } from '../support/logbook';
import { membersPhone } from '../support/phones';
import {
  goOffline,
  holdReplies,
  memberWith,
  recordsOn,
  relayedPhone,
  save,
  syncInTurn,
} from '../support/twoPhones';

let first;
let second;
let shared;

beforeEach(async () => {
  [first, second] = await Promise.all([memberWith(), memberWith()]);
  shared = await relayedPhone(first);
});

async function switchTo(member) {
  await shared.membership.signOut();
  shared.phone.setSignal(true);
  await shared.membership.signIn(member);
  return { ...shared, account: accountOf(shared) };
}

it('gives the next account none of the last one’s unsent sessions', async () => {
  goOffline(shared);
  save(shared, aSession());

  const asSecond = await switchTo(second);
  await syncInTurn(asSecond);

  expect(recordsOn(asSecond)).toMatchObject({ sessions: [], badges: [] });
});

it('sends what was waiting when its owner signs in again', async () => {
  goOffline(shared);
  save(shared, aSession({ notes: 'Waited' }));
  await switchTo(second);

  const asFirst = await switchTo(first);
  await syncInTurn(asFirst);

  const otherPhone = await membersPhone(first);
  expect(recordsOn(otherPhone).sessions).toMatchObject([{ notes: 'Waited' }]);
  expect(recordsOn(asFirst)).toEqual(recordsOn(otherPhone));
});

it('drops a reply that arrives for the previous account', async () => {
  const otherPhone = await membersPhone(first);
  save(otherPhone, aSession());
  await syncInTurn(otherPhone);
  const download = holdReplies(shared.relay, first.uid);
  const lateRound = shared.account.sync.run();
  await download.reached;

  const asSecond = await switchTo(second);
  download.release();
  await lateRound;

  expect(recordsOn(asSecond).sessions).toEqual([]);
  expect(recordsOn(shared).sessions).toEqual([]);
});
