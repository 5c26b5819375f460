import { idsOf, mainWork, weekOf } from '../../../__tests__/support/plans';
import { SAMPLES } from '../../../dev/samplePlans';
import { samplePlan } from '../../../dev/simulatePlans';
import { demands, EXERCISES, worksArms, worksLegs } from '../workouts/library';
import { reasonsFor } from './rationale';

const plans = Object.values(SAMPLES).map(sample => samplePlan(sample));

it('gives each of the five a different first week', () => {
  const firstWeeks = plans.map(plan => idsOf(weekOf(plan, 1)).join());

  expect(new Set(firstWeeks).size).toBe(5);
});

it('keeps their ordinary workouts between 25 and 75 minutes', () => {
  const minutes = plans
    .flatMap(plan => plan.workouts)
    .filter(({ easings }) => easings.length === 0)
    .map(workout => workout.minutes);

  expect(Math.min(...minutes)).toBeGreaterThanOrEqual(25);
  expect(Math.max(...minutes)).toBeLessThanOrEqual(75);
});

describe('the beginner hiker', () => {
  const ids = idsOf(samplePlan(SAMPLES.beginnerHiker).workouts);

  it('needs no equipment', () => {
    expect(ids.filter(id => EXERCISES[id].equipment)).toEqual([]);
  });

  it('walks and never runs', () => {
    expect(ids).toContain('briskWalk');
    expect(ids.filter(id => /run/i.test(id))).toEqual([]);
  });
});

describe('the climber', () => {
  const plan = samplePlan(SAMPLES.climber);

  it('keeps up strong fingers and arms on hard rungs', () => {
    expect(idsOf(weekOf(plan, 1))).toEqual(
      expect.arrayContaining(['edgeRepeaters', 'lockOffPullUp']),
    );
  });
});

describe('the trail runner', () => {
  const plan = samplePlan(SAMPLES.trailRunner);
  const [strengthDay, fingerDay] = plan.workouts;

  it('has a strength day of legs with one pull', () => {
    expect(idsOf([strengthDay]).filter(worksLegs)).toHaveLength(3);
    expect(idsOf([strengthDay]).filter(worksArms)).toHaveLength(1);
  });

  it('has a finger day of one grip block and an easy run', () => {
    expect(idsOf([fingerDay])).toEqual(['barHang', 'easyRun']);
  });

  it('runs easy at 65 to 75% of a test pace of 4:00 a kilometre', () => {
    expect(mainWork([fingerDay])[1].paceSecPerKm).toEqual({
      fastest: 320,
      slowest: 370,
    });
  });

  it('does nothing that leaves legs sore in race week', () => {
    expect(idsOf(weekOf(plan, 10))).not.toContain('slowStepDown');
  });
});

describe('the 60-year-old hiker with an advisory', () => {
  const ids = idsOf(samplePlan(SAMPLES.olderHiker).workouts);

  it('has no intervals and no added load', () => {
    expect(
      ids.filter(id => demands(id, 'intervals') || demands(id, 'addedLoad')),
    ).toEqual([]);
  });

  it('rows in place of singles and negatives', () => {
    expect(ids).toContain('towelRow');
    expect(ids.filter(id => demands(id, 'maximalPull'))).toEqual([]);
  });

  it('practises balance', () => {
    expect(ids).toContain('singleLegBalance');
  });
});

describe('the mountaineer', () => {
  const plan = samplePlan(SAMPLES.mountaineer);

  it('is told that the target takes two cycles', () => {
    const target = reasonsFor(plan).find(({ topic }) => topic === 'target');

    expect(target.title).toBe('The first of 2 cycles to 24 May 2027');
  });
});

describe('other runners', () => {
  const withResults = results =>
    samplePlan({ ...SAMPLES.trailRunner, results });

  it('have one hard run a week when endurance is a weak axis', () => {
    const plan = withResults({ plankSec: 240, runM: 2200, recoveryBpm: 140 });

    expect(
      idsOf(weekOf(plan, 7)).filter(id => demands(id, 'intervals')),
    ).toEqual(['hillRepeats']);
  });

  it('run easily, with no pace, on a good step test and no run test', () => {
    const plan = withResults({ plankSec: 200, recoveryBpm: 95 });

    expect(mainWork([plan.workouts[2]])[0]).toMatchObject({
      exerciseId: 'longRun',
      paceSecPerKm: undefined,
    });
  });
});
