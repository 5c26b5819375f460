import { daysBetween, DAYS_IN_WEEK, type Day } from '../../calendar/days';
import { formatCount, formatNumber, formatQuantity } from '../../units/format';
import { formatGrade, kindOfGrade, type GradeScale } from '../../units/grades';
import { toShown, unitOf, type Units } from '../../units/quantities';
import type { Objective } from './objective';

/** "16 km, 1,400 m of ascent, 8 kg, 2 days in a row", or "Routes, from 7a to 7b" */
export function describeObjective(
  objective: Objective,
  units: Units,
  scale: GradeScale,
): string {
  if (objective.kind === 'climb') {
    const { grade, targetGrade } = objective;
    const kind = kindOfGrade(grade) === 'route' ? 'Routes' : 'Boulders';
    return targetGrade
      ? `${kind}, from ${formatGrade(grade, scale)} to ${formatGrade(targetGrade, scale)}`
      : `${kind} at ${formatGrade(grade, scale)}`;
  }
  const { distanceKm, ascentM, packKg, days } = objective;
  return [
    formatQuantity(distanceKm, 'distanceKm', units),
    ascentM > 0 && `${formatAscent(ascentM, units)} of ascent`,
    packKg > 0 && formatPack(packKg, units),
    days > 1 && `${days} days in a row`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function formatAscent(ascentM: number, units: Units): string {
  return formatQuantity(ascentM, 'elevationM', units);
}

/** Nobody packs to the tenth of a pound. */
export function formatPack(packKg: number, units: Units): string {
  const unit = unitOf('weightKg', units);
  return `${formatNumber(Math.round(toShown(packKg, unit)))} ${unit.symbol}`;
}

/** "Tomorrow", "In 5 days", or "In 7 weeks" */
export function describeCountdown(today: Day, targetDate: Day): string {
  const days = daysBetween(today, targetDate);
  if (days >= 2 * DAYS_IN_WEEK) {
    return `In ${formatCount(Math.round(days / DAYS_IN_WEEK), 'week')}`;
  }
  return ['Today', 'Tomorrow'][days] ?? `In ${days} days`;
}
