/** `sets` of `amount`, which is reps or seconds. */
export interface Size {
  sets: number;
  amount: number;
}

/** How far one set may shrink or grow before the number of sets changes. */
const SMALLEST_SET_SHARE = 0.6;
const LARGEST_SET_SHARE = 1.35;

const MOST_WHOLE_SETS_SHARE = 1.25;
const SHORT_STRETCH_SEC = 15 * 60;

/** A walk or a run in whole minutes, or in half minutes while it is short. */
export function oneStretch(seconds: number): Size {
  const step = seconds < SHORT_STRETCH_SEC ? 30 : 60;
  return { sets: 1, amount: inSteps(seconds, step) };
}

/**
 * Splits a total into equal sets like the usual ones, none larger than `cap`.
 * It walks up one fixed series of sizes, so a larger total never gives less work.
 */
export function splitIntoSets(total: number, usual: Size, cap: number): Size {
  const step = stepFor(usual);
  const largest = Math.min(
    cap,
    inSteps(usual.amount * LARGEST_SET_SHARE, step),
  );
  const smallest = Math.min(
    largest,
    inSteps(usual.amount * SMALLEST_SET_SHARE, step),
  );

  function nextLarger(size: Size): Size {
    const longer = { sets: size.sets, amount: size.amount + step };
    const sets = size.sets + 1;
    const fillsMissingSet =
      sets <= usual.sets && totalOf(longer) >= sets * smallest;
    if (longer.amount <= largest && !fillsMissingSet) {
      return longer;
    }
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

/** For sets that keep their size, such as a route or a 10-second hang. */
export function inWholeSets(total: number, usual: Size, fewest: number): Size {
  const most = Math.floor(usual.sets * MOST_WHOLE_SETS_SHARE);
  const sets = Math.min(most, Math.round(total / usual.amount));
  return { sets: Math.max(fewest, sets), amount: usual.amount };
}

export function totalOf({ sets, amount }: Size): number {
  return sets * amount;
}

/** Longer sets move in rounder steps. */
function stepFor({ amount }: Size): number {
  return amount > 40 ? 5 : 1;
}

function inSteps(amount: number, step: number): number {
  return Math.max(step, Math.round(amount / step) * step);
}
