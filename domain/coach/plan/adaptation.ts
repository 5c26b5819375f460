import { formatPercent } from '../../units/format';
import { roundTo } from '../../units/quantities';
import {
  changesInOrder,
  describeEquipment,
  withChange,
  type Cycle,
  type CycleChange,
  type Equipment,
} from './cycle';
import { effectOfEquipment, effectOfIntensity } from './effect';
import { replayRatings, type Restraint, type Verdict } from './effortRule';
import { playsOf, type History } from './history';
import { allowedIntensity } from './intensity';
import type { Plan, ScheduledWorkout } from './plan';
import type { Stamp } from './turns';

export interface Proposal {
  /** The id of the assistant's message. */
  id: string;
  cycleId: string;
  intensityFactor: number;
  note: string;
}

const RESTRAINT_NOTES: Record<Restraint, string> = {
  cutShort:
    'Your last three workouts felt easy, but one with under half of its main work done raises nothing.',
  meantEasy:
    'Your last three workouts felt easy, but one that was meant to be light raises nothing.',
};

/** Whether the cycle holds the intensity that its ratings give. It reads no plan, so it is quick. */
export function isAdapted(cycle: Cycle, history: History): boolean {
  const { intensityFactor, verdicts } = replayRatings(
    cycle,
    playsOf(history, cycle.id),
  );
  const changing = verdicts.filter(isChange);
  return (
    intensityFactor === cycle.intensityFactor &&
    changing.length ===
      cycle.changes.filter(({ kind }) => kind === 'effort').length &&
    changing.every(verdict => keptChange(cycle, verdict))
  );
}

/** The cycle with the intensity, and the changes to it, that its ratings now give. */
export function adaptToEffort(plan: Plan): Cycle {
  const { cycle } = plan;
  const { intensityFactor, verdicts } = replayRatings(cycle, plan.plays);
  const ofEffort = verdicts.filter(isChange).map(
    verdict =>
      keptChange(cycle, verdict) ?? {
        ...tell(verdict),
        effect: effectOfIntensity(plan, verdict.to, verdict.from),
      },
  );
  const others = cycle.changes.filter(({ kind }) => kind !== 'effort');
  return {
    ...cycle,
    intensityFactor,
    changes: changesInOrder([...others, ...ofEffort]),
  };
}

/** A proposal applies once, and only to the cycle that it was made for. */
export function adaptToProposal(
  plan: Plan,
  proposal: Proposal,
  stamp: Stamp,
): Cycle {
  const { cycle } = plan;
  const intensityFactor = allowedIntensity(proposal.intensityFactor);
  const wasApplied = cycle.changes.some(({ id }) => id === proposal.id);
  if (
    wasApplied ||
    proposal.cycleId !== cycle.id ||
    intensityFactor === cycle.intensityFactor
  ) {
    return cycle;
  }
  return withChange(
    { ...cycle, intensityFactor },
    {
      ...stamp,
      id: proposal.id,
      kind: 'proposal',
      title: titleOf(cycle.intensityFactor, intensityFactor),
      reason: proposal.note,
      effect: effectOfIntensity(plan, intensityFactor),
      intensityFactor,
    },
  );
}

export function adaptToEquipment(
  plan: Plan,
  equipment: Equipment[],
  stamp: Stamp,
): Cycle {
  return withChange(
    { ...plan.cycle, equipment },
    {
      ...stamp,
      kind: 'equipment',
      title: 'Equipment changed',
      reason: `You now train with: ${describeEquipment(equipment).toLowerCase()}.`,
      effect: effectOfEquipment(plan, equipment),
    },
  );
}

/** The change that a finished workout's rating made to the plan, or why it made none. */
export function effectOfRating(
  { cycle, plays }: Plan,
  { sessionId }: ScheduledWorkout,
): { change?: CycleChange; whyNone?: string } {
  const verdict = replayRatings(cycle, plays).verdicts.find(
    ({ play }) => play.session.id === sessionId,
  );
  return {
    change: verdict && keptChange(cycle, verdict),
    whyNone: verdict?.restraint && RESTRAINT_NOTES[verdict.restraint],
  };
}

function isChange({ from, to }: Verdict): boolean {
  return from !== to;
}

/** A change that is already told keeps the effect that it had at the time. */
function keptChange(
  { changes }: Cycle,
  verdict: Verdict,
): CycleChange | undefined {
  const { id, title, reason } = tell(verdict);
  return changes.find(
    kept => kept.id === id && kept.title === title && kept.reason === reason,
  );
}

function tell({
  play,
  average,
  from,
  to,
}: Verdict): Omit<CycleChange, 'effect'> {
  const { at, turn } = play;
  return {
    // Every phone gives it the same id, so it is never told twice.
    id: ['effort', at, turn].filter(Boolean).join('-'),
    at,
    turn,
    kind: 'effort',
    title: titleOf(from, to),
    reason: `Your last three workouts averaged effort ${roundTo(average, 1)}.`,
  };
}

function titleOf(from: number, to: number): string {
  return `${to < from ? 'Eased' : 'Raised'} to ${formatPercent(to)}`;
}
