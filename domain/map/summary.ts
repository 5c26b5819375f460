import type { Place } from '../places/place';

/** All that a pin, a row, a filter and the ranking need. A whole place is one too. */
export type PlaceSummary = Pick<
  Place,
  | 'id'
  | 'kind'
  | 'name'
  | 'lat'
  | 'lng'
  | 'difficulty'
  | 'tags'
  | 'facts'
  | 'saves'
  | 'photoIds'
  | 'authorKey'
>;

export function summaryOf(place: PlaceSummary): PlaceSummary {
  return {
    id: place.id,
    kind: place.kind,
    name: place.name,
    lat: place.lat,
    lng: place.lng,
    difficulty: place.difficulty,
    tags: place.tags,
    facts: place.facts,
    saves: place.saves,
    photoIds: place.photoIds.slice(0, 1),
    authorKey: place.authorKey,
  };
}

/** Where several have one id, the last is kept. */
export function eachOnce(places: readonly PlaceSummary[]): PlaceSummary[] {
  return [...new Map(places.map(place => [place.id, place])).values()];
}
