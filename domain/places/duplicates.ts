import { plainName } from '../text/spellings';
import { distanceKm } from './geometry';
import type { Place, Position } from './place';

export const DUPLICATE_WITHIN_M = 50;

/** The same for places of one kind and name, whatever the case, accents or spacing. */
export function nameKey({ kind, name }: Pick<Place, 'kind' | 'name'>): string {
  return `${kind}:${plainName(name)}`;
}

/** Whether two places with the same name key are one place. */
export function areTooClose(one: Position, other: Position): boolean {
  return distanceKm(one, other) * 1000 <= DUPLICATE_WITHIN_M;
}
