const lastInLine = new Map<string, Promise<unknown>>();

/** Runs this process's work on one key a piece at a time, in the order asked. */
export async function inTurn<Result>(
  key: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const turn = (lastInLine.get(key) ?? Promise.resolve()).then(work, work);
  lastInLine.set(key, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(key) === turn) {
      lastInLine.delete(key);
    }
  }
}
