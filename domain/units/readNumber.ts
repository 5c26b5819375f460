import { formatNumber } from './format';
import type { Measure } from './measure';
import { toStored, unitOf, type Unit, type Units } from './quantities';
import { durationReadings } from './readDuration';

export type Reading = { value: number } | { problem: string };

const NEGATIVE = /^[-−–]\d/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS = /^([1-9]\d{0,2})[\s.,'’](\d{3})$/;
const CLOCK = /^(\d+):([0-5]\d)$/;

/** Reads a number as people type it, and gives it in the stored, metric unit. */
export function readNumber(
  typed: string,
  measure: Measure,
  units: Units,
): Reading {
  const unit = unitOf(measure.quantity, units);
  const [meant, alsoPossible] = possibleMeanings(typed, unit).filter(shown => {
    const stored = toStored(shown, unit);
    return stored >= measure.min && stored <= measure.max;
  });

  if (meant === undefined) {
    return { problem: askForRange(measure, units) };
  }
  if (alsoPossible !== undefined) {
    return {
      problem: `This could be ${meant} or ${alsoPossible} ${unit.symbol}. Type the one you mean.`,
    };
  }
  return { value: toStored(meant, unit) };
}

export function askForRange(measure: Measure, units: Units): string {
  const unit = unitOf(measure.quantity, units);
  // Rounded inwards, so that both ends of the range are accepted.
  const steps = 10 ** unit.decimals;
  const min = Math.ceil((measure.min / unit.size) * steps) / steps;
  const max = Math.floor((measure.max / unit.size) * steps) / steps;

  if (measure.quantity === 'year') {
    return `Enter a year from ${min} to ${max}.`;
  }
  const kind = unit.decimals === 0 ? 'a whole number' : 'a number';
  const most = `${formatNumber(max)} ${unit.symbol}`.trimEnd();
  return `Enter ${kind} from ${formatNumber(min)} to ${most}.`;
}

function possibleMeanings(typed: string, unit: Unit): number[] {
  const text = typed
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(new RegExp(`${unit.symbol}$`), '')
    .trimEnd();

  if (NEGATIVE.test(text)) {
    return possibleMeanings(text.slice(1), unit).map(size => 0 - size);
  }

  const [seconds] = unit.symbol === 'min' ? durationReadings(typed) : [];
  if (seconds !== undefined) {
    return [Math.round(seconds / 60)];
  }
  const clock = CLOCK.exec(text);
  if (clock && unit.readsClock) {
    return [Number(clock[1]) * 60 + Number(clock[2] ?? 0)];
  }

  const grouped = THOUSANDS.test(text) ? [Number(text.replace(/\D/, ''))] : [];
  const decimal = DECIMAL.test(text) ? [Number(text.replace(',', '.'))] : [];
  if (unit.decimals > 0) {
    return [...decimal, ...grouped];
  }
  return grouped.length > 0 ? grouped : decimal.filter(Number.isInteger);
}
