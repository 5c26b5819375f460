import { authorKeyOf } from '../../domain/places/authorKey';

export const VALLEY = { lat: 44.95, lng: 6.35 };

export function kmFrom({ lat, lng }, north, east = 0) {
  const kmPerDegree = 111.195;
  return {
    lat: lat + north / kmPerDegree,
    lng: lng + east / kmPerDegree / Math.cos((lat * Math.PI) / 180),
  };
}

/** A visible place as the server stores it. */
export function aPlace(fields = {}) {
  const place = {
    id: crypto.randomUUID(),
    authorId: 'test-author',
    authorName: 'Test author',
    kind: 'spot',
    name: 'Test place',
    description: '',
    difficulty: 2,
    tags: [],
    photoIds: [],
    saves: 0,
    revision: 0,
    reportCount: 0,
    state: 'visible',
    createdAt: 0,
    updatedAt: 0,
    ...VALLEY,
    ...fields,
  };
  return {
    authorKey: place.authorId && authorKeyOf(place.authorId),
    ...place,
  };
}

/** Places in rows of twelve round a point, `gapKm` apart. */
export function placesAround(centre, count, gapKm, fields = {}) {
  return Array.from({ length: count }, (_, index) =>
    aPlace({
      name: `Place ${index + 1}`,
      ...kmFrom(
        centre,
        (Math.floor(index / 12) - Math.floor(count / 24)) * gapKm,
        ((index % 12) - 5.5) * gapKm,
      ),
      ...fields,
    }),
  );
}
