import { aPlace } from '../../__tests__/support/aPlace';
import { applyFilters, NO_FILTERS } from './filters';

const PLACES = [
  aPlace({ id: 'camp', kind: 'bivouac', tags: ['Water', 'shelter'] }),
  aPlace({ id: 'wall', difficulty: 5, photoIds: ['photo'] }),
  aPlace({ id: 'spring', difficulty: undefined, tags: ['water'] }),
  aPlace({ id: 'desert', tags: ['no water'] }),
];

it.each([
  ['a layer', { kinds: ['bivouac'] }, ['camp']],
  ['difficulties', { difficulties: [4, 5] }, ['wall']],
  ['a whole tag, in any case', { tags: ['water'] }, ['camp', 'spring']],
  ['every chosen tag', { tags: ['water', 'shelter'] }, ['camp']],
  ['photos', { withPhotos: true }, ['wall']],
  ['saves', { savedOnly: true }, ['desert']],
])('filters by %s', (_name, change, ids) => {
  const kept = applyFilters(
    PLACES,
    { ...NO_FILTERS, ...change },
    new Set(['desert']),
  );

  expect(kept.map(place => place.id)).toEqual(ids);
});
