import { playWorkouts, setEvening, startCycle } from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import { addDays, weekdayOf } from '../../domain/calendar/days';
import { isOpen } from '../../domain/coach/plan/cycle';
import { everyOtherDay } from '../../domain/coach/plan/defaultDays';
import { doneCount, upcomingWorkouts } from '../../domain/coach/plan/progress';
import {
  applyProposal,
  buildCycle,
  chooseForWorkout,
  endCycle,
  moveWorkout,
  pauseCycle,
  setEquipment,
  setTrainingDays,
  shiftCycle,
} from '../../src/stores/cycles';
import { currentPlan, selectPlanOf } from '../../src/stores/plan';
import { deleteSession, saveSession } from '../../src/stores/sessions';
import { reopenWorkout, skipWorkouts } from '../../src/stores/workouts';
import {
  goOffline,
  recordsOn,
  save,
  syncInTurn,
  twoPhones,
} from '../support/twoPhones';

let one;
let other;

beforeEach(async () => {
  [one, other] = await twoPhones(await seedMember(startCycle));
  goOffline(one, other);
});

const planOn = app => currentPlan(app.account);
const cycleOn = app => recordsOn(app).cycles[0];
const doneOn = app =>
  planOn(app).workouts.filter(({ state }) => state === 'done');
const play = (app, ...efforts) => playWorkouts(app.account, app.phone, efforts);

function shiftAWeekLater(app) {
  setEvening(app.phone, 7);
  shiftCycle(app.account);
}

describe('two workouts that one phone plays, and the other shifts and plays days later', () => {
  let noted;

  beforeEach(async () => {
    play(one, 7, 7);
    noted = {
      ...recordsOn(one).sessions[0],
      notes: 'Felt strong',
      photoIds: ['ridge'],
    };
    save(one, noted);
    shiftAWeekLater(other);
    play(other, 6, 6);
    await syncInTurn(other, one);
  });

  it('are four sessions on both phones', () => {
    expect(recordsOn(one).sessions).toHaveLength(4);
    expect(recordsOn(other)).toEqual(recordsOn(one));
  });

  it('keep the first phone’s note and photo', () => {
    expect(other.account.records.find('sessions', noted.id)).toMatchObject({
      notes: 'Felt strong',
      photoIds: ['ridge'],
    });
  });
});

describe.each([
  [
    'completing the cycle',
    account => endCycle(account, 'completed'),
    { state: 'completed' },
  ],
  ['pausing it', pauseCycle, { state: 'paused' }],
  [
    'abandoning it',
    account => endCycle(account, 'abandoned'),
    { state: 'abandoned' },
  ],
  [
    'removing the bar',
    account => setEquipment(account, ['step']),
    { equipment: ['step'] },
  ],
])('%s on one phone', (_, change, expected) => {
  it.each([
    ['shift', shiftAWeekLater],
    ['third hard rating', app => play(app, 9, 10, 9)],
    [
      'proposal',
      app =>
        applyProposal(app.account, {
          id: 'reply',
          cycleId: cycleOn(app).id,
          intensityFactor: 0.8,
          note: 'Tired',
        }),
    ],
  ])('stands against the other’s later %s', async (__, laterChange) => {
    change(one.account);
    laterChange(other);

    await syncInTurn(one, other);

    expect(cycleOn(other)).toMatchObject(expected);
    expect(cycleOn(one)).toEqual(cycleOn(other));
  });
});

it('lays one phone’s shift out on the days that the other chose', async () => {
  const days = everyOtherDay(addDays(planOn(one).today, 1));
  setTrainingDays(one.account, days.trainingDays, days.longDay);
  shiftAWeekLater(other);

  await syncInTurn(one, other);

  expect(upcomingWorkouts(planOn(other))).toHaveLength(18);
  expect(new Set(cycleOn(one).schedule.map(weekdayOf))).toEqual(
    new Set(days.trainingDays),
  );
});

