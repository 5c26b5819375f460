import fc from 'fast-check';
import {
  between,
  footObjectives,
  outings,
  people,
  plans,
  sampleOf,
} from '../../../__tests__/support/anyPlan';
import {
  longDaysOf,
  withCycle,
  withOuting,
} from '../../../__tests__/support/plans';
import { samplePlan } from '../../../dev/simulatePlans';
import { addDays } from '../../calendar/days';
import { isWithinDaysOfTarget } from '../plan/target';
import { largestOf, outingsBefore } from './outings';
import { readinessOf } from './readiness';
import { baseOf } from './sizing';

const walkersAndRunners = plans.filter(({ road }) => road !== undefined);
const withTargets = sampleOf(
  walkersAndRunners.filter(({ road, cycle }) =>
    Boolean(road.prepares && cycle.targetDate),
  ),
  0.5,
);

/** A plan some weeks in, with outings before and during it. */
const livedIn = sampleOf(
  fc
    .tuple(
      walkersAndRunners,
      fc.array(fc.tuple(between(-40, 25), outings), { maxLength: 4 }),
    )
    .map(([first, logged]) => {
      const { startDate, intensityFactor } = first.cycle;
      const lived = logged.reduce(
        (plan, [day, outing]) =>
          withOuting(plan, addDays(startDate, day), outing),
        first,
      );
      return withCycle(lived, { intensityFactor });
    }),
  0.5,
);

/** Each long day ahead, with the most that was done or planned in the 30 days before it. */
function daysAndTheirMonths({ road, cycle }) {
  const ahead = road.days
    .filter(({ standing }) => standing === 'ahead')
    .map(({ date, longDay }) => ({ date, ...longDay }));
  return ahead.map(day => [
    day,
    baseOf(road, outingsBefore([...road.outings, ...ahead], day.date, cycle)),
  ]);
}

it('grows in time by 10% at most when running or under an advisory, and else by 20% or 15 minutes', () => {
  livedIn.forEach(plan => {
    const isCareful =
      plan.cycle.goalSport === 'trailRunning' || plan.athlete.hasAdvisory;
    for (const [day, { minutes }] of daysAndTheirMonths(plan)) {
      const most = isCareful
        ? minutes * 1.1
        : Math.max(minutes * 1.2, minutes + 15);
      expect(day.minutes).toBeLessThanOrEqual(most + 0.001);
    }
  });
});

it('grows in ascent by 20% or 100 m at most', () => {
  livedIn.forEach(plan => {
    for (const [day, { ascentM }] of daysAndTheirMonths(plan)) {
      expect(day.ascentM).toBeLessThanOrEqual(
        Math.max(ascentM * 1.2, ascentM + 100) + 0.001,
      );
    }
  });
});

it('grows the pack by 2 kg at most, and never past the objective’s', () => {
  livedIn.forEach(plan => {
    for (const [day, { packKg }] of daysAndTheirMonths(plan)) {
      expect(day.packKg).toBeLessThanOrEqual(
        Math.min(packKg + 2, plan.cycle.objective?.packKg ?? 0),
      );
    }
  });
});

it('climbs at most 500 m an hour running, and 400 m walking', () => {
  livedIn.forEach(({ road, cycle }) => {
    const most = cycle.goalSport === 'trailRunning' ? 500 : 400;
    for (const { minutes, ascentM } of longDaysOf(road.days)) {
      expect((ascentM / minutes) * 60).toBeLessThanOrEqual(most + 0.001);
    }
  });
});

it('peaks on the last full long day before the taper', () => {
  withTargets.forEach(plan => {
    const { road, cycle } = withCycle(plan, { intensityFactor: 1 });
    const before = road.days.filter(({ date }) => date < cycle.targetDate);
    const last = before.findLast(({ easings }) => easings.length === 0);

    expect(
      before.filter(({ longDay }) => longDay.minutes > last?.longDay.minutes),
    ).toEqual([]);
  });
});

it('never goes past what prepares the member, or what they do already', () => {
  withTargets.forEach(({ road, cycle }) => {
    const before = longDaysOf(
      road.days.filter(({ date }) => date < cycle.targetDate),
    );

    expect(largestOf(before).minutes).toBeLessThan(
      Math.max(road.prepares.minutes, road.usual.minutes) + 3,
    );
  });
});

it('lasts at most 90 minutes running, or 150 walking, in the taper', () => {
  withTargets.forEach(({ road, cycle }) => {
    const taper = longDaysOf(
      road.days.filter(({ date }) => isWithinDaysOfTarget(cycle, date, 7)),
    );

    expect(largestOf(taper).minutes).toBeLessThanOrEqual(
      cycle.goalSport === 'trailRunning' ? 90 : 150,
    );
  });
});

it('needs no more weeks once it is given those that it asked for', () => {
  sampleOf(fc.tuple(people, footObjectives, between(20, 120)), 0.5).forEach(
    ([person, objective, daysToTarget]) => {
      const weeksShortAt = days =>
        readinessOf(samplePlan({ ...person, objective, daysToTarget: days }))
          .weeksShort;

      expect(weeksShortAt(daysToTarget + weeksShortAt(daysToTarget) * 7)).toBe(
        0,
      );
    },
  );
});
