import { playWorkouts, setEvening, startCycle } from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import { buildCycle, endCycle, shiftCycle } from '../../src/stores/cycles';
import { currentPlan } from '../../src/stores/plan';
import { deleteSession, saveSession } from '../../src/stores/sessions';
import { skipWorkouts } from '../../src/stores/workouts';
import {
  goOffline,
  recordsOn,
  syncInTurn,
  twoPhones,
} from '../support/twoPhones';

let one;
let other;

beforeEach(async () => {
  [one, other] = await twoPhones(await seedMember(startCycle));
  goOffline(one, other);
});

function doneOn(app) {
  return recordsOn(app).workouts.filter(workout => workout.state === 'done');
}

it('keeps a workout finished on one phone while the other shifts the plan', async () => {
  playWorkouts(one.account, one.phone, [7]);
  setEvening(other.phone, 4);
  shiftCycle(other.account);

  await syncInTurn(one, other);

  expect(doneOn(one)).toMatchObject([{ rpe: 7 }]);
  expect(currentPlan(one.account).cycle.changes).toMatchObject([
    { kind: 'shift' },
  ]);
  expect(recordsOn(other)).toEqual(recordsOn(one));
});

it('keeps the newer of two cycles that were started apart', async () => {
  buildCycle(one.account);
  setEvening(other.phone, 1);
  buildCycle(other.account);
  const newer = currentPlan(other.account).cycle;

  await syncInTurn(one, other);

  expect(
    recordsOn(one).cycles.filter(({ state }) => state !== 'abandoned'),
  ).toMatchObject([{ id: newer.id }]);
});

it('keeps a change of intensity beside the other phone’s shift', async () => {
  playWorkouts(one.account, one.phone, [9, 10, 9]);
  setEvening(other.phone, 6);
  shiftCycle(other.account);

  await syncInTurn(one, other);

  expect(currentPlan(one.account).cycle).toMatchObject({
    intensityFactor: 0.9,
    changes: [{ kind: 'effort' }, { kind: 'shift' }],
  });
});

it('keeps a workout finished on one phone and later skipped on the other', async () => {
  const workout = currentPlan(other.account).next;
  playWorkouts(one.account, one.phone, [7]);
  setEvening(other.phone, 4);
  skipWorkouts(other.account, [workout]);

  await syncInTurn(other, one);

  expect(doneOn(one)).toMatchObject([{ id: workout.id }]);
  expect(recordsOn(other)).toEqual(recordsOn(one));
});

it('carries a session’s corrected effort to its workout', async () => {
  playWorkouts(one.account, one.phone, [7]);
  const [session] = recordsOn(one).sessions;

  saveSession(one.account, session, { ...session, rpe: 4 });
  await syncInTurn(one, other);

  expect(doneOn(other)).toMatchObject([{ rpe: 4 }]);
});

it('logs one session for a workout that was finished on both phones', async () => {
  playWorkouts(one.account, one.phone, [7]);
  playWorkouts(other.account, other.phone, [8]);

  await syncInTurn(one, other);

  expect(recordsOn(one).sessions).toHaveLength(1);
  expect(recordsOn(other)).toEqual(recordsOn(one));
});

describe('deleting a workout’s session', () => {
  async function deleteOneSession() {
    deleteSession(one.account, recordsOn(one).sessions[0]);
    await syncInTurn(one, other);
  }

  beforeEach(() => playWorkouts(one.account, one.phone, [9, 10, 9]));

  it('makes the workout planned again on both phones', async () => {
    await deleteOneSession();

    expect(doneOn(other)).toHaveLength(2);
  });

  it('leaves a past change of intensity standing', async () => {
    await deleteOneSession();

    expect(currentPlan(other.account).cycle.intensityFactor).toBe(0.9);
  });

  it('leaves the workout done once its cycle has ended', async () => {
    endCycle(one.account, 'abandoned');

    await deleteOneSession();

    expect(doneOn(other)).toHaveLength(3);
  });
});
