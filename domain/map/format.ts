import { distanceKm, formatWay, RIGHT_HERE_KM } from '../places/geometry';
import { PLACE_KIND_LABELS, type Position } from '../places/place';
import type { GradeScale } from '../units/grades';
import type { Units } from '../units/quantities';
import type { PlaceSummary } from './summary';

/** How a user reads figures. */
export interface Scales {
  units: Units;
  gradeScale: GradeScale;
}

/** Where distances start. Without a name, it is where the user stands. */
export interface Origin extends Position {
  name?: string;
}

export function nameOf(origin: Origin): string {
  return origin.name ?? 'you';
}

/** "3.2 km NW of you", or "23 km E of Chamonix" */
export function formatWayFrom(
  from: Origin,
  to: Position,
  units: Units,
): string {
  const way = formatWay(from, to, units);
  if (distanceKm(from, to) < RIGHT_HERE_KM) {
    return from.name ? `at ${from.name}` : way;
  }
  return `${way} of ${nameOf(from)}`;
}

/** "Spot · 3.2 km NW · difficulty 3" */
export function summarizePlace(place: PlaceSummary, way?: string): string {
  return [
    PLACE_KIND_LABELS[place.kind],
    way,
    place.difficulty ? `difficulty\u00a0${place.difficulty}` : 'not rated',
  ]
    .filter(Boolean)
    .join(' · ');
}
