import { aSession } from '../support/logbook';
import { membersPhone } from '../support/phones';
import {
  memberWith,
  recordsOn,
  restarted,
  syncInTurn,
} from '../support/twoPhones';

const KEY = 'record/sessions/damaged';

describe.each([
  ['is cut short', text => text.slice(0, 40)],
  ['is not a record', () => 'null'],
  ['lacks a field', text => text.replace('startedAt', 'startedXX')],
  [
    'has an unknown format',
    text => text.replace(/"version":\d+/, '"version":99'),
  ],
])('when one stored session %s', (_how, damage) => {
  let app;
  let damagedText;

  beforeEach(async () => {
    const before = await membersPhone(
      await memberWith(aSession({ id: 'damaged' }), aSession({ id: 'sound' })),
    );
    const { storage } = before.account;
    damagedText = damage(storage.getString(KEY));
    storage.set(KEY, damagedText);
    app = restarted(before);
  });

  it('opens with the other records', () => {
    expect(recordsOn(app).sessions).toMatchObject([{ id: 'sound' }]);
  });

  it('keeps its text, even after a sync', async () => {
    await syncInTurn(app);

    expect(app.account.storage.getString(`unreadable/${KEY}`)).toBe(
      damagedText,
    );
  });
});

it('fetches the server’s copy of a session that was damaged long after it synced', async () => {
  const before = await membersPhone(
    await memberWith(aSession({ id: 'damaged' })),
  );
  before.phone.setClock(Date.now() + 3_600_000);
  await syncInTurn(before);
  before.account.storage.set(KEY, '{');

  const app = restarted(before);
  await syncInTurn(app);

  expect(recordsOn(app)).toEqual(recordsOn(before));
});
