import { samplePlan, SAMPLES } from '../../dev/samplePlans';
import { startOfDay } from '../../domain/calendar/days';
import { adaptToEffort } from '../../domain/coach/plan/adaptation';
import { readPlan, rereadPlan } from '../../domain/coach/plan/plan';
import { workSeconds } from '../../domain/coach/player/steps';
import { sumBy } from '../../domain/lists';

/** Six weeks from Monday 4 January 2027, on Mondays, Wednesdays and Fridays. */
export function aPlan(differences = {}) {
  return samplePlan({
    ...SAMPLES.mountaineer,
    daysToTarget: undefined,
    ...differences,
  });
}

export function on(day, plan) {
  return readPlan(plan.cycle, plan.workouts, plan.athlete, day);
}

/** Finishes the next workouts, each on its own day, adapting after each. */
export function afterRating(plan, ...efforts) {
  return efforts.reduce((before, rpe) => {
    const done = {
      ...before.next,
      state: 'done',
      rpe,
      finishedAt: startOfDay(before.next.date),
    };
    const workouts = before.workouts.map(workout =>
      workout.id === done.id ? done : workout,
    );
    const after = on(done.date, { ...before, workouts });
    return rereadPlan(after, adaptToEffort(after));
  }, plan);
}

export function mainWork(workouts) {
  return workouts
    .flatMap(({ exercises }) => exercises)
    .filter(({ part }) => part === 'main');
}

export function idsOf(workouts) {
  return mainWork(workouts).map(({ exerciseId }) => exerciseId);
}

export function secondsOfWork(workouts) {
  return sumBy(mainWork(workouts), workSeconds);
}

export function weekOf(plan, week) {
  return plan.workouts.filter(workout => workout.week === week);
}
