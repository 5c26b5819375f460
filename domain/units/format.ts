import { toShown, unitOf, type Quantity, type Units } from './quantities';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** "2,400" */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** A stored value in the user's units: "2,140 m", or "7,021 ft". */
export function formatQuantity(
  stored: number,
  quantity: Quantity,
  units: Units,
): string {
  const unit = unitOf(quantity, units);
  return `${formatNumber(toShown(stored, unit))} ${unit.symbol}`;
}

/** "1 save", or "48 saves" */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "50 min", "2 h", or "2 h 05" */
export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  const whole = `${formatNumber(hours)} h`;
  return minutes === 0 ? whole : `${whole} ${String(minutes).padStart(2, '0')}`;
}

/** "3 h 30", "24 min 35 s", or "1 h 23 min 45 s" */
export function formatDuration(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  if (seconds === 0) {
    return formatMinutes(minutes);
  }
  const hours = minutes < 60 ? '' : `${Math.floor(minutes / 60)} h `;
  return `${hours}${minutes % 60} min ${seconds} s`;
}

/** "1:30" for 90 seconds. */
export function formatClock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "90%" for 0.9. */
export function formatPercent(share: number): string {
  return `${Math.round(share * 100)}%`;
}

/** A long line then breaks between figures, not between "840" and "m". */
export function unbroken(figure: string): string {
  return figure.replaceAll(' ', '\u00a0');
}
