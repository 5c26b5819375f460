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
  expect(read(collection({ name: 'Hut' }))).toMatchObject({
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
  ['2450.5 m', 2450.5],
  ['2450,5', 2450.5],
  ['2 450', 2450],
  ['2450 meter', 2450],
  ['2450 m a.s.l.', 2450],
  ['2450 m ü. M.', 2450],
  ['8038 ft', 2449.982],
  ['8038ft.', 2449.982],
  ['', undefined],
  [null, undefined],
])('reads the ele %j as %j', (ele, elevationM) => {
  expect(read(collection({ ele }))).toMatchObject({
    elevationM,
    note: undefined,
  });
});

it.each(['elevation', 'Altitude'])('reads a height named %s', key => {
  expect(read(collection({ ele: null, [key]: 2450 })).elevationM).toBe(2450);
});

it.each(['2450;2460', '~2450', 'unknown', '2.140', -9999])(
  'keeps a place with the ele %j, and says that its height is unclear',
  ele => {
    expect(read(collection({ ele }))).toMatchObject({
      lat: 45,
      elevationM: undefined,
      note: expect.stringContaining(`${JSON.stringify(ele)}, is unclear`),
    });
  },
);

it.each([
  { tags: { name: 'Hut' } },
  { Name: null, name: 'Hut' },
  { name: ' ', NAME: 'Hut' },
])('finds the name in %j', properties => {
  expect(read(collection(properties)).name).toBe('Hut');
});

const OUTLINE = JSON.parse(
  '[[6,45], [6.1,45], [6.2,45], [6.2,45.2], [6,45.2], [6,45]]',
);

it.each([
  ['Polygon', [OUTLINE]],
  ['MultiPolygon', [[OUTLINE]]],
  ['MultiPoint', OUTLINE.slice(1)],
  ['LineString', OUTLINE],
])('puts a hut drawn as a %s at its centre', (type, coordinates) => {
  expect(read(collection({}, { type, coordinates }))).toMatchObject({
    lat: 45.1,
    lng: 6.1,
  });
});

it('finds the centre of a shape across the 180th meridian', () => {
  const coordinates = [
    [179.9, 0],
    [-179.7, 0],
  ];

  expect(read(collection({}, { type: 'MultiPoint', coordinates })).lng).toBe(
    -179.9,
  );
});

it.each([
  [{ type: 'cabane non gardée' }, { shelter: 'hut' }],
  [
    { tags: { shelter_type: 'lean_to', drinking_water: 'no' } },
    { shelter: 'openShelter', water: 'none' },
  ],
  [
    { rule: 'Dusk to dawn', water: 'all year' },
    { rule: 'duskToDawn', water: 'allYear' },
  ],
  [{ name: 'Refuge du Lac', type: 'peak', drinking_water: 'yes' }, {}],
])('takes from %j the facts %j', (properties, facts) => {
  expect(read(collection(properties)).facts).toEqual(facts);
});

function inSystem(name) {
  const crs = { type: 'name', properties: { name } };
  return JSON.stringify({ ...JSON.parse(collection({})), crs });
}

it('refuses a projected file, and names its crs', () => {
  expect(() => read(inSystem('urn:ogc:def:crs:EPSG::2056'))).toThrow(
    'EPSG::2056',
  );
});

it('takes a crs that means longitude and latitude', () => {
  expect(read(inSystem('urn:ogc:def:crs:OGC:1.3:CRS84')).lat).toBe(45);
});

it('refuses a projected file that does not say so', () => {
  const point = { type: 'Point', coordinates: [2_600_000, 1_200_000] };

  expect(() => read(collection({}, point))).toThrow('not degrees');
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
