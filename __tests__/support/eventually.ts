import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 45_000;

/** Repeats an expectation until it holds, for what a trigger does later. */
export async function eventually(expectation) {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    try {
      return await expectation();
    } catch {
      await pause(150);
    }
  }
  return expectation();
}
