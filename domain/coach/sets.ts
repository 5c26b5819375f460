/** `sets` of `amount`, which is reps or seconds. */
export interface Size {
  sets: number;
  amount: number;
}

/** How far one set may shrink or grow before the number of sets changes. */
const SMALLEST_SET_SHARE = 0.6;
const LARGEST_SET_SHARE = 1.35;

interface Limits {
  /** Amounts are multiples of this. */
  step: number;
  /** No set is larger, whatever the total. */
  cap: number;
}

/**
 * Splits a total into equal sets that look like the usual ones. It walks up one
 * fixed series of sizes, so a larger total never gives less work.
 */
export function splitIntoSets(
  total: number,
  usual: Size,
  { step, cap }: Limits,
): Size {
  function inSteps(amount: number): number {
    return Math.max(step, Math.round(amount / step) * step);
  }
  if (usual.sets === 1) {
    return { sets: 1, amount: inSteps(total) };
  }
  const largest = Math.min(cap, inSteps(usual.amount * LARGEST_SET_SHARE));
  const smallest = Math.min(
    largest,
    inSteps(usual.amount * SMALLEST_SET_SHARE),
  );

  function nextLarger(size: Size): Size {
    if (size.sets >= usual.sets && size.amount + step <= largest) {
      return { sets: size.sets, amount: size.amount + step };
    }
    const sets = size.sets + 1;
    const justMore = (Math.floor(totalOf(size) / sets / step) + 1) * step;
    return { sets, amount: Math.max(smallest, justMore) };
  }

  let size = { sets: 1, amount: smallest };
  let larger = nextLarger(size);
  while (totalOf(larger) - total <= total - totalOf(size)) {
    size = larger;
    larger = nextLarger(size);
  }
  return size;
}

export function totalOf({ sets, amount }: Size): number {
  return sets * amount;
}
