import { aPlace } from '../../__tests__/support/aPlace';
import { asSharedText, asWaypointFile, placeIdIn } from './sharing';

const lakeRidge = aPlace({
  id: 'lake-1',
  kind: 'bivouac',
  name: 'Lake Ridge',
  elevationM: 2140,
  facts: { rule: 'duskToDawn', water: 'inSeason' },
});
const textOf = place => asSharedText(place, 'metric', 'french');
const fileOf = change =>
  asWaypointFile({ ...lakeRidge, ...change }, 'metric', 'french');

it('shares the name, the facts and the coordinates', () => {
  expect(textOf(lakeRidge).split('\n')).toEqual([
    'Lake Ridge · Bivouac · 2,140 m',
    'Its author says: Dusk to dawn only · Water in season',
    '44.95000, 6.35000',
    'Shared from Ridgeward, place lake-1',
  ]);
});

it('finds the place again in a message that lost its line breaks', () => {
  const pasted = `Look! ${textOf(lakeRidge).replaceAll('\n', ' ')}. Saturday?`;

  expect(placeIdIn(pasted)).toBe('lake-1');
});

describe('a GPX waypoint', () => {
  it('has the position, the height and the name', () => {
    expect(fileOf().content).toMatch(
      /<wpt lat="44.95000" lon="6.35000">\s+<ele>2140<\/ele>\s+<name>Lake Ridge<\/name>/,
    );
  });

  it('has no height that is only an estimate', () => {
    expect(fileOf({ isElevationEstimate: true }).content).not.toContain(
      '<ele>',
    );
  });

  it('keeps an author’s text as text', () => {
    expect(fileOf({ description: '</desc> R&R\u0007 ⛺🏔' }).content).toContain(
      '<desc>&lt;/desc&gt; R&amp;R ⛺🏔</desc>',
    );
  });

  it('has a file name that is no path', () => {
    expect(fileOf({ name: '../Lac d’Été' }).name).toBe('Lac-d-Été.gpx');
  });
});
