const lastInLine = new Map<string, Promise<void>>();

/**
 * Runs this instance's work on one key a piece at a time. Dozens of transactions
 * on one document would otherwise abort each other until most gave up.
 */
export async function inTurn(
  key: string,
  work: () => Promise<void>,
): Promise<void> {
  const turn = (lastInLine.get(key) ?? Promise.resolve()).then(work, work);
  lastInLine.set(key, turn);
  try {
    await turn;
  } finally {
    if (lastInLine.get(key) === turn) {
      lastInLine.delete(key);
    }
  }
}
