import type { Instant } from '../../calendar/days';
import {
  describeDose,
  describeSeconds,
  describeSet,
} from '../workouts/describeDose';
import { currentStep, endStep, isTimedHold, stepEndsAt, type Run } from './run';
import { stepsOf } from './steps';

/** iOS holds 64 pending notifications, and a cycle's reminders take up to 37. */
const MOST_ALERTS = 26;

export interface Alert {
  at: Instant;
  title: string;
  body: string;
}

/** What follows the current step: "Rest 1:30, then set 3". */
export function describeNext(run: Run): string {
  const exercise = run.exercises[run.exercise];
  const next = stepsOf(run.exercises, run.exercise)[run.step + 1];

  if (!exercise || !next) {
    const following = run.exercises[run.exercise + 1];
    return following
      ? `${following.name}, ${describeDose(following)}`
      : 'Rate your effort';
  }
  if (next.kind === 'rest') {
    return `Rest ${describeSeconds(exercise.restSec)}, then set ${next.set + 1}`;
  }
  if (next.kind === 'gap' || currentStep(run)?.kind === 'gap') {
    return next.detail ?? '';
  }
  return exercise.sets > 1
    ? `Set ${next.set} of ${exercise.sets}, ${describeSet(exercise)}`
    : describeDose(exercise);
}

/** The end of each step that will pass by itself while the phone is locked. */
export function alertsAhead(run: Run): Alert[] {
  const alerts: Alert[] = [];
  let ahead = run;
  let at = stepEndsAt(ahead);

  while (at !== undefined && alerts.length < MOST_ALERTS) {
    const name = ahead.exercises[ahead.exercise]?.name;
    const title =
      currentStep(ahead)?.kind === 'work' ? 'Time’s up' : `Go: ${name}`;
    alerts.push({ at, title, body: `Next: ${describeNext(ahead)}` });
    ahead = endStep(ahead, at);
    at = isTimedHold(ahead) ? undefined : stepEndsAt(ahead);
  }
  return alerts;
}
