import type { Instant } from '../../calendar/days';

/**
 * A phone's clock can be wrong by a year, so what a member does to a plan is
 * numbered. Each new thing takes the turn after all that its phone has seen.
 */
export interface InTurn {
  /** Absent on what release 1.0.0 stored, which comes before all the rest. */
  turn?: number;
}

export interface Stamp extends Required<InTurn> {
  id: string;
  at: Instant;
}

export function turnAfter(earlier: readonly InTurn[]): number {
  return earlier.reduce((last, { turn = 0 }) => Math.max(last, turn), 0) + 1;
}

/** Oldest first. The clock decides only between two phones that took the same turn. */
export function inTurns<Item extends InTurn>(
  items: readonly Item[],
  timeOf: (item: Item) => Instant,
): Item[] {
  return [...items].sort(
    (one, other) =>
      (one.turn ?? 0) - (other.turn ?? 0) || timeOf(one) - timeOf(other),
  );
}
