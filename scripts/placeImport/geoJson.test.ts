import { readPoints } from './geoJson';

function collection(
  properties,
  geometry = { type: 'Point', coordinates: [6.3, 45] },
) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: [{ type: 'Feature', geometry, properties }],
  });
}

function read(text, encoding = 'utf8') {
  return readPoints(Buffer.from(text, encoding))[0];
}

it('reads the longitude first', () => {
  expect(read(collection({ name: 'Hut' }))).toEqual({
    name: 'Hut',
    lat: 45,
    lng: 6.3,
  });
});

it('reads a file that starts with a byte order mark', () => {
  expect(read(`\ufeff${collection({ name: 'Hütte' })}`).name).toBe('Hütte');
});

it('finds properties in any case', () => {
  expect(read(collection({ NAME: 'Hut', Ele: 900 }))).toMatchObject({
    name: 'Hut',
    elevationM: 900,
  });
});

it.each([
  [2140, 2140],
  [5.125, 5.125],
  [0, 0],
  ['2140.5', 2140.5],
  ['2,140 m', 2140],
  ['-20', -20],
  ['', undefined],
  [null, undefined],
])('reads the ele %j as %j', (ele, elevationM) => {
  expect(read(collection({ ele }))).toEqual({
    name: '',
    lat: 45,
    lng: 6.3,
    elevationM,
  });
});

it.each(['2.140', '7000 ft', 'high'])('does not guess at the ele %j', ele => {
  expect(read(collection({ ele })).problem).toContain(`"${ele}", is unclear`);
});

it.each([
  [2140, 2140],
  [0, undefined],
])('reads a third coordinate of %j as the height %j', (height, elevationM) => {
  const point = { type: 'Point', coordinates: [6.3, 45, height] };

  expect(read(collection({}, point)).elevationM).toBe(elevationM);
});

it.each([
  [null, 'not a point'],
  [{ type: 'LineString', coordinates: [] }, 'not a point'],
  [{ type: 'Point', coordinates: [null, 45] }, 'not two numbers'],
  [{ type: 'Point' }, 'not two numbers'],
])('says what is wrong with the geometry %j', (geometry, words) => {
  expect(read(collection({}, geometry)).problem).toContain(words);
});

it('refuses a file in another encoding, whose names would be garbled', () => {
  expect(() => read(collection({ name: 'Hütte' }), 'latin1')).toThrow('UTF-8');
});

it('refuses JSON that is not GeoJSON', () => {
  expect(() => read('[]')).toThrow('not a GeoJSON FeatureCollection');
});
