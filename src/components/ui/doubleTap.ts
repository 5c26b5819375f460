export const DOUBLE_TAP_MS = 400;
export const DOUBLE_TAP_REACH = 24;

interface Touch {
  timestamp: number;
  pageX: number;
  pageY: number;
}

/** One for the whole app, because a second tap lands on whatever the first one opened. */
let last: (Touch & { stepperId?: string }) | undefined;

/** Notes a touch. Quick touches of one stepper are not a double tap. */
export function isSecondOfDoubleTap(
  { timestamp, pageX, pageY }: Touch,
  stepperId: string | undefined,
): boolean {
  const isRepeat =
    last !== undefined &&
    Math.abs(timestamp - last.timestamp) < DOUBLE_TAP_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP_REACH &&
    (stepperId === undefined || stepperId !== last.stepperId);
  if (!isRepeat) {
    last = { timestamp, pageX, pageY, stepperId };
  }
  return isRepeat;
}
