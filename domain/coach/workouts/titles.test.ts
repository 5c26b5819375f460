import { aPlan, withCycle } from '../../../__tests__/support/plans';
import { afterPlaying, outcomeAsPlanned } from '../../../dev/simulatePlans';

const plan = aPlan();
const [, gripAndRun, longDay] = plan.workouts;
const withRide = withCycle(plan, {
  choices: [{ id: gripAndRun.id, swaps: { easyRun: 'easyRide' } }],
}).workouts[1];

it('names the exercise that the member swapped in', () => {
  expect(withRide.title).toMatch(/^Grip and easy ride/);
});

it('logs a workout under the exercise that was swapped in the player', () => {
  const { history } = afterPlaying(
    plan,
    gripAndRun,
    7,
    outcomeAsPlanned(withRide),
  );

  expect(history.sessions[0].workoutTitle).toBe(withRide.title);
});

it('does not call a walk of under an hour a day', () => {
  expect(longDay).toMatchObject({ title: 'Long walk', minutes: 46 });
});

it('promises no work for the descent to someone who goes easy on their knees', () => {
  const titles = aPlan({ goEasyOn: ['knees'] }).workouts.map(
    ({ title }) => title,
  );

  expect(titles).not.toContain('Pull and descent legs');
});
