import type { Units } from '../units/quantities';
import { formatWay } from './geometry';
import { PLACE_KIND_LABELS, type Place, type Position } from './place';

/** "Spot · 3.2 km NW · difficulty 3" */
export function summarizePlace(
  place: Place,
  from: Position | undefined,
  units: Units,
): string {
  return [
    PLACE_KIND_LABELS[place.kind],
    from && formatWay(from, place, units),
    place.difficulty ? `difficulty\u00a0${place.difficulty}` : 'not rated',
  ]
    .filter(Boolean)
    .join(' · ');
}
