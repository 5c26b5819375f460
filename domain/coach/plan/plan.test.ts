import {
  afterRating,
  aPlan,
  idsOf,
  mainWork,
  on,
  secondsOfWork,
  weekOf,
} from '../../../__tests__/support/plans';
import { isHardOnFingers, weeklyVolumes } from './easing';
import {
  isTooSoonForFingers,
  readPlan,
  rereadPlan,
  withEasyFingers,
} from './plan';
import { remindersFor } from './reminders';
import { shiftPlan } from './reschedule';

describe('around the target', () => {
  // Wednesday 20 January, in the third of four weeks.
  const plan = aPlan({ daysToTarget: 16 });
  const [before, moved] = weekOf(plan, 3);

  it('moves a workout on the target day to the day after', () => {
    expect(moved.date).toBe('2027-01-21');
  });

  it('halves the work in the seven days before', () => {
    const pullUps = mainWork([before])[0];

    // Four sets at 60% of 9 pull-ups make 21.6.
    expect(pullUps.sets * pullUps.reps).toBe(12);
  });

  it('takes easy rungs in the seven days after', () => {
    expect(idsOf([moved])).toEqual(['assistedHang', 'runWalk']);
  });

  it('halves a missed workout that is played in those seven days', () => {
    expect(on('2027-01-14', plan).workouts[0].easings).toEqual(['taper']);
  });

  it('shows the taper in the weeks’ volume', () => {
    expect(weeklyVolumes(aPlan({ daysToTarget: 34 }).cycle)).toEqual(
      [0.9, 0.95, 1, 0.7, 0.5].map(volume => expect.closeTo(volume)),
    );
  });

  it('carries no pack uphill on the eve, even in a deload', () => {
    const eve = aPlan({ daysToTarget: 26 }).workouts.at(-1);

    expect(idsOf([eve])).toEqual(['hillWalk', 'sidePlank']);
  });

  it('gives the last workout to the goal’s sport', () => {
    const { workouts } = aPlan({
      sports: ['climbing', 'trailRunning'],
      goalSport: 'climbing',
      daysToTarget: 40,
    });

    expect(workouts.at(-1).title).toBe('Climbing mileage');
  });

  it('keeps the most specific weeks before it when the plan shifts', () => {
    const late = on('2027-02-08', aPlan({ daysToTarget: 83 }));

    const shifted = rereadPlan(late, shiftPlan(late, { id: 'shift', at: 1 }));

    expect(idsOf(weekOf(shifted, 6))).toContain('slowStepDown');
  });

  it('calls for no maximal tests on the day itself', () => {
    const reminders = remindersFor(
      aPlan({ daysToTarget: 42 }),
      { hours: 8, minutes: 0 },
      0,
    );

    expect(reminders.at(-1).body).toMatch(/^Your target comes first/);
  });
});

describe('after time off', () => {
  const trained = afterRating(aPlan(), 7);

  it('changes nothing after nine days', () => {
    expect(on('2027-01-13', trained).next.easings).toEqual([]);
  });

  it('brings the first workout back to 70% after ten', () => {
    const { next } = on('2027-01-14', trained);
    const usual = trained.workouts.find(({ id }) => id === next.id);

    expect(secondsOfWork([next]) / secondsOfWork([usual])).toBeCloseTo(0.7, 1);
  });

  it('takes nothing more off a deload, which is at 70% already', () => {
    expect(on('2027-01-25', trained).next.easings).toEqual(['deload']);
  });

  it('eases only that one workout', () => {
    const eased = on('2027-01-14', trained).workouts.filter(({ easings }) =>
      easings.includes('comeback'),
    );

    expect(eased).toHaveLength(1);
  });
});

describe('starting a finger day early', () => {
  const plan = afterRating(aPlan(), 7, 7);
  const nextFingerDay = weekOf(plan, 2)[1];

  it('is too soon the day after the last one', () => {
    expect(isTooSoonForFingers(on('2027-01-07', plan), nextFingerDay)).toBe(
      true,
    );
  });

  it('is fine two days after', () => {
    expect(isTooSoonForFingers(on('2027-01-08', plan), nextFingerDay)).toBe(
      false,
    );
  });

  it('has an easy version', () => {
    expect(isHardOnFingers(withEasyFingers(plan, nextFingerDay))).toBe(false);
  });
});

it('takes the pack out of the remaining workouts after a new advisory', () => {
  const { cycle, workouts, today } = aPlan();

  const careful = readPlan(
    cycle,
    workouts,
    { age: 35, hasAdvisory: true },
    today,
  );

  expect(idsOf(workouts)).toContain('packUphill');
  expect(idsOf(careful.workouts).filter(id => /pack/i.test(id))).toEqual([]);
});
