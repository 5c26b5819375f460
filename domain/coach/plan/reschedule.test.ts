import { afterRating, aPlan, on } from '../../../__tests__/support/plans';
import { startOfDay } from '../../calendar/days';
import { rereadPlan } from './plan';
import { isReassessmentDue, missedInARow } from './progress';
import {
  changeEquipment,
  changeTrainingDays,
  resumePlan,
  shiftPlan,
} from './reschedule';

const stamp = { id: 'change', at: 1 };
const afterMonday = afterRating(aPlan(), 7);

function withWorkout(plan, index, change) {
  const workouts = plan.workouts.with(index, {
    ...plan.workouts[index],
    ...change,
  });
  return on(plan.today, { ...plan, workouts });
}

describe('missed workouts', () => {
  it('call for nothing while there is one', () => {
    expect(missedInARow(on('2027-01-07', afterMonday))).toEqual([]);
  });

  it('call for a choice at two in a row', () => {
    expect(missedInARow(on('2027-01-09', afterMonday))).toHaveLength(2);
  });

  it('are let go once a later one is done', () => {
    expect(missedInARow(afterRating(on('2027-01-09', afterMonday), 7))).toEqual(
      [],
    );
  });
});

describe('shifting the plan', () => {
  const shifted = shiftPlan(on('2027-01-09', afterMonday), stamp);

  it('moves what is left to the next training days, one to each', () => {
    expect(shifted.schedule.slice(0, 4)).toEqual([
      '2027-01-04',
      '2027-01-11',
      '2027-01-13',
      '2027-01-15',
    ]);
  });

  it('happens once on a double tap', () => {
    const plan = rereadPlan(on('2027-01-09', afterMonday), shifted);

    expect(shiftPlan(plan, stamp)).toBe(shifted);
  });

  it('adds nothing to a day on which a missed workout was made up', () => {
    const madeUp = withWorkout(on('2027-01-11', aPlan()), 0, {
      state: 'done',
      finishedAt: startOfDay('2027-01-11'),
    });

    expect(shiftPlan(madeUp, stamp).schedule[1]).toBe('2027-01-13');
  });

  it('keeps a day of its own for a skipped workout, which may be put back', () => {
    const plan = withWorkout(on('2027-01-09', afterMonday), 4, {
      state: 'skipped',
    });

    expect(new Set(shiftPlan(plan, stamp).schedule).size).toBe(18);
  });

  it('moves the reassessment with the last workout', () => {
    expect([shifted.schedule.at(-1), shifted.nextReassessment]).toEqual([
      '2027-02-17',
      '2027-02-20',
    ]);
  });
});

describe('a pause', () => {
  const paused = rereadPlan(afterMonday, {
    ...afterMonday.cycle,
    state: 'paused',
    pausedOn: '2027-01-05',
  });

  it('misses nothing', () => {
    expect(missedInARow(on('2027-01-19', paused))).toEqual([]);
  });

  it('of two weeks moves the remaining dates and the reassessment by two weeks', () => {
    const resumed = resumePlan(on('2027-01-19', paused), stamp);

    expect([resumed.schedule[1], resumed.nextReassessment]).toEqual([
      '2027-01-20',
      '2027-03-01',
    ]);
  });

  it('after the last workout’s day still moves the reassessment', () => {
    const late = rereadPlan(paused, {
      ...paused.cycle,
      pausedOn: '2027-02-13',
    });

    expect(resumePlan(on('2027-02-20', late), stamp).nextReassessment).toBe(
      '2027-02-22',
    );
  });

  it('that ends on the same day moves nothing', () => {
    expect(resumePlan(on('2027-01-05', paused), stamp)).toEqual(
      afterMonday.cycle,
    );
  });
});

it('puts no second workout on a day already trained when the days change', () => {
  const { schedule } = changeTrainingDays(afterMonday, [1, 4, 6], stamp);

  expect(schedule.slice(0, 3)).toEqual([
    '2027-01-04',
    '2027-01-07',
    '2027-01-09',
  ]);
});

it('says which exercises a change of equipment brings and drops', () => {
  expect(
    changeEquipment(afterMonday, ['step', 'pack'], stamp).changes[0].effect,
  ).toMatch(/^In: .*bag carry.* Out: .*bar hang/);
});

describe('the reassessment', () => {
  it('is not due before the end date', () => {
    expect(isReassessmentDue(on('2027-02-14', afterMonday))).toBe(false);
  });

  it('is due on the end date', () => {
    expect(isReassessmentDue(on('2027-02-15', afterMonday))).toBe(true);
  });

  it('is due once no workout is left', () => {
    expect(isReassessmentDue(afterRating(aPlan(), ...Array(18).fill(7)))).toBe(
      true,
    );
  });
});
