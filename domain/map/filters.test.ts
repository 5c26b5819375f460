import { aPlace } from '../../__tests__/support/aPlace';
import { NO_FILTERS, passesFilters, tagsToOffer, withLayers } from './filters';

const bivouac = (id, facts, tags = []) =>
  aPlace({ id, kind: 'bivouac', facts, tags });
const PLACES = [
  bivouac('hut', { rule: 'allowed', water: 'none', shelter: 'hut' }, ['water']),
  bivouac('tarn', { rule: 'duskToDawn', water: 'inSeason' }),
  bivouac('park', { rule: 'permit', walkInMin: 61, walkInAscentM: 200 }),
  bivouac('older', undefined, ['Water', 'larch']),
  aPlace({
    id: 'wall',
    difficulty: 5,
    photoIds: ['photo'],
    facts: { walkInMin: 0 },
  }),
  aPlace({ id: 'crag', facts: { easiestGrade: '5c', hardestGrade: '6b' } }),
  aPlace({ id: 'block', facts: { easiestGrade: '5', hardestGrade: '7A' } }),
  aPlace({ id: 'desert', difficulty: undefined, tags: ['no water'] }),
];

it.each([
  ['a layer', { kinds: ['bivouac'] }, ['hut', 'tarn', 'park', 'older']],
  ['difficulties', { difficulties: [4, 5] }, ['wall']],
  ['a whole tag, in any case', { tags: ['water'] }, ['hut', 'older']],
  ['every chosen tag', { tags: ['water', 'larch'] }, ['older']],
  ['photos', { withPhotos: true }, ['wall']],
  ['a night that needs no permit', { isAllowed: true }, ['hut', 'tarn']],
  ['water, as a fact or else as a tag', { hasWater: true }, ['tarn', 'older']],
  ['shelter', { shelters: ['hut', 'openShelter'] }, ['hut']],
  ['a known walk-in', { mostWalkInMin: 60 }, ['wall']],
  ['a known ascent', { mostAscentM: 300 }, ['park']],
  ['a route’s grade', { grade: '6b' }, ['crag']],
  ['a boulder’s grade', { grade: '6B' }, ['block']],
  ['a grade that no crag has', { grade: '6b+' }, []],
])('filters by %s', (_name, change, ids) => {
  const kept = PLACES.filter(place =>
    passesFilters(place, { ...NO_FILTERS, ...change }),
  );

  expect(kept.map(place => place.id)).toEqual(ids);
});

it('drops the filters for a night when Bivouacs goes off', () => {
  const filters = { ...NO_FILTERS, hasWater: true, withPhotos: true };

  expect(withLayers(filters, ['spot'])).toMatchObject({
    hasWater: false,
    withPhotos: true,
  });
});

it('does not offer a bivouac’s water a second time, as a tag', () => {
  expect(
    tagsToOffer([bivouac('older', undefined, ['water', 'larch'])]),
  ).toEqual(['larch']);
});

it.each(['water nearby', 'Drinking water'])(
  'takes a bivouac tagged %j to have water',
  tag => {
    const place = bivouac('older', undefined, [tag]);

    expect(passesFilters(place, { ...NO_FILTERS, hasWater: true })).toBe(true);
  },
);
