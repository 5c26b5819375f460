import { millisecondsInHour } from 'date-fns/constants';
import type { Instant } from '../../calendar/days';
import { isOnTheMove } from '../workouts/library';
import {
  currentStep,
  endStep,
  isTimedHold,
  stepEndsAt,
  withCountIn,
  type Run,
} from './run';

/** A step that ended longer ago than this ended while nobody was watching. */
const UNWATCHED_AFTER_MS = 2000;

/**
 * Ends every step whose time is up. Walks and runs carry on in a pocket, but
 * a hang or a hold that nobody saw start waits for the user.
 */
export function catchUp(run: Run, now: Instant): Run {
  const next = endStepsUpTo(run, now);
  if (next.done.length === run.done.length || !isInDoubt(run, next, now)) {
    return next;
  }
  const { exercise, step, spentMs, done } = run;
  return {
    ...next,
    pausedAt: next.pausedAt ?? now,
    lastSeen: { exercise, step, spentMs, done },
  };
}

/** The last set ended so long ago that the member has moved on from this workout. */
export function wasLeftLongAgo({ done }: Run, now: Instant): boolean {
  return now - (done.at(-1)?.endedAt ?? now) > millisecondsInHour;
}

function endStepsUpTo(run: Run, now: Instant): Run {
  const endsAt = stepEndsAt(run);
  if (endsAt === undefined || endsAt > now) {
    return run;
  }
  const next = endStep(run, endsAt);
  const wasUnwatched = now - endsAt > UNWATCHED_AFTER_MS;
  return wasUnwatched && isTimedHold(next)
    ? { ...withCountIn(next), pausedAt: endsAt }
    : endStepsUpTo(next, now);
}

/** A phone in a pocket and a phone left on a table look the same from here. */
function isInDoubt(seen: Run, next: Run, now: Instant): boolean {
  const unseenMainSets = next.done
    .slice(seen.done.length)
    .filter(set => next.exercises[set.exercise]?.part === 'main');
  const index = unseenMainSets.at(-1)?.exercise ?? -1;
  const exercise = next.exercises[index];
  if (!exercise || !isOnTheMove(exercise.exerciseId)) {
    return false;
  }
  const wasSeenUnderWay =
    next.exercise === index ||
    (seen.exercise === index && currentStep(seen)?.kind !== 'ready');
  return !wasSeenUnderWay || wasLeftLongAgo(next, now);
}
