import type { Instant } from '../../calendar/days';
import { sortBy, sumBy } from '../../lists';
import { formatPercent } from '../../units/format';
import { roundTo } from '../../units/quantities';
import { withChange, type Cycle, type CycleChange } from './cycle';
import { effectOfIntensity } from './effect';
import { allowedIntensity, INTENSITY_STEP } from './intensity';
import type { Plan } from './plan';

const RATINGS_FOR_CHANGE = 3;
const TOO_HARD = 9;
const TOO_EASY = 5;

export interface Proposal {
  /** The id of the assistant's message. */
  id: string;
  cycleId: string;
  intensityFactor: number;
  note: string;
}

/** Gives the cycle itself when the last three ratings call for no change. */
export function adaptToEffort(plan: Plan): Cycle {
  const { cycle } = plan;
  const since = lastIntensityChangeAt(cycle);
  // A rating counts toward one change only.
  const unused = plan.workouts.filter(
    ({ finishedAt = 0 }) => finishedAt > since,
  );
  const rated = sortBy(unused, ({ finishedAt = 0 }) => finishedAt).slice(
    -RATINGS_FOR_CHANGE,
  );
  const last = rated[RATINGS_FOR_CHANGE - 1];
  const average = sumBy(rated, ({ rpe = 0 }) => rpe) / RATINGS_FOR_CHANGE;

  if (!last?.finishedAt || (average > TOO_EASY && average < TOO_HARD)) {
    return cycle;
  }
  const step = average >= TOO_HARD ? -INTENSITY_STEP : INTENSITY_STEP;
  return withIntensity(plan, cycle.intensityFactor + step, {
    id: `effort-${last.finishedAt}`,
    at: last.finishedAt,
    kind: 'effort',
    reason: `Your last three workouts averaged effort ${roundTo(average, 1)}.`,
  });
}

/** A proposal applies once, and only to the cycle that it was made for. */
export function adaptToProposal(
  plan: Plan,
  proposal: Proposal,
  at: Instant,
): Cycle {
  const { cycle } = plan;
  const wasApplied = cycle.changes.some(({ id }) => id === proposal.id);
  if (wasApplied || proposal.cycleId !== cycle.id) {
    return cycle;
  }
  return withIntensity(plan, proposal.intensityFactor, {
    id: proposal.id,
    at,
    kind: 'proposal',
    reason: proposal.note,
  });
}

function withIntensity(
  plan: Plan,
  wanted: number,
  change: Omit<CycleChange, 'title' | 'effect'>,
): Cycle {
  const { cycle } = plan;
  const intensityFactor = allowedIntensity(wanted);
  if (intensityFactor === cycle.intensityFactor) {
    return cycle;
  }
  const verb = intensityFactor < cycle.intensityFactor ? 'Eased' : 'Raised';
  return withChange(
    { ...cycle, intensityFactor },
    {
      ...change,
      title: `${verb} to ${formatPercent(intensityFactor)}`,
      effect: effectOfIntensity(plan, intensityFactor),
    },
  );
}

function lastIntensityChangeAt({ changes }: Cycle): Instant {
  const ofIntensity = changes.filter(
    ({ kind }) => kind === 'effort' || kind === 'proposal',
  );
  return Math.max(0, ...ofIntensity.map(({ at }) => at));
}
