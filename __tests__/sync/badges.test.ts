import { accountOf } from '../../dev/seed/member';
import { readStored } from '../../src/storage/stored';
import { deleteSession } from '../../src/stores/sessions';
import { aSession, manySessions } from '../support/logbook';
import { membersPhone, visitorsPhone } from '../support/phones';
import {
  goOffline,
  memberWith,
  recordsOn,
  save,
  syncInTurn,
  twoPhones,
} from '../support/twoPhones';

function badgesOn(app) {
  return recordsOn(app).badges.map(badge => badge.id);
}

it('awards a badge with no signal', async () => {
  const app = await membersPhone(await memberWith());
  goOffline(app);

  save(app, aSession({ elevationGainM: 1000 }));

  expect(badgesOn(app)).toEqual(['elevationWeek', 'firstSession']);
});

it('never takes a badge back', async () => {
  const session = aSession();
  const app = await membersPhone(await memberWith(session));

  deleteSession(app.account, session);
  await syncInTurn(app);

  expect(badgesOn(app)).toEqual(['firstSession']);
});

it('keeps one date for a badge that was earned on two phones', async () => {
  const [one, other] = await twoPhones(await memberWith());
  goOffline(one, other);
  other.phone.setClock(Date.now() + 60_000);
  save(one, aSession());
  save(other, aSession());
  const [{ earnedAt }] = recordsOn(one).badges;

  await syncInTurn(one, other);

  expect(recordsOn(other).badges).toMatchObject([
    { earnedAt, syncState: 'synced' },
  ]);
});

it('counts the sessions of both phones towards a badge', async () => {
  const [one, other] = await twoPhones(await memberWith());
  goOffline(one, other);
  save(one, ...manySessions(5));
  save(other, ...manySessions(5));

  await syncInTurn(one, other);

  expect(badgesOn(one)).toEqual(['firstSession', 'tenSessions']);
});

it('celebrates nothing again on a second phone, even for a session saved as it signs in', async () => {
  const member = await memberWith(...manySessions(10));
  const app = visitorsPhone();

  await app.membership.signIn(member);
  const { records, sync, storage } = accountOf(app);
  records.save('sessions', aSession({ type: 'discovery' }));
  await sync.run();

  expect(readStored(storage, 'badges/uncelebrated')).toBeUndefined();
});
