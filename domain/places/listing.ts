import { sortBy } from '../lists';
import { formatCount } from '../units/format';
import type { Place, Position } from './place';
import { rankPlaces, type Seeker } from './ranking';

export type ListOrder = 'distance' | 'saves' | 'suggested';

export interface ListedPlace {
  place: Place;
  /** What puts it at its position in the list. */
  note?: string;
}

export function listPlaces(
  nearestFirst: Place[],
  order: ListOrder,
  origin: Position,
  seeker: Seeker,
): ListedPlace[] {
  switch (order) {
    case 'distance':
      return nearestFirst.map(place => ({ place }));
    case 'saves':
      return sortBy(nearestFirst, place => -place.saves).map(place => ({
        place,
        note: formatCount(place.saves, 'save'),
      }));
    case 'suggested':
      return rankPlaces(nearestFirst, origin, seeker).map(
        ({ place, reason }) => ({ place, note: reason }),
      );
  }
}
