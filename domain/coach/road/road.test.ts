import {
  afterRating,
  aPlan,
  longDaysOf,
  on,
  withCycle,
  withOuting,
} from '../../../__tests__/support/plans';
import { WITH_OBJECTIVES } from '../../../dev/samplePlans';
import { samplePlan, workoutsToTarget } from '../../../dev/simulatePlans';
import { upcomingWorkouts } from '../plan/progress';
import { minutesOnFoot } from '../workouts/sessionType';
import { ascentWithoutHills } from './describe';
import { largestOf } from './outings';
import { knownStart } from './start';

const { ultraRunner, summiteer } = WITH_OBJECTIVES;
const runner = samplePlan(ultraRunner);
const silentRunner = samplePlan({ ...ultraRunner, start: undefined });
const nextLongDay = plan => longDaysOf(upcomingWorkouts(plan))[0];

describe('the first long run', () => {
  it('starts from the run test when nothing else is known', () => {
    expect(nextLongDay(silentRunner).minutes).toBe(56);
  });

  it('starts from the logbook where that shows more than was said', () => {
    expect(
      nextLongDay(
        withOuting(runner, '2026-12-20', { type: 'run', durationMin: 150 }),
      ).minutes,
    ).toBe(157);
  });

  it.each([
    ['a run over 30 days old', '2026-12-01', { type: 'run' }],
    ['a hike', '2026-12-20', { type: 'hike' }],
    ['a ride', '2026-12-20', { type: 'training', sportName: 'Ride' }],
  ])('does not start from %s', (_, day, outing) => {
    expect(
      nextLongDay(
        withOuting(silentRunner, day, { ...outing, durationMin: 300 }),
      ).minutes,
    ).toBe(56);
  });

  it('does not start from what was said over 30 days ago', () => {
    const start = { ...runner.cycle.start, saidOn: '2026-12-01' };

    expect(nextLongDay(withCycle(runner, { start })).minutes).toBe(56);
  });
});

it('lets one outing far above the plan raise the base by a quarter at most', () => {
  const plan = withOuting(runner, '2027-01-05', {
    type: 'run',
    durationMin: 300,
    rpe: 6,
  });

  expect(nextLongDay(plan).minutes).toBe(133);
});

it('does not build on a long day that was missed', () => {
  expect(nextLongDay(on('2027-01-11', afterRating(runner, 7, 7))).minutes).toBe(
    109,
  );
});

it('is lower after a missed month', () => {
  const trained = afterRating(runner, 7, 7, 7);

  expect(nextLongDay(on('2027-02-15', trained)).minutes).toBeLessThan(60);
});

it('takes a lowered intensity off each long day once, not week upon week', () => {
  const eased = withCycle(samplePlan(summiteer), { intensityFactor: 0.9 });

  expect(largestOf(longDaysOf(eased.workouts)).minutes).toBe(380);
});

it('does not cut a runner down to an objective shorter than their usual run', () => {
  const objective = { ...ultraRunner.objective, distanceKm: 5, ascentM: 0 };

  expect(nextLongDay(samplePlan({ ...ultraRunner, objective })).minutes).toBe(
    100,
  );
});

it('has no ascent and no pack for sore knees', () => {
  expect(
    nextLongDay(samplePlan({ ...summiteer, goEasyOn: ['knees'] })),
  ).toMatchObject({ ascentM: 0, packKg: 0 });
});

describe('with no objective', () => {
  const minutesFrom = longestMin =>
    longDaysOf(aPlan({ start: { longestMin } }).workouts).map(
      ({ minutes }) => minutes,
    );

  it('starts from what the member does, and follows the weekly volume', () => {
    expect(minutesFrom(100)).toEqual([90, 95, 100, 70, 100, 105]);
  });

  it('starts from four hours of walking at most', () => {
    expect(minutesFrom(600)[2]).toBe(240);
  });
});

it('fills in where the member starts from the logbook', () => {
  const { history } = withOuting(runner, '2026-12-20', {
    type: 'hike',
    durationMin: 180,
    elevationGainM: 600,
  });

  expect(knownStart(undefined, history, 'walk', '2027-01-04')).toMatchObject({
    longestMin: 180,
    longestAscentM: 600,
    weeklyMin: 45,
    source: { date: '2026-12-20' },
  });
});

it('says how to get the ascent with no hills near', () => {
  expect(ascentWithoutHills(830, 'imperial')).toMatch(
    /^Do 28 laps of a 100 ft slope .* or walk 1 h 23 on a treadmill/,
  );
});

it('builds no long run on the long walks of an earlier goal', () => {
  const walked = afterRating(samplePlan(summiteer), 7, 7, 7);

  const racing = withCycle(walked, {
    goalSport: 'trailRunning',
    objective: ultraRunner.objective,
    start: undefined,
  });

  expect(nextLongDay(racing).minutes).toBeLessThan(60);
});

it('loses no long day to a reassessment, on a road that starts on a Sunday', () => {
  const plan = samplePlan({ ...summiteer, daysToTarget: 98 }, '2027-01-10');

  expect(longDaysOf(workoutsToTarget(plan))).toHaveLength(14);
});

it('asks for a hill worth going to, however far the target is', () => {
  const plan = samplePlan({
    ...summiteer,
    start: undefined,
    daysToTarget: 365,
  });

  expect(nextLongDay(plan).ascentM).toBe(100);
});

it('starts no midweek run above the longest that the member has run', () => {
  const { workouts } = samplePlan({
    ...ultraRunner,
    start: { longestMin: 20 },
  });

  expect(minutesOnFoot(workouts[1].exercises)).toBe(18);
});
