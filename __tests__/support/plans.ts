import { SAMPLES } from '../../dev/samplePlans';
import { afterPlaying, samplePlan, stampAfter } from '../../dev/simulatePlans';
import { atTimeOfDay } from '../../domain/calendar/days';
import { adaptToEffort } from '../../domain/coach/plan/adaptation';
import { toSkipRecord } from '../../domain/coach/plan/finished';
import { readPlan, rereadPlan } from '../../domain/coach/plan/plan';
import { laterOf } from '../../domain/coach/plan/slots';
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
  return readPlan(plan.cycle, plan.history, plan.athlete, day);
}

/** The plan after one of the changes that take a plan first and a stamp last. */
export function after(change, plan, ...values) {
  return rereadPlan(plan, change(plan, ...values, stampAfter(plan)));
}

export function withCycle(plan, change) {
  return rereadPlan(plan, { ...plan.cycle, ...change });
}

/** Finishes the next workouts, each on its own day, adapting after each. */
export function afterRating(plan, ...efforts) {
  return efforts.reduce(
    (before, rpe) => afterPlaying(before, before.next, rpe),
    plan,
  );
}

/** The plan with these sessions in place of its own, adapted to them. */
export function withSessions(plan, sessions) {
  const changed = on(plan.today, {
    ...plan,
    history: { ...plan.history, sessions },
  });
  return rereadPlan(changed, adaptToEffort(changed));
}

/** The plan with an outing that began at 08:00 on that day. */
export function withOuting(plan, day, outing) {
  const session = {
    id: `outing-${plan.history.sessions.length}`,
    startedAt: atTimeOfDay(day, { hours: 8, minutes: 0 }),
    notes: '',
    photoIds: [],
    ...outing,
  };
  return withSessions({ ...plan, today: laterOf(plan.today, day) }, [
    ...plan.history.sessions,
    session,
  ]);
}

export function withSkipped(plan, workout) {
  const workouts = [...plan.history.workouts, toSkipRecord(workout)];
  return on(plan.today, { ...plan, history: { ...plan.history, workouts } });
}

export function longDaysOf(workouts) {
  return workouts.flatMap(({ longDay }) => longDay ?? []);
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
