import {
  after,
  afterRating,
  aPlan,
  on,
  weekOf,
  withOuting,
  withSkipped,
} from '../../../__tests__/support/plans';
import { withChoices } from './cycle';
import { shareLeft } from './easing';
import { ifPlayedNext, rereadPlan } from './plan';
import { upcomingWorkouts } from './progress';
import { describeHardOuting, isHardOnFingers } from './recovery';
import { pausePlan, resumePlan, shiftAfterIllness } from './reschedule';

describe('a long, hard outing on a Saturday', () => {
  const trained = afterRating(aPlan(), 7, 7, 7);
  const afterHike = hike =>
    withOuting(trained, '2027-01-09', {
      type: 'hike',
      durationMin: 360,
      rpe: 9,
      ...hike,
    });

  it('makes Monday’s workout easy, and no later one', () => {
    expect(weekOf(afterHike(), 2).map(({ easings }) => easings)).toEqual([
      ['hardOuting'],
      [],
      [],
    ]);
  });

  it('is given as the reason', () => {
    expect(describeHardOuting(afterHike().logged.at(-1), '2027-01-11')).toBe(
      'You logged a 6 h hike at effort 9 on Saturday.',
    );
  });

  it('changes nothing once the member undoes that', () => {
    const plan = afterHike();

    const undone = rereadPlan(
      plan,
      withChoices(plan.cycle, plan.next.id, { keepsEffort: true }),
    );

    expect(undone.next.exercises).toEqual(trained.next.exercises);
  });

  it.each([{ durationMin: 119 }, { rpe: 7 }, { rpe: undefined }])(
    'eases nothing with %j',
    hike => {
      expect(afterHike(hike).next.easings).toEqual([]);
    },
  );

  it('counts from its end when it lasted three days', () => {
    expect(weekOf(afterHike({ durationMin: 56 * 60 }), 2)[1].easings).toEqual([
      'hardOuting',
    ]);
  });
});

it('spares the fingers on the day after an all-out climb', () => {
  const plan = withOuting(afterRating(aPlan(), 7), '2027-01-05', {
    type: 'climb',
    durationMin: 90,
    rpe: 10,
  });

  expect(plan.next.easings).toEqual(['fingers']);
  expect(isHardOnFingers(plan.next)).toBe(false);
});

describe('after five days of illness', () => {
  const ill = after(pausePlan, afterRating(aPlan(), 7), true);
  const back = after(resumePlan, on('2027-01-09', ill));
  const easingsAhead = plan =>
    upcomingWorkouts(plan)
      .slice(0, 3)
      .map(({ easings }) => easings);

  it('the first two workouts are easy, at 50% and 70%', () => {
    expect(easingsAhead(back).map(shareLeft)).toEqual([0.5, 0.7, 1]);
  });

  it('the second stays at 70% once the first is done', () => {
    expect(easingsAhead(afterRating(back, 3)).map(shareLeft)).toEqual([
      0.7, 1, 1,
    ]);
  });

  it('a skip does not use up an easy workout', () => {
    expect(withSkipped(back, back.next).next.easings).toEqual([
      'firstAfterIllness',
    ]);
  });

  it('a later workout is the easy one if it is played first', () => {
    expect(ifPlayedNext(back, weekOf(back, 3)[0]).easings).toEqual([
      'firstAfterIllness',
    ]);
  });

  it('the same holds for someone who says so only afterwards', () => {
    const late = after(
      shiftAfterIllness,
      on('2027-01-09', afterRating(aPlan(), 7)),
    );

    expect(upcomingWorkouts(late)).toEqual(upcomingWorkouts(back));
  });
});