it('keeps a change of intensity beside the other phone’s shift', async () => {
  play(one, 9, 10, 9);
  shiftAWeekLater(other);

  await syncInTurn(one, other);

  expect(cycleOn(one).intensityFactor).toBe(0.9);
  expect(
    cycleOn(one)
      .changes.map(({ kind }) => kind)
      .sort(),
  ).toEqual(['effort', 'shift']);
});

it('adapts to ratings that neither phone saw together', async () => {
  play(one, 9, 10);
  play(other, 9);

  await syncInTurn(one, other);

  expect(cycleOn(one)).toMatchObject({
    intensityFactor: 0.9,
    changes: [{ title: 'Eased to 90%' }],
  });
});

it('keeps a workout done that the other phone skipped and put back', async () => {
  const workout = planOn(other).next;
  play(one, 7);
  setEvening(other.phone, 4);
  skipWorkouts(other.account, [workout]);
  reopenWorkout(other.account, workout.id);

  await syncInTurn(other, one);

  expect(doneOn(other)).toMatchObject([
    {
      id: workout.id,
      exercises: workout.exercises.map(({ name }) => ({ name })),
    },
  ]);
});

it('keeps a workout done that the other phone later skipped', async () => {
  const workout = planOn(other).next;
  play(one, 7);
  setEvening(other.phone, 4);
  skipWorkouts(other.account, [workout]);

  await syncInTurn(other, one);

  expect(doneOn(other)).toMatchObject([{ id: workout.id }]);
});

it('keeps what each phone chose for a different workout', async () => {
  const [first, second] = planOn(one).workouts;
  chooseForWorkout(one.account, first, { limitMin: 20 });
  moveWorkout(other.account, second, addDays(second.date, 1));

  await syncInTurn(one, other);

  expect(planOn(one).workouts.slice(0, 2)).toMatchObject([
    { easings: ['shortened'] },
    { date: addDays(second.date, 1) },
  ]);
});

it('keeps the newer of two cycles that were started apart', async () => {
  buildCycle(one.account);
  setEvening(other.phone, 1);
  buildCycle(other.account);
  const newer = planOn(other).cycle;

  await syncInTurn(one, other);

  expect(recordsOn(one).cycles.filter(isOpen)).toMatchObject([
    { id: newer.id },
  ]);
});

it('builds a cycle for today after one that was built with the clock a year ahead', async () => {
  const { today } = planOn(one);
  setEvening(one.phone, 365);
  buildCycle(one.account);
  await syncInTurn(one, other);

  buildCycle(other.account);
  play(other, 9, 10, 9);
  await syncInTurn(other, one);

  expect(planOn(one).cycle).toMatchObject({
    startDate: today,
    intensityFactor: 0.9,
  });
});

describe('after three hard workouts', () => {
  let session;

  beforeEach(async () => {
    play(one, 9, 9, 10);
    session = recordsOn(one).sessions.find(({ rpe }) => rpe === 10);
    await syncInTurn(one, other);
  });

  it('a rating that the other phone corrects restores the intensity', async () => {
    saveSession(other.account, session, { ...session, rpe: 5 });
    await syncInTurn(other, one);

    expect(cycleOn(one)).toMatchObject({ intensityFactor: 1, changes: [] });
  });

  it('a deleted session makes its workout planned again, and restores the intensity', async () => {
    deleteSession(other.account, session);
    await syncInTurn(other, one);

    expect(doneOn(one)).toHaveLength(2);
    expect(cycleOn(one).intensityFactor).toBe(1);
  });

  it('a deleted session leaves its workout done once the cycle has ended', async () => {
    const { today } = planOn(one);
    endCycle(one.account, 'abandoned');
    deleteSession(one.account, session);
    await syncInTurn(one, other);

    expect(
      doneCount(selectPlanOf(recordsOn(other), cycleOn(other), today)),
    ).toBe(3);
  });

  it('no planned dose is stored, so none is stale', () => {
    expect(recordsOn(other).workouts.map(({ state }) => state)).toEqual([
      'done',
      'done',
      'done',
    ]);
  });
});
