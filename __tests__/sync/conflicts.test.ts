import { deleteSession } from '../../src/stores/sessions';
import { storedRecords } from '../support/backstage';
import { aSession } from '../support/logbook';
import {
  goOffline,
  memberWith,
  recordsOn,
  save,
  syncInTurn,
  twoPhones,
} from '../support/twoPhones';

const HOUR = 3_600_000;
const session = aSession({ notes: 'As first logged' });
let one;
let other;

beforeEach(async () => {
  [one, other] = await twoPhones(await memberWith(session));
  goOffline(one, other);
});

function expectBothToHold(...notes) {
  expect(recordsOn(one)).toEqual(recordsOn(other));
  expect(
    recordsOn(one)
      .sessions.map(held => held.notes)
      .sort(),
  ).toEqual(notes);
}

it('keeps the sessions that were logged on each phone', async () => {
  save(one, aSession({ notes: 'From one' }));
  save(other, aSession({ notes: 'From the other' }));

  await syncInTurn(one, other);

  expectBothToHold('As first logged', 'From one', 'From the other');
});

describe.each([
  ['first', () => syncInTurn(other, one)],
  ['last', () => syncInTurn(one, other)],
])('when the phone with the later change reconnects %s', (_order, sync) => {
  beforeEach(() => other.phone.setClock(one.phone.now() + HOUR));

  it('keeps the later of two edits', async () => {
    save(one, { ...session, notes: 'At 09:00' });
    save(other, { ...session, notes: 'At 10:00' });

    await sync();

    expectBothToHold('At 10:00');
  });

  it('leaves a session deleted at 10:00 deleted, despite an edit at 09:00', async () => {
    save(one, { ...session, notes: 'At 09:00' });
    deleteSession(other.account, session);

    await sync();

    expectBothToHold();
  });

  it('keeps an edit that was made after a delete', async () => {
    deleteSession(one.account, session);
    save(other, { ...session, notes: 'At 10:00' });

    await sync();

    expectBothToHold('At 10:00');
  });
});

describe.each([
  ['behind', -HOUR],
  ['ahead', HOUR],
])('with one clock an hour %s', (_way, error) => {
  beforeEach(() => one.phone.setClock(Date.now() + error));

  it('lets each edit replace the one that its phone had seen', async () => {
    for (const [turn, app] of [one, other, one].entries()) {
      save(app, { ...session, notes: `Edit ${turn}` });
      await syncInTurn(one, other);

      expectBothToHold(`Edit ${turn}`);
    }
  });

  it('brings each phone the other’s new sessions', async () => {
    save(other, aSession({ notes: 'From the other' }));
    await syncInTurn(other, one);
    save(one, aSession({ notes: 'From one' }));
    await syncInTurn(one, other);

    expectBothToHold('As first logged', 'From one', 'From the other');
  });
});

it('leaves nothing of a deleted session on the server but a marker', async () => {
  deleteSession(one.account, session);

  await syncInTurn(one);

  const [marker] = await storedRecords(one.account, 'sessions');
  expect(Object.keys(marker).sort()).toEqual([
    'deleted',
    'editedAt',
    'format',
    'id',
    'replaces',
    'syncedAt',
    'updatedAt',
    'writtenAt',
  ]);
});
