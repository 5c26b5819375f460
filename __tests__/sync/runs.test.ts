import { startCycle } from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import { outcomeOf } from '../../domain/coach/player/outcome';
import { startRun } from '../../domain/coach/player/run';
import { buildCycle } from '../../src/stores/cycles';
import { currentPlan } from '../../src/stores/plan';
import { interruptedWorkoutId, keepRun } from '../../src/stores/runs';
import { finishWorkout } from '../../src/stores/workouts';
import { recordsOn, syncInTurn, twoPhones } from '../support/twoPhones';

let one, other, workout, run;

beforeEach(async () => {
  [one, other] = await twoPhones(await seedMember(startCycle));
  workout = currentPlan(one.account).next;
  run = startRun(workout.exercises, one.phone.now());
  keepRun(one.account, workout.id, run);
});

describe('a workout in progress whose cycle another phone replaced', () => {
  beforeEach(async () => {
    buildCycle(other.account);
    await syncInTurn(other, one);
  });

  it('is reopened', () => {
    expect(interruptedWorkoutId(one.account)).toBe(workout.id);
  });

  it('is finished into a session', async () => {
    finishWorkout(one.account, workout, outcomeOf(run), 7);
    await syncInTurn(one, other);

    expect(recordsOn(other).sessions).toMatchObject([
      { workoutId: workout.id },
    ]);
  });
});

it('does not reopen a workout that was saved just before a kill', () => {
  finishWorkout(one.account, workout, outcomeOf(run), 7);

  expect(interruptedWorkoutId(one.account)).toBeUndefined();
});
