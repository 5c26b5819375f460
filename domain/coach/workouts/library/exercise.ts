import type { GradeKind } from '../../../units/grades';
import type { TestKey } from '../../assessment/scoring';
import type { Equipment } from '../../plan/cycle';
import type { BodyArea } from '../preferences';

export type Terrain = 'hill' | 'trail' | 'bar' | 'crag';

/** What an exercise asks of the body, as far as safety rules care. */
export type Demand =
  | 'addedLoad'
  | 'intervals'
  | 'maximalPull'
  | 'hardFingers'
  | 'allOut'
  | 'soreLegs';

export interface Exercise {
  name: string;
  instructions: string;
  cue: string;
  /** Absent when a floor, a room's wall, a stair or a towel will do. */
  equipment?: Equipment[];
  terrain?: Terrain;
  demands?: Demand[];
  /** Someone who goes easy on one of these does not get it. */
  strains?: BodyArea[];
  /** The least test result that makes it safe. */
  needs?: { test: TestKey; atLeast: number };

  /** The beginner's dose is `sets` of `amount`, in this unit. */
  unit: 'reps' | 'seconds';
  sets: number;
  amount: number;
  restSec: number;
  /** Each set is done on the left, then on the right. */
  isPerSide?: boolean;
  /** Each rep is timed, as in repeaters. */
  interval?: { onSec: number; offSec: number };
  /** With a test result, a set is this share of it, up to `atMost`. */
  fromTest?: { test: TestKey; share: number; atMost: number };
  /** Its speed, as shares of the speed in the 12-minute run. */
  speed?: { least: number; most: number };
  /** Its sets keep their size, so more or less work changes only their number. */
  fewestSets?: number;
  /** What a rep is, where it is a whole climb, and the time to allow for it. */
  climb?: { noun: 'route' | 'boulder' | 'attempt'; seconds: number };
  /** Steps from the member's present grade. With no `kind`, it is of their own kind. */
  grades?: 'target' | { kind?: GradeKind; easiest: number; hardest: number };
  load?: { startKg: number; mostKg: number };
  /** The depth of the edge to start on. */
  edgeMm?: number;
}
