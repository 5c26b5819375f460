import {
  after,
  afterRating,
  aPlan,
  weekOf,
} from '../../../__tests__/support/plans';
import { WITH_OBJECTIVES } from '../../../dev/samplePlans';
import { afterPlaying } from '../../../dev/simulatePlans';
import { goalOf } from '../objective/goal';
import { changeGoal, hasNewGoal } from './changeGoal';
import { doneCount } from './progress';

const trained = afterRating(aPlan(), 9, 10, 9, 7);
const { objective } = WITH_OBJECTIVES.summiteer;
const aimedAt = (goal, plan = trained) =>
  after(changeGoal, plan, { ...goalOf(plan.cycle), ...goal });
const summit = aimedAt({
  objective,
  targetDate: '2027-03-28',
  start: { saidOn: trained.today, longestMin: 180, longestAscentM: 600 },
});

it('has nothing to offer while the profile names the plan’s own goal', () => {
  expect(hasNewGoal(summit, goalOf(summit.cycle))).toBe(false);
});

it('keeps the finished workouts and the intensity', () => {
  expect(summit.workouts.slice(0, 4)).toEqual(trained.workouts.slice(0, 4));
  expect(summit.cycle.intensityFactor).toBe(0.9);
});

it('lengthens the cycle to a later target', () => {
  expect(summit.workouts).toHaveLength(36);
});

it('shortens it to an earlier one, which gets the taper', () => {
  const { workouts } = aimedAt({ targetDate: '2027-02-07' }, summit);

  expect(workouts.at(-1)).toMatchObject({ week: 5, easings: ['taper'] });
});

it('starts the long day from what the member now says', () => {
  expect(weekOf(summit, 2).at(-1).minutes).toBeGreaterThan(170);
});

it('moves a long day of several hours to the weekend', () => {
  expect(weekOf(summit, 2).at(-1)).toMatchObject({
    day: 3,
    date: '2027-01-16',
  });
});

it('keeps a week whose workout was played early', () => {
  const early = afterPlaying(summit, {
    ...weekOf(summit, 9)[0],
    date: summit.today,
  });

  expect(doneCount(aimedAt({ targetDate: '2027-02-07' }, early))).toBe(5);
});
