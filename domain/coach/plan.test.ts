import {
  afterRating,
  aPlan,
  idsOf,
  mainWork,
  on,
  secondsOfWork,
  weekOf,
} from '../../__tests__/support/plans';
import { isHardOnFingers } from './easing';
import { isTooSoonForFingers, readPlan, withEasyFingers } from './plan';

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
    expect(idsOf([moved])).toEqual(['assistedHang', 'easyWalk']);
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
