import { sortBy } from '../lists';
import type { Position } from '../places/place';
import { formatCount } from '../units/format';
import { rankPlaces, type Seeker } from './ranking';
import type { PlaceSummary } from './summary';

export type ListOrder = 'distance' | 'saves' | 'suggested';

export interface ListedPlace {
  place: PlaceSummary;
  /** What puts it at its position in the list. */
  note?: string;
  /** For a note that is made of them. */
  hidesFacts?: boolean;
}

export function listPlaces(
  nearestFirst: PlaceSummary[],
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
