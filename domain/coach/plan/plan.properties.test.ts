import fc from 'fast-check';
import {
  between,
  intensities,
  people,
  plans,
  sampleOf,
} from '../../../__tests__/support/anyPlan';
import {
  afterRating,
  idsOf,
  mainWork,
  secondsOfWork,
  weekOf,
  withCycle,
} from '../../../__tests__/support/plans';
import { samplePlan } from '../../../dev/simulatePlans';
import { daysBetween } from '../../calendar/days';
import { sortBy } from '../../lists';
import { focusAxes, scoreAssessment } from '../assessment/scoring';
import { isAllowed } from '../workouts/athlete';
import { demands, EXERCISES } from '../workouts/library';
import { isHardOnFingers } from './recovery';
import { daysFromTarget, isTargetDay, isWithinDaysOfTarget } from './target';

const anyPlans = sampleOf(plans);
const efforts = fc.array(between(1, 10), { maxLength: 12 });

it('lasts 4 to 12 weeks', () => {
  anyPlans.forEach(({ cycle }) => {
    expect(cycle.weeks).toBeGreaterThanOrEqual(4);
    expect(cycle.weeks).toBeLessThanOrEqual(12);
  });
});

it('has three workouts a week, two of them on the weakest axes', () => {
  anyPlans.forEach(plan => {
    const weakest = focusAxes(scoreAssessment(plan.cycle.results).axisScores);
    for (let week = 1; week <= plan.cycle.weeks; week += 1) {
      expect(
        sortBy(weekOf(plan, week), ({ day }) => day).map(({ focus }) => focus),
      ).toEqual([...weakest, undefined]);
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
    anyPlans.forEach(plan => {
      for (const [before, deload] of deloadsOf(plan)) {
        const share = secondsOfWork(deload) / secondsOfWork(before);
        expect(Math.abs(share - 0.7)).toBeLessThanOrEqual(0.03);
      }
    });
  });

  it('repeats the exercises of the week before', () => {
    anyPlans.forEach(plan => {
      for (const [before, deload] of deloadsOf(plan)) {
        expect(idsOf(deload)).toEqual(idsOf(before));
      }
    });
  });
});

it('gives all but the long day a warm-up, main work and a cool-down', () => {
  anyPlans.forEach(plan => {
    for (const { exercises } of plan.workouts.filter(
      ({ longDay }) => !longDay,
    )) {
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
  anyPlans.forEach(plan => {
    const broken = mainWork(plan.workouts).filter(
      ({ sets, reps, durationSec }) =>
        !isWhole(sets) || !isWhole(reps ?? durationSec),
    );
    expect(broken).toEqual([]);
  });
});

it('has no set above 80% of the tested maximum', () => {
  anyPlans.forEach(plan => {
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

it('plans no exercise that is not allowed', () => {
  anyPlans.forEach(plan => {
    const planned = plan.workouts.flatMap(({ exercises }) => exercises);
    expect(
      planned.filter(({ exerciseId }) => !isAllowed(exerciseId, plan.athlete)),
    ).toEqual([]);
  });
});

it('leaves the target’s own days free', () => {
  anyPlans.forEach(({ cycle, workouts }) => {
    expect(workouts.filter(({ date }) => isTargetDay(cycle, date))).toEqual([]);
  });
});

it('has no hard work in the seven days before the target', () => {
  anyPlans.forEach(({ cycle, workouts }) => {
    const taper = workouts.filter(({ date }) =>
      isWithinDaysOfTarget(cycle, date, 7),
    );
    expect(
      idsOf(taper).filter(
        id => demands(id, 'intervals') || demands(id, 'hardFingers'),
      ),
    ).toEqual([]);
  });
});

it('keeps the reassessment more than four days from the target', () => {
  anyPlans.forEach(({ cycle, reassessOn }) => {
    expect(Math.abs(daysFromTarget(cycle, reassessOn))).toBeGreaterThan(4);
  });
});

it('keeps hard finger days two days apart', () => {
  anyPlans.forEach(plan => {
    const days = plan.workouts.filter(isHardOnFingers).map(({ date }) => date);
    const gaps = days
      .slice(1)
      .map((day, index) => daysBetween(days[index], day));
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(2);
  });
});

it('never gives less work at a higher intensity', () => {
  sampleOf(fc.tuple(plans, intensities, intensities), 0.5).forEach(
    ([plan, one, other]) => {
      const lower = withCycle(plan, { intensityFactor: Math.min(one, other) });
      const higher = withCycle(plan, { intensityFactor: Math.max(one, other) });
      const lighter = higher.workouts.filter(
        (workout, index) =>
          secondsOfWork([workout]) < secondsOfWork([lower.workouts[index]]),
      );
      expect(lighter).toEqual([]);
    },
  );
});

it('keeps the intensity in tenths from 0.7 to 1.3', () => {
  sampleOf(fc.tuple(plans, efforts), 0.1).forEach(([plan, ratings]) => {
    const { intensityFactor } = afterRating(plan, ...ratings).cycle;
    expect([0.7, 0.8, 0.9, 1, 1.1, 1.2, 1.3]).toContain(intensityFactor);
  });
});

it('never changes a finished workout', () => {
  sampleOf(fc.tuple(plans, intensities), 0.1).forEach(
    ([plan, intensityFactor]) => {
      const before = afterRating(plan, 7, 7);
      const after = withCycle(before, { intensityFactor, equipment: [] });
      expect(after.workouts.slice(0, 2)).toEqual(before.workouts.slice(0, 2));
    },
  );
});

it('is the same for the same inputs', () => {
  sampleOf(people, 0.1).forEach(person => {
    expect(samplePlan(person)).toEqual(samplePlan(person));
  });
});
