import { aSession } from '../support/logbook';
import {
  memberWith,
  recordsOn,
  restarted,
  save,
  syncInTurn,
  twoPhones,
} from '../support/twoPhones';

const impossible = aSession({ durationMin: 99_999 });
let one;
let other;

beforeEach(async () => {
  [one, other] = await twoPhones(await memberWith());
  save(one, impossible);
  await syncInTurn(one);
});

it('keeps a refused session on the phone, with the reason', () => {
  expect(recordsOn(restarted(one)).sessions).toMatchObject([
    {
      ...impossible,
      syncState: 'local',
      refusal: expect.stringContaining('outside its limits'),
    },
  ]);
});

it('sends the other sessions all the same', async () => {
  const sound = aSession();

  save(one, sound);
  await syncInTurn(one, other);

  expect(recordsOn(other).sessions).toMatchObject([sound]);
});

it('sends a refused session once it is put right', async () => {
  save(one, { ...recordsOn(one).sessions[0], durationMin: 99 });
  await syncInTurn(one, other);

  expect(recordsOn(other).sessions).toMatchObject([{ durationMin: 99 }]);
  expect(recordsOn(one)).toEqual(recordsOn(other));
});
