export const INTENSITY_PERCENTS = [70, 80, 90, 100, 110, 120, 130];
export const INTENSITY_STEP = 0.1;

/** The nearest allowed factor. It counts in tenths: 1 + 0.1 + 0.1 + 0.1 is more than 1.3. */
export function allowedIntensity(wanted: number): number {
  const percent = Math.round(wanted * 10) * 10;
  const lowest = Math.min(...INTENSITY_PERCENTS);
  const highest = Math.max(...INTENSITY_PERCENTS);
  return Math.min(highest, Math.max(lowest, percent)) / 100;
}
