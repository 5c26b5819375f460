import type { Day, Instant } from '../../calendar/days';
import { maxBy } from '../../lists';
import type { Sport } from '../../profile/profile';
import type { TestResults } from '../assessment/scoring';
import type { Objective } from '../objective/objective';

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
export interface CycleChange {
  /** For an assistant's proposal, the id of its message. */
  id: string;
  at: Instant;
  kind: 'effort' | 'proposal' | 'shift' | 'resume' | 'days' | 'equipment';
  /** "Eased to 90%" */
  title: string;
  /** "Your last three workouts averaged effort 9.3." */
  reason: string;
  /** "Bar hang: from 4 × 22 s to 4 × 20 s." */
  effect: string;
}

export interface Cycle {
  id: string;
  createdAt: Instant;
  state: CycleState;

  // What the cycle was built for. These never change.
  goal: string;
  goalSport: Sport;
  sports: Sport[];
  targetDate?: Day;
  objective?: Objective;
  level: number;
  results: TestResults;
  startDate: Day;
  weeks: number;

  // Applied whenever a planned workout is read.
  intensityFactor: number;
  equipment: Equipment[];
  /** Three weekdays, 1 for Monday to 7 for Sunday. */
  trainingDays: number[];
  /** The day of each workout, in order. */
  schedule: Day[];
  nextReassessment: Day;
  changes: CycleChange[];

  pausedOn?: Day;
  endedAt?: Instant;
}

const MAX_CHANGES = 200;

export const OPEN_STATES: CycleState[] = ['active', 'paused'];

export function isOpen(cycle: Cycle): boolean {
  return OPEN_STATES.includes(cycle.state);
}

/** The cycle that is active or paused. If two phones each started one, the newer. */
export function openCycleOf(cycles: readonly Cycle[]): Cycle | undefined {
  return maxBy(cycles.filter(isOpen), cycle => cycle.createdAt);
}

export function withChange(cycle: Cycle, change: CycleChange): Cycle {
  return { ...cycle, changes: [...cycle.changes, change].slice(-MAX_CHANGES) };
}
