import type { TestKey } from '../../assessment/scoring';
import type { Equipment } from '../../plan/cycle';

export type Terrain = 'hill' | 'trail' | 'bar' | 'crag';

/** What an exercise asks of the body, as far as safety rules care. */
export type Demand = 'addedLoad' | 'intervals' | 'maximalPull' | 'hardFingers';

export interface Exercise {
  name: string;
  instructions: string;
  cue: string;
  /** Absent when a floor, a wall, a stair or a towel will do. */
  equipment?: Equipment[];
  terrain?: Terrain;
  demands?: Demand[];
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
}
