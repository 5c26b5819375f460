/** How fast one measure of the long day may grow: by a share, or by `least` if that is more. */
export interface Growth {
  share: number;
  least: number;
  /** Limits are rounded down to this. */
  step: number;
}

/** 100 × 1.1 must give 110, whatever floating point makes of it. */
const ROUNDING_ERROR = 1e-6;

export function mostAfter(
  longest: number,
  { share, least, step }: Growth,
): number {
  const most = Math.max(longest * (1 + share), longest + least);
  return Math.floor(most / step + ROUNDING_ERROR) * step;
}

/** The least from which `goal` can still be reached in this many more steps. */
export function leastBefore(
  goal: number,
  steps: number,
  { share, least, step }: Growth,
): number {
  let needed = goal;
  for (let left = steps; left > 0 && needed > 0; left -= 1) {
    const before = Math.min(needed / (1 + share), needed - least);
    needed = Math.ceil(before / step - ROUNDING_ERROR) * step;
  }
  return needed;
}

export function stepsToReach(
  from: number,
  goal: number,
  growth: Growth,
): number {
  let steps = 0;
  for (
    let reached = from;
    reached < goal;
    reached = mostAfter(reached, growth)
  ) {
    steps += 1;
  }
  return steps;
}

export function inStepsOf(step: number, value: number): number {
  return Math.round(value / step) * step;
}
