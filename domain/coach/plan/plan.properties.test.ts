import fc from 'fast-check';
import {
  afterRating,
  idsOf,
  mainWork,
  secondsOfWork,
  weekOf,
} from '../../../__tests__/support/plans';
import { samplePlan } from '../../../dev/samplePlans';
import { daysBetween } from '../../calendar/days';
import { SPORTS } from '../../profile/profile';
import { focusAxes, scoreAssessment } from '../assessment/scoring';
import { isAllowed } from '../workouts/athlete';
import { EXERCISES } from '../workouts/library';
import { swapsFor } from '../workouts/swaps';
import { EQUIPMENT } from './cycle';
import { isHardOnFingers } from './easing';
import { rereadPlan } from './plan';

const between = (min, max) => fc.integer({ min, max });
const intensities = between(7, 13).map(tenths => tenths / 10);
const efforts = fc.array(between(1, 10), { maxLength: 12 });

const people = fc.record({
  // Every battery has the plank and the step test.
  results: fc.record(
    {
      pullUps: between(0, 40),
      deadHangSec: between(0, 300),
      plankSec: between(0, 600),
      runM: between(100, 5000),
      recoveryBpm: between(30, 220),
    },
    { requiredKeys: ['plankSec', 'recoveryBpm'] },
  ),
  sports: fc.shuffledSubarray([...SPORTS], { minLength: 1 }),
  equipment: fc.subarray([...EQUIPMENT]),
  age: between(13, 90),
  hasAdvisory: fc.boolean(),
  daysToTarget: fc.option(between(-30, 400), { nil: undefined }),
});

const plans = fc.tuple(people, intensities).map(([person, intensityFactor]) =>
  changed(samplePlan({ ...person, goalSport: person.sports[0] }), {
    intensityFactor,
  }),
);

function changed(plan, change) {
  return rereadPlan(plan, { ...plan.cycle, ...change });
}

function forAny(...arbitrariesAndCheck) {
  fc.assert(fc.property(...arbitrariesAndCheck), {
    seed: 2027,
    numRuns: 100,
  });
}

it('lasts 4 to 12 weeks', () => {
  forAny(plans, ({ cycle }) => {
    expect(cycle.weeks).toBeGreaterThanOrEqual(4);
    expect(cycle.weeks).toBeLessThanOrEqual(12);
  });
});

it('has three workouts a week, two of them on the weakest axes', () => {
  forAny(plans, plan => {
    const weakest = focusAxes(scoreAssessment(plan.cycle.results).axisScores);
    for (let week = 1; week <= plan.cycle.weeks; week += 1) {
      expect(weekOf(plan, week).map(({ focus }) => focus)).toEqual([
        ...weakest,
        undefined,
      ]);
    }
  });
});

describe('a deload that is clear of the target', () => {
  function deloadsOf(plan) {
    const isClear = ({ easings }) =>
      easings.every(easing => easing === 'deload');
    return [4, 8, 12]
      .map(week => [weekOf(plan, week - 1), weekOf(plan, week)])
      .filter(weeks => weeks[1].length > 0 && weeks.flat().every(isClear));
  }

  it('is 70% of the work of the week before, within 3 points', () => {
    forAny(plans, plan => {
      for (const [before, deload] of deloadsOf(plan)) {
        const share = secondsOfWork(deload) / secondsOfWork(before);
        expect(Math.abs(share - 0.7)).toBeLessThanOrEqual(0.03);
      }
    });
  });

  it('repeats the exercises of the week before', () => {
    forAny(plans, plan => {
      for (const [before, deload] of deloadsOf(plan)) {
        expect(idsOf(deload)).toEqual(idsOf(before));
      }
    });
  });
});

it('gives every workout a warm-up, main work and a cool-down', () => {
  forAny(plans, plan => {
    for (const { exercises } of plan.workouts) {
      expect([...new Set(exercises.map(({ part }) => part))]).toEqual([
        'warmUp',
        'main',
        'coolDown',
      ]);
    }
  });
});

it('has no empty or fractional dose', () => {
  const isWhole = value => Number.isInteger(value) && value > 0;
  forAny(plans, plan => {
    const broken = mainWork(plan.workouts).filter(
      ({ sets, reps, durationSec }) =>
        !isWhole(sets) || !isWhole(reps ?? durationSec),
    );
    expect(broken).toEqual([]);
  });
});

it('has no set above 80% of the tested maximum', () => {
  forAny(plans, plan => {
    const tooLarge = mainWork(plan.workouts).filter(
      ({ exerciseId, reps, durationSec }) => {
        const tested =
          plan.cycle.results[EXERCISES[exerciseId].fromTest?.test] ?? Infinity;
        return (reps ?? durationSec) > Math.max(1, tested * 0.8);
      },
    );
    expect(tooLarge).toEqual([]);
  });
});

it('neither plans nor offers an exercise that is not allowed', () => {
  forAny(plans, plan => {
    const offered = plan.workouts.flatMap(workout =>
      workout.exercises.flatMap(exercise => [
        exercise,
        ...swapsFor(plan, workout, exercise).map(swap => swap.exercise),
      ]),
    );
    expect(
      offered.filter(({ exerciseId }) => !isAllowed(exerciseId, plan.athlete)),
    ).toEqual([]);
  });
});

it('keeps hard finger days two days apart', () => {
  forAny(plans, plan => {
    const days = plan.workouts.filter(isHardOnFingers).map(({ date }) => date);
    const gaps = days
      .slice(1)
      .map((day, index) => daysBetween(days[index], day));
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(2);
  });
});

it('never gives less work at a higher intensity', () => {
  forAny(plans, intensities, intensities, (plan, one, other) => {
    const lower = changed(plan, { intensityFactor: Math.min(one, other) });
    const higher = changed(plan, { intensityFactor: Math.max(one, other) });
    const lighter = higher.workouts.filter(
      (workout, index) =>
        secondsOfWork([workout]) < secondsOfWork([lower.workouts[index]]),
    );
    expect(lighter).toEqual([]);
  });
});

it('keeps the intensity in tenths from 0.7 to 1.3', () => {
  forAny(plans, efforts, (plan, ratings) => {
    const { intensityFactor } = afterRating(plan, ...ratings).cycle;
    expect([0.7, 0.8, 0.9, 1, 1.1, 1.2, 1.3]).toContain(intensityFactor);
  });
});

it('never changes a finished workout', () => {
  forAny(plans, intensities, (plan, intensityFactor) => {
    const before = afterRating(plan, 7, 7);
    const after = changed(before, { intensityFactor, equipment: [] });
    expect(after.workouts.slice(0, 2)).toEqual(before.workouts.slice(0, 2));
  });
});

it('is the same for the same inputs', () => {
  forAny(people, person => {
    const sample = { ...person, goalSport: person.sports[0] };
    expect(samplePlan(sample)).toEqual(samplePlan(sample));
  });
});
