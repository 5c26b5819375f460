import fc from 'fast-check';
import { samplePlan } from '../../dev/simulatePlans';
import { addDays } from '../../domain/calendar/days';
import { EQUIPMENT } from '../../domain/coach/plan/cycle';
import { SPORTS } from '../../domain/profile/profile';
import { ALL_GRADES } from '../../domain/units/grades';
import { withCycle } from './plans';

export const between = (min, max) => fc.integer({ min, max });
export const maybe = arbitrary =>
  fc.option(arbitrary, { nil: undefined, freq: 4 });
export const intensities = between(7, 13).map(tenths => tenths / 10);

export const footObjectives = fc.record({
  kind: fc.constantFrom('run', 'walk'),
  distanceKm: between(1, 170),
  ascentM: between(0, 6000),
  packKg: between(0, 25),
  days: between(1, 10),
});

export const outings = fc.record({
  type: fc.constantFrom('run', 'hike', 'climb', 'training'),
  durationMin: between(5, 700),
  elevationGainM: maybe(between(0, 3000)),
  rpe: maybe(between(1, 10)),
});

const climbs = fc.record({
  kind: fc.constant('climb'),
  grade: fc.constantFrom(...ALL_GRADES),
});

export const people = fc
  .record({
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
    daysToTarget: maybe(between(-10, 200)),
    objective: maybe(fc.oneof(footObjectives, footObjectives, climbs)),
    start: maybe(
      fc.record({
        longestMin: maybe(between(10, 600)),
        longestAscentM: maybe(between(0, 2500)),
        weeklyMin: maybe(between(0, 900)),
      }),
    ),
  })
  .map(person => ({ ...person, goalSport: person.sports[0] }));

/** Set PLAN_RUNS to try more than this quick sample. */
const SAMPLING = { seed: 2027, numRuns: Number(process.env.PLAN_RUNS ?? 60) };

/** Anyone's first plan, starting on any weekday, at any intensity. */
export const plans = fc
  .tuple(people, between(0, 6), intensities)
  .map(([person, weekday, intensityFactor]) =>
    withCycle(samplePlan(person, addDays('2027-01-04', weekday)), {
      intensityFactor,
    }),
  );

/** Plans are slow to make, so a file draws them once for all of its properties. */
export function sampleOf(arbitrary, share = 1) {
  return fc.sample(arbitrary, {
    ...SAMPLING,
    numRuns: Math.ceil(SAMPLING.numRuns * share),
  });
}
