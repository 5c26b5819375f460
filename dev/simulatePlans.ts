import {
  addDays,
  atTimeOfDay,
  startOfDay,
  type Day,
} from '../domain/calendar/days';
import { assess, type Assessment } from '../domain/coach/assessment/assessment';
import type { TestResults } from '../domain/coach/assessment/scoring';
import { adaptToEffort, isAdapted } from '../domain/coach/plan/adaptation';
import { recordsOfPlay } from '../domain/coach/plan/finished';
import { generateCycle } from '../domain/coach/plan/generate';
import type { History } from '../domain/coach/plan/history';
import {
  readPlan,
  rereadPlan,
  type Plan,
  type ScheduledWorkout,
} from '../domain/coach/plan/plan';
import { laterOf } from '../domain/coach/plan/slots';
import { daysFromTarget } from '../domain/coach/plan/target';
import { turnAfter, type Stamp } from '../domain/coach/plan/turns';
import type { Outcome } from '../domain/coach/player/outcome';
import { setsDone } from '../domain/coach/workouts/doneSets';
import { isLoggedAfterwards } from '../domain/coach/workouts/longDay';
import { sessionTypeOf } from '../domain/coach/workouts/sessionType';
import { sessionDay } from '../domain/logbook/localTime';
import type { Sample } from './samplePlans';

// Lives through a made-up person's plan with the coach's own rules, and no app.

/** A Monday. */
const SAMPLE_START = '2027-01-04';
const STEADY_EFFORT = 7;
const NO_HISTORY: History = { workouts: [], sessions: [] };

/** The plan that someone gets on a day, having been tested before it. */
export function samplePlan(sample: Sample, today = SAMPLE_START): Plan {
  const { sports, goalSport, objective, start, daysToTarget } = sample;
  const profile = {
    goal: 'A sample goal',
    sports,
    goalSport,
    objective,
    start: start && { ...start, saidOn: today },
    targetDate:
      daysToTarget === undefined ? undefined : addDays(today, daysToTarget),
  };
  const cycle = generateCycle({
    stamp: { id: 'sample', at: startOfDay(today) },
    profile,
    condition: sample,
    assessment: assessedOn(addDays(today, -1), sample.results),
    earlierCycles: [],
    history: NO_HISTORY,
    chosen: { equipment: sample.equipment },
  });
  return readPlan(cycle, NO_HISTORY, sample, today);
}

/** The next cycle, after a reassessment on its day that gave the same results. */
export function afterReassessment(plan: Plan): Plan {
  const { cycle: last, history, athlete, reassessOn } = plan;
  const cycle = generateCycle({
    stamp: { ...stampAfter(plan), at: startOfDay(reassessOn) },
    profile: last,
    condition: athlete,
    assessment: assessedOn(reassessOn, last.results),
    earlierCycles: [last],
    history,
  });
  return readPlan(cycle, history, athlete, reassessOn);
}

/** The plan on a workout's own day, once it is done as planned. */
export function afterPlaying(
  plan: Plan,
  workout: ScheduledWorkout,
  rpe = STEADY_EFFORT,
  outcome = outcomeAsPlayed(workout),
): Plan {
  const stamp = { ...stampAfter(plan), at: Infinity };
  const { record, session } = recordsOfPlay(workout, outcome, rpe, stamp);
  const history = {
    workouts: [...plan.history.workouts, record],
    sessions: [...plan.history.sessions, session],
  };
  const played = readPlan(
    plan.cycle,
    history,
    plan.athlete,
    laterOf(plan.today, sessionDay(session)),
  );
  return isAdapted(played.cycle, history)
    ? played
    : rereadPlan(played, adaptToEffort(played));
}

export function outcomeAsPlanned({
  date,
  exercises,
  minutes,
  longDay,
}: ScheduledWorkout): Outcome {
  return {
    exercises,
    type: sessionTypeOf(exercises),
    startedAt: atTimeOfDay(date, {
      hours: isLoggedAfterwards({ exercises }) ? 9 : 18,
      minutes: 0,
    }),
    durationMin: minutes,
    elevationGainM: longDay?.ascentM,
  };
}

/** With each set on record, as the player leaves it, so that later doses follow from it. */
export function outcomeAsPlayed(workout: ScheduledWorkout): Outcome {
  const exercises = workout.exercises.map(planned => ({
    ...planned,
    done: setsDone(planned),
  }));
  return outcomeAsPlanned({ ...workout, exercises });
}

/** Every workout before the target, across cycles. With no target, those of one cycle. */
export function workoutsToTarget(first: Plan): ScheduledWorkout[] {
  const { targetDate } = first.cycle;
  const workouts: ScheduledWorkout[] = [];
  let plan = first;
  while (plan.next && daysFromTarget(first.cycle, plan.next.date) < 0) {
    workouts.push(plan.next);
    plan = afterPlaying(plan, plan.next);
    if (!plan.next && targetDate && plan.reassessOn < targetDate) {
      plan = afterReassessment(plan);
    }
  }
  return workouts;
}

export function stampAfter({ cycle, history, today }: Plan): Stamp {
  const turn = turnAfter([...cycle.changes, ...history.workouts]);
  return { id: `turn${turn}`, at: startOfDay(today), turn };
}

export function assessedOn(day: Day, results: TestResults): Assessment {
  return { id: day, takenAt: startOfDay(day), ...assess(results, undefined) };
}
