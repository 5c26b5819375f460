/** The item with the largest value, such as the newest by its time. */
export function maxBy<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
): Item | undefined {
  let best: Item | undefined;
  for (const item of items) {
    if (best === undefined || valueOf(item) > valueOf(best)) {
      best = item;
    }
  }
  return best;
}

export function sumBy<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}

/** A sorted copy, smallest value first. Ties keep their order. */
export function sortBy<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
): Item[] {
  return [...items].sort((one, other) => valueOf(one) - valueOf(other));
}

/** The list with the item added, or removed if it was there. */
export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

export function inChunks<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
