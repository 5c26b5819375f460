import { sumBy } from '../../lists';
import { estimateMinutes } from '../player/steps';
import { shareOfMainSetsDone } from '../workouts/doneSets';
import type { Cycle, CycleChange } from './cycle';
import type { Easing } from './easing';
import type { Play } from './history';
import { allowedIntensity, INTENSITY_STEP } from './intensity';
import { inTurns } from './turns';

const RATINGS_FOR_CHANGE = 3;
const TOO_HARD = 9;
const TOO_EASY = 5;
const LEAST_SHARE_FOR_RAISE = 0.5;
const ORDINARY_EASINGS: Easing[] = ['deload', 'fingers'];

/** Why low ratings raised nothing. */
export type Restraint = 'cutShort' | 'meantEasy';

/** What the last three ratings called for, after one play. */
export interface Verdict {
  play: Play;
  average: number;
  from: number;
  to: number;
  restraint?: Restraint;
}

/**
 * Goes through a cycle's ratings and applied proposals in order. The intensity is
 * nothing but their result, so a corrected or deleted rating corrects it.
 */
export function replayRatings(
  cycle: Cycle,
  plays: Play[],
): { intensityFactor: number; verdicts: Verdict[] } {
  const proposals = cycle.changes.filter(({ kind }) => kind === 'proposal');
  const rated = plays.filter(({ session }) => session.rpe !== undefined);
  const events = inTurns<Play | CycleChange>(
    [...rated, ...proposals],
    ({ at }) => at,
  );

  const verdicts: Verdict[] = [];
  let intensityFactor = 1;
  // A rating counts toward one change only.
  let unused: Play[] = [];

  for (const event of events) {
    if (!('session' in event)) {
      intensityFactor = event.intensityFactor ?? intensityFactor;
      unused = [];
      continue;
    }
    unused = [...unused, event].slice(-RATINGS_FOR_CHANGE);
    const verdict = judge(event, unused, intensityFactor);
    if (verdict) {
      verdicts.push(verdict);
      intensityFactor = verdict.to;
      unused = verdict.to === verdict.from ? unused : [];
    }
  }
  return { intensityFactor, verdicts };
}

function judge(
  play: Play,
  lastThree: Play[],
  from: number,
): Verdict | undefined {
  const average =
    sumBy(lastThree, ({ session }) => session.rpe ?? 0) / RATINGS_FOR_CHANGE;
  if (
    lastThree.length < RATINGS_FOR_CHANGE ||
    (average > TOO_EASY && average < TOO_HARD)
  ) {
    return undefined;
  }
  if (average >= TOO_HARD) {
    return { play, average, from, to: allowedIntensity(from - INTENSITY_STEP) };
  }
  const restraint = lastThree.map(restraintOf).filter(Boolean).at(-1);
  const to = restraint ? from : allowedIntensity(from + INTENSITY_STEP);
  return { play, average, from, to, restraint };
}

/** A workout that was cut short, or meant to be light, says nothing of the usual ones. */
function restraintOf({ record, session }: Play): Restraint | undefined {
  // Release 1.0.0 kept neither what was planned nor why, so its raises stand.
  if (!record?.easings) {
    return undefined;
  }
  const share = record.isCounted
    ? session.durationMin / estimateMinutes(record.exercises)
    : shareOfMainSetsDone(record.exercises);
  if (share < LEAST_SHARE_FOR_RAISE) {
    return 'cutShort';
  }
  return record.easings.every(easing => ORDINARY_EASINGS.includes(easing))
    ? undefined
    : 'meantEasy';
}
