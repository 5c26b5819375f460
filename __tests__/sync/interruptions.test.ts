import { Timestamp } from 'firebase-admin/firestore';
import { db } from '../../functions/src/firebase';
import { aSession, manySessions } from '../support/logbook';
import { membersPhone } from '../support/phones';
import { cutConnection } from '../support/relay';
import {
  goOffline,
  holdReplies,
  memberWith,
  recordsOn,
  relayedPhone,
  restarted,
  save,
  syncInTurn,
} from '../support/twoPhones';

const UPLOAD = ':commit';
let one;
let other;

beforeEach(async () => {
  const member = await memberWith();
  [one, other] = await Promise.all([
    relayedPhone(member),
    membersPhone(member),
  ]);
});

it('saves at once while offline, marked local', () => {
  goOffline(one);

  save(one, aSession());

  expect(recordsOn(one).sessions).toMatchObject([{ syncState: 'local' }]);
});

it('opens signed in, with all its records, after a cold start with no signal', async () => {
  save(one, aSession());
  await syncInTurn(one);
  goOffline(one);
  save(one, aSession());

  expect(recordsOn(restarted(one))).toEqual(recordsOn(one));
});

it('has one session when the connection is lost after the server took it', async () => {
  one.relay.beforeReply = url => url.includes(UPLOAD) && cutConnection();
  save(one, aSession());
  await new Promise(resolve => one.server.status.subscribe(resolve));
  expect(recordsOn(one).sessions).toMatchObject([{ syncState: 'local' }]);

  one.relay.beforeReply = () => {};
  await syncInTurn(one, other);

  expect(recordsOn(one).sessions).toMatchObject([{ syncState: 'synced' }]);
  expect(recordsOn(other)).toEqual(recordsOn(one));
});

it('has one session when the same one is sent twice', async () => {
  const session = aSession();

  save(one, session);
  save(other, session);
  await syncInTurn(one, other);

  expect(recordsOn(one).sessions).toMatchObject([{ syncState: 'synced' }]);
  expect(recordsOn(other)).toEqual(recordsOn(one));
});

it('sends an edit that was made while the session was uploading', async () => {
  const session = aSession();
  const upload = holdReplies(one.relay, UPLOAD);
  save(one, session);
  await upload.reached;

  save(one, { ...session, notes: 'Edited meanwhile' });
  upload.release();
  await syncInTurn(one, other);

  expect(recordsOn(one).sessions).toMatchObject([
    { notes: 'Edited meanwhile' },
  ]);
  expect(recordsOn(other)).toEqual(recordsOn(one));
});

it('loses and doubles nothing when killed in mid-upload', async () => {
  const upload = holdReplies(one.relay, UPLOAD);
  save(one, ...manySessions(25));
  await upload.reached;

  const reopened = restarted(one);
  upload.release();
  await syncInTurn(reopened, other);

  expect(recordsOn(other).sessions).toHaveLength(25);
  expect(recordsOn(reopened)).toEqual(recordsOn(other));
});

it('fetches the rest when killed with half of a download stored', async () => {
  save(other, ...manySessions(6));
  await syncInTurn(other);
  const { storage } = one.account;
  const { set } = storage;
  storage.set = jest
    .fn(() => {
      throw new Error('Killed');
    })
    .mockImplementationOnce(set)
    .mockImplementationOnce(set);
  await one.account.sync.run();
  storage.set = set;

  const reopened = restarted(one);
  expect(recordsOn(reopened).sessions).toHaveLength(2);
  await syncInTurn(reopened, other);

  expect(recordsOn(reopened)).toEqual(recordsOn(other));
});

it('finds a write that became visible late, even with its clock ahead', async () => {
  one.phone.setClock(Date.now() + 3_600_000);
  const seen = aSession();
  save(other, seen);
  await syncInTurn(other, one);
  const sessions = db.collection(`users/${one.account.uid}/sessions`);
  const fields = (await sessions.doc(seen.id).get()).data();

  const justBefore = Timestamp.fromMillis(fields.syncedAt.toMillis() - 1);
  await sessions.doc('late').set({ ...fields, syncedAt: justBefore });
  await syncInTurn(one);

  expect(recordsOn(one).sessions).toHaveLength(2);
});
