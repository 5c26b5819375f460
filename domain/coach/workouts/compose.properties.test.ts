import fc from 'fast-check';
import { mainIds, workoutFor } from '../../../__tests__/support/workouts';
import { sumBy } from '../../lists';
import { SPORTS } from '../../profile/profile';
import { ALL_GRADES } from '../../units/grades';
import { EQUIPMENT } from '../plan/cycle';
import { estimateMinutes, workSeconds } from '../player/steps';
import { isAllowed } from './athlete';
import { demands, isAerobic, isHard } from './library';
import { BODY_AREAS } from './preferences';
import { TIME_LIMITS_MIN } from './shorten';
import { swapsFor } from './swaps';
import { mainWorkOf } from './workoutExercise';

const between = (min, max) => fc.integer({ min, max });
const maybe = arbitrary => fc.option(arbitrary, { nil: undefined });

const athletes = fc
  .record({
    results: fc.record({
      pullUps: maybe(between(0, 40)),
      deadHangSec: maybe(between(0, 300)),
      plankSec: maybe(between(0, 600)),
      runM: maybe(between(100, 5000)),
      recoveryBpm: maybe(between(30, 220)),
    }),
    sports: fc.shuffledSubarray([...SPORTS], { minLength: 1 }),
    equipment: fc.subarray([...EQUIPMENT]),
    age: between(13, 90),
    hasAdvisory: fc.boolean(),
    goEasyOn: fc.oneof(fc.constant([]), fc.subarray([...BODY_AREAS])),
    climbing: maybe(fc.record({ present: fc.constantFrom(...ALL_GRADES) })),
    midweekMin: maybe(between(20, 75)),
  })
  .map(athlete => ({ ...athlete, goalSport: athlete.sports[0] }));

const wallClimbers = athletes.map(athlete => ({
  ...athlete,
  sports: ['climbing'],
  goalSport: 'climbing',
  equipment: [...athlete.equipment, 'wall'],
  goEasyOn: [],
}));

/** From week 1 at 70% to week 11 at 130%. */
const slots = fc.record({
  week: between(1, 12),
  phase: fc.constantFrom('base', 'build', 'specific'),
  load: between(63, 156).map(percent => ({
    share: percent / 100,
    isDeload: false,
  })),
});

/** Without the long day, which the plan sizes. */
function weekFor(athlete, slot) {
  const days = athlete.goalSport === 'climbing' ? [1, 2, 3] : [1, 2];
  return days.map(day => workoutFor(athlete, { ...slot, day }));
}

function forAny(...arbitrariesAndCheck) {
  fc.assert(fc.property(...arbitrariesAndCheck), {
    seed: 2027,
    numRuns: 100,
  });
}

it('neither plans nor offers an exercise that is not allowed', () => {
  forAny(athletes, slots, (athlete, slot) => {
    const offered = weekFor(athlete, slot).flatMap(({ exercises }) =>
      exercises.flatMap(exercise => [
        exercise,
        ...swapsFor(exercise, exercises, athlete, slot.load).map(
          swap => swap.exercise,
        ),
      ]),
    );
    expect(
      offered.filter(({ exerciseId }) => !isAllowed(exerciseId, athlete)),
    ).toEqual([]);
  });
});

it('has no hard work in a taper', () => {
  forAny(athletes, slots, (athlete, slot) => {
    expect(
      weekFor(athlete, { ...slot, phase: 'taper' })
        .flatMap(mainIds)
        .filter(isHard),
    ).toEqual([]);
  });
});

it('has no hard work on an easy day', () => {
  forAny(athletes, slots, (athlete, slot) => {
    expect(
      weekFor(athlete, { ...slot, isEasy: true })
        .flatMap(mainIds)
        .filter(isHard),
    ).toEqual([]);
  });
});

it('has at most two hard finger days a week', () => {
  forAny(fc.oneof(athletes, wallClimbers), slots, (athlete, slot) => {
    const hard = weekFor(athlete, slot).filter(workout =>
      mainIds(workout).some(id => demands(id, 'hardFingers')),
    );
    expect(hard.length).toBeLessThanOrEqual(2);
  });
});

it('fits any workout into the time that the member has', () => {
  forAny(
    fc.oneof(athletes, wallClimbers),
    slots,
    fc.constantFrom(...TIME_LIMITS_MIN),
    (athlete, slot, limitMin) => {
      for (const { exercises } of weekFor(athlete, {
        ...slot,
        choices: { limitMin },
      })) {
        expect(estimateMinutes(exercises)).toBeLessThanOrEqual(limitMin);
      }
    },
  );
});

describe('a climber with a wall', () => {
  it('runs or walks once a week at most', () => {
    forAny(wallClimbers, slots, (climber, slot) => {
      expect(
        weekFor(climber, slot).flatMap(mainIds).filter(isAerobic).length,
      ).toBeLessThanOrEqual(1);
    });
  });

  it('has a climbing day of 60 to 120 minutes', () => {
    forAny(wallClimbers, slots, (climber, slot) => {
      const minutes = estimateMinutes(weekFor(climber, slot)[2].exercises);
      expect(minutes).toBeGreaterThanOrEqual(60);
      expect(minutes).toBeLessThanOrEqual(120);
    });
  });

  it('does 70% of the work in a deload, although climbs come whole', () => {
    const workOf = week =>
      sumBy(
        week.flatMap(({ exercises }) => mainWorkOf(exercises)),
        workSeconds,
      );
    forAny(wallClimbers, slots, (climber, slot) => {
      const deload = weekFor(climber, {
        ...slot,
        load: { ...slot.load, isDeload: true },
      });
      const share = workOf(deload) / workOf(weekFor(climber, slot));
      expect(Math.abs(share - 0.7)).toBeLessThanOrEqual(0.03);
    });
  });
});
