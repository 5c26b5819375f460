import isEqual from 'fast-deep-equal';
import type { Day, Instant } from '../../calendar/days';
import type { Assessment } from '../assessment/assessment';
import type { TestResults } from '../assessment/scoring';
import type { Goal } from '../objective/goal';
import type { WorkoutChoices } from '../workouts/preferences';
import { inTurns, type InTurn } from './turns';

export const EQUIPMENT = [
  'bar',
  'edge',
  'step',
  'pack',
  'wall',
  'weights',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  bar: 'Pull-up bar',
  edge: 'Hangboard edge',
  step: 'Step or box',
  pack: 'Backpack',
  wall: 'Climbing wall',
  weights: 'Weights',
};

export type CycleState = 'active' | 'paused' | 'completed' | 'abandoned';

/** Something that changed the whole plan, as Cycle detail tells it. */
export interface CycleChange extends InTurn {
  /** For an assistant's proposal, the id of its message. */
  id: string;
  at: Instant;
  kind:
    | 'effort'
    | 'proposal'
    | 'shift'
    | 'resume'
    | 'recovery'
    | 'days'
    | 'equipment'
    | 'goal';
  /** "Eased to 90%" */
  title: string;
  /** "Your last three workouts averaged effort 9.3." */
  reason: string;
  /** "Bar hang: from 4 × 22 s to 4 × 20 s." */
  effect: string;
  /** What a proposal set the intensity to. */
  intensityFactor?: number;
}

/** What the member has asked of one planned workout. */
export interface SlotChoices extends WorkoutChoices {
  /** It holds while the schedule still has the workout on `from`. */
  move?: { from: Day; to: Day };
  /** A hard outing is not to make it easy. */
  keepsEffort?: boolean;
}

export interface TrainingDays {
  /** Three weekdays, 1 for Monday to 7 for Sunday. */
  trainingDays: number[];
  /** The one of them that takes the long day, or the climbing day. */
  longDay: number;
}

export interface TrainingWeek extends TrainingDays {
  equipment: Equipment[];
}

/** No planned workout is stored. All of this is applied when one is read. */
export interface Cycle extends Goal, InTurn {
  id: string;
  createdAt: Instant;
  state: CycleState;

  assessmentId?: string;
  level: number;
  results: TestResults;
  startDate: Day;
  weeks: number;
  /** The weeks that earlier cycles have already trained for the same target. */
  weeksBefore?: number;

  /** Worked out from the ratings and the applied proposals. */
  intensityFactor: number;
  equipment: Equipment[];
  trainingDays: number[];
  /** Read it with `daysOf`, since release 1.0.0 stored none. */
  longDay?: number;
  /** Days that the member chose are never changed for them. */
  hasChosenDays?: boolean;
  /** The day of each week's first, second and third slot, week after week. */
  schedule: Day[];
  /** The day from which the schedule was last laid out again. */
  laidOutOn?: Day;
  nextReassessment: Day;
  /** Each has its workout's id. */
  choices?: (SlotChoices & { id: string })[];
  changes: CycleChange[];

  pausedOn?: Day;
  /** Whether the pause is for illness. */
  isIll?: boolean;
  endedAt?: Instant;
}

const MAX_CHANGES = 200;

export const OPEN_STATES: CycleState[] = ['active', 'paused'];

export function isOpen(cycle: Cycle): boolean {
  return OPEN_STATES.includes(cycle.state);
}

export function cyclesInOrder<Item extends Cycle>(
  cycles: readonly Item[],
): Item[] {
  return inTurns(cycles, cycle => cycle.createdAt);
}

/** The cycle that is active or paused. If two phones each started one, the newer. */
export function openCycleOf(cycles: readonly Cycle[]): Cycle | undefined {
  return cyclesInOrder(cycles.filter(isOpen)).at(-1);
}

export function isBuiltOn(cycle: Cycle, assessment: Assessment): boolean {
  return cycle.assessmentId
    ? cycle.assessmentId === assessment.id
    : isEqual(cycle.results, assessment.results);
}

export function changesInOrder(changes: readonly CycleChange[]): CycleChange[] {
  return inTurns(changes, change => change.at);
}

/** Old changes make room for new ones, except proposals, which the intensity rests on. */
export function withChange(cycle: Cycle, change: CycleChange): Cycle {
  const changes = changesInOrder([...cycle.changes, change]).filter(
    ({ kind }, index, all) =>
      kind === 'proposal' || index >= all.length - MAX_CHANGES,
  );
  return { ...cycle, changes };
}

export function choicesOf(
  cycle: Cycle,
  workoutId: string,
): SlotChoices | undefined {
  return cycle.choices?.find(({ id }) => id === workoutId);
}

export function withChoices(
  cycle: Cycle,
  id: string,
  chosen: SlotChoices,
): Cycle {
  const others = cycle.choices?.filter(choices => choices.id !== id) ?? [];
  return {
    ...cycle,
    choices: [...others, { ...choicesOf(cycle, id), ...chosen, id }],
  };
}

export function describeEquipment(equipment: Equipment[]): string {
  return (
    equipment.map(item => EQUIPMENT_LABELS[item]).join(', ') || 'No equipment'
  );
}
