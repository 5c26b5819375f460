import {
  after,
  afterRating,
  aPlan,
  on,
  weekOf,
  withSkipped,
} from '../../../__tests__/support/plans';
import { afterPlaying } from '../../../dev/simulatePlans';
import { missedInARow } from './progress';
import {
  changeTrainingDays,
  daysToMoveTo,
  moveToDay,
  pausePlan,
  resumePlan,
  shiftPlan,
} from './reschedule';

const afterMonday = afterRating(aPlan(), 7);
const datesOf = workouts => workouts.map(({ date }) => date);

describe('shifting the plan', () => {
  const shifted = after(shiftPlan, on('2027-01-09', afterMonday));

  it('moves what is left to the next training days, and the long day to its own', () => {
    expect(datesOf(shifted.workouts.slice(0, 4))).toEqual([
      '2027-01-04',
      '2027-01-11',
      '2027-01-15',
      '2027-01-18',
    ]);
  });

  it('happens once on a double tap', () => {
    expect(after(shiftPlan, shifted).cycle).toBe(shifted.cycle);
  });

  it('adds nothing to a day on which a missed workout was made up', () => {
    const late = on('2027-01-11', aPlan());
    const madeUp = afterPlaying(late, {
      ...late.workouts[0],
      date: late.today,
    });

    expect(after(shiftPlan, madeUp).next.date).toBe('2027-01-13');
  });

  it('keeps date order after one miss, one skip and two more misses', () => {
    const late = on('2027-01-12', aPlan());

    const { workouts } = after(shiftPlan, withSkipped(late, late.workouts[1]));

    expect(workouts.slice(0, 4)).toMatchObject([
      { date: '2027-01-06', state: 'skipped' },
      { date: '2027-01-13', week: 1 },
      { date: '2027-01-15', week: 1 },
      { date: '2027-01-18', week: 2 },
    ]);
  });

  it('keeps a day of its own for a later skipped workout, which may be put back', () => {
    const plan = withSkipped(
      on('2027-01-09', afterMonday),
      afterMonday.workouts[4],
    );

    expect(new Set(after(shiftPlan, plan).cycle.schedule).size).toBe(18);
  });

  it('moves the reassessment with the last workout', () => {
    expect([shifted.workouts.at(-1).date, shifted.reassessOn]).toEqual([
      '2027-02-19',
      '2027-02-22',
    ]);
  });
});

describe('a pause', () => {
  const paused = after(pausePlan, on('2027-01-05', afterMonday), false);

  it('misses nothing', () => {
    expect(missedInARow(on('2027-01-19', paused))).toEqual([]);
  });

  it('of two weeks moves the remaining dates and the reassessment by two weeks', () => {
    const resumed = after(resumePlan, on('2027-01-19', paused));

    expect([resumed.next.date, resumed.reassessOn]).toEqual([
      '2027-01-20',
      '2027-03-01',
    ]);
  });

  it('that ends on the same day moves nothing', () => {
    expect(after(resumePlan, paused).cycle).toEqual(afterMonday.cycle);
  });

  it('after skipping today’s workout gives the first day back to a real one', () => {
    const skipped = after(pausePlan, withSkipped(aPlan(), aPlan().next), false);

    expect(after(resumePlan, on('2027-01-11', skipped)).next).toMatchObject({
      date: '2027-01-11',
      day: 2,
    });
  });
});

describe('new training days', () => {
  const days = { trainingDays: [1, 4, 6], longDay: 6 };

  it('put no second workout on a day already trained', () => {
    const { workouts } = after(changeTrainingDays, afterMonday, days);

    expect(datesOf(workouts.slice(0, 3))).toEqual([
      '2027-01-04',
      '2027-01-07',
      '2027-01-09',
    ]);
  });

  it('pull no workout into a week that is finished', () => {
    const { next } = after(
      changeTrainingDays,
      afterRating(aPlan(), 7, 7, 7),
      days,
    );

    expect(next.date).toBe('2027-01-11');
  });
});

describe('moving one workout', () => {
  const moved = after(moveToDay, afterMonday, afterMonday.next, '2027-01-09');

  it('offers the free days from today to six days after it', () => {
    expect(daysToMoveTo(afterMonday, afterMonday.next)).toEqual([
      '2027-01-05',
      '2027-01-07',
      '2027-01-09',
      '2027-01-10',
      '2027-01-12',
    ]);
  });

  it('leaves the others where they are', () => {
    expect(weekOf(moved, 1)).toMatchObject([
      { day: 1, date: '2027-01-04' },
      { day: 3, date: '2027-01-08' },
      { day: 2, date: '2027-01-09' },
    ]);
  });

  it('gives way to a later shift', () => {
    expect(after(shiftPlan, on('2027-01-10', moved)).next).toMatchObject({
      day: 2,
      date: '2027-01-11',
    });
  });
});
