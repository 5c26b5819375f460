import {
  after,
  afterRating,
  aPlan,
  idsOf,
  on,
  secondsOfWork,
  weekOf,
  withCycle,
  withOuting,
} from '../../../__tests__/support/plans';
import { SAMPLES, WITH_OBJECTIVES } from '../../../dev/samplePlans';
import { samplePlan } from '../../../dev/simulatePlans';
import { daysBetween, startOfDay } from '../../calendar/days';
import { weeklyVolumes } from './easing';
import { isTooSoonForFingers, readPlan, withEasyFingers } from './plan';
import { isRestingForTarget } from './progress';
import { isHardOnFingers } from './recovery';
import { remindersFor } from './reminders';
import { shiftPlan } from './reschedule';

describe('around the target', () => {
  // Wednesday 20 January, in the third of four weeks.
  const plan = aPlan({ daysToTarget: 16 });
  const [before, , displaced] = weekOf(plan, 3);

  it('gives the workout of the target’s day a training day after it', () => {
    expect(displaced).toMatchObject({ day: 2, date: '2027-01-25' });
  });

  it('halves the work in the seven days before', () => {
    const usual = weekOf(aPlan(), 3)[0];

    expect(secondsOfWork([before]) / secondsOfWork([usual])).toBeCloseTo(
      0.5,
      1,
    );
  });

  it('takes easy rungs in the seven days after', () => {
    expect(idsOf([displaced])).toContain('assistedHang');
  });

  it('halves a missed workout that is played in those seven days', () => {
    expect(on('2027-01-14', plan).workouts[0].easings).toEqual(['taper']);
  });

  it('shows the taper in the weeks’ volume', () => {
    expect(weeklyVolumes(aPlan({ daysToTarget: 34 }).cycle)).toEqual(
      [0.9, 0.95, 1, 0.7, 0.5].map(volume => expect.closeTo(volume)),
    );
  });

  it('keeps the most specific weeks before it when the plan shifts', () => {
    const late = on('2027-02-08', aPlan({ daysToTarget: 83 }));

    const shifted = after(shiftPlan, late);

    expect(idsOf(weekOf(shifted, 6))).toContain('slowStepDown');
  });
});

describe('a race at the end of a deload week', () => {
  const plan = samplePlan({ ...SAMPLES.trailRunner, daysToTarget: 56 });

  it('gets its taper', () => {
    expect(weekOf(plan, 8).map(({ easings }) => easings)).toEqual([
      ['taper'],
      ['taper'],
      ['taper'],
    ]);
  });

  it('has no hill repeats in that week', () => {
    expect(idsOf(weekOf(plan, 8))).not.toContain('hillRepeats');
  });

  it('is five days before the reassessment', () => {
    expect(daysBetween(plan.cycle.targetDate, plan.reassessOn)).toBe(5);
  });

  it('calls for rest, not tests, once the last workout is done', () => {
    expect(isRestingForTarget(on('2027-02-28', plan))).toBe(true);
  });

  it('moves a reassessment that release 1.0.0 put on race day', () => {
    const released = withCycle(plan, {
      nextReassessment: plan.cycle.targetDate,
    });

    expect(remindersFor(released, { hours: 0, minutes: 0 }, 0).at(-1).at).toBe(
      startOfDay('2027-03-06'),
    );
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

  it('counts any session as training', () => {
    const walked = withOuting(trained, '2027-01-10', {
      type: 'hike',
      durationMin: 60,
    });

    expect(on('2027-01-14', walked).next.easings).toEqual([]);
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
  const { cycle, history, workouts, today } = samplePlan(
    WITH_OBJECTIVES.summiteer,
  );

  const careful = readPlan(
    cycle,
    history,
    { age: 35, hasAdvisory: true },
    today,
  );

  expect(idsOf(workouts)).toContain('packUphill');
  expect(idsOf(careful.workouts).filter(id => /pack/i.test(id))).toEqual([]);
});
