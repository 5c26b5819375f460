import {
  after,
  afterRating,
  aPlan,
  on,
} from '../../../__tests__/support/plans';
import { isReassessmentDue, missedInARow } from './progress';
import { pausePlan } from './reschedule';

const afterMonday = afterRating(aPlan(), 7);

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

describe('the reassessment', () => {
  it('is not due while a workout lies ahead', () => {
    expect(isReassessmentDue(on('2027-02-12', afterMonday))).toBe(false);
  });

  it('is due on the end date', () => {
    expect(isReassessmentDue(on('2027-02-15', afterMonday))).toBe(true);
  });

  it('is due early once all but a missed workout are done', () => {
    const plan = afterRating(on('2027-01-05', aPlan()), ...Array(17).fill(7));

    expect([isReassessmentDue(plan), plan.next]).toEqual([true, undefined]);
  });

  it('waits while the cycle is paused', () => {
    expect(
      isReassessmentDue(on('2027-06-01', after(pausePlan, afterMonday, false))),
    ).toBe(false);
  });
});
