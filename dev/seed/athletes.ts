import { addDays, dayOf } from '../../domain/calendar/days';
import { everyOtherDay } from '../../domain/coach/plan/defaultDays';
import { setsDone } from '../../domain/coach/workouts/doneSets';
import { writeStored } from '../../src/storage/stored';
import type { Account } from '../../src/stores/account';
import { saveAssessment } from '../../src/stores/assessments';
import { buildCycle } from '../../src/stores/cycles';
import { currentPlan } from '../../src/stores/plan';
import { updateProfile } from '../../src/stores/profile';
import { finishWorkout } from '../../src/stores/workouts';
import { WITH_OBJECTIVES, type Sample } from '../samplePlans';
import { outcomeAsPlanned } from '../simulatePlans';
import type { CoreStandIns } from '../standIns/core';
import { playWorkouts, setEvening } from './coach';
import { onboard } from './member';

/** A runner on the way to a long race, with the first workout today. */
export function startRunning(account: Account, phone: CoreStandIns): void {
  startAs(WITH_OBJECTIVES.ultraRunner, 'A 50 km trail race', account, phone);
}

/** A 7a climber in week 2, who hung with 6 kg a week ago and hangs again today. */
export function climbForAWeek(account: Account, phone: CoreStandIns): void {
  const now = phone.now();
  setEvening(phone, -7);
  startAs(WITH_OBJECTIVES.wallClimber, 'A first 7b', account, phone);

  const workout = currentPlan(account)?.next;
  if (workout) {
    const exercises = workout.exercises.map(exercise => ({
      ...exercise,
      done: setsDone(
        exercise.exerciseId === 'maxHang'
          ? { ...exercise, addedKg: 6 }
          : exercise,
      ),
    }));
    finishWorkout(
      account,
      workout,
      { ...outcomeAsPlanned(workout), exercises },
      7,
    );
  }
  playWorkouts(account, phone, [6, 7]);
  phone.setClock(now);
}

function startAs(
  sample: Sample,
  goal: string,
  account: Account,
  phone: CoreStandIns,
): void {
  const {
    sports,
    goalSport,
    objective,
    start,
    results,
    equipment,
    daysToTarget = 0,
  } = sample;
  const now = phone.now();
  const today = dayOf(now);
  setEvening(phone, -1);
  onboard(account, {
    goal,
    sports,
    goalSport,
    targetDate: addDays(today, daysToTarget),
  });
  updateProfile(account, { objective, start: { ...start, saidOn: today } });
  saveAssessment(account, results);
  phone.setClock(now);
  writeStored(account.storage, 'plan/nextWeek', {
    ...everyOtherDay(today),
    equipment,
  });
  buildCycle(account);
}
