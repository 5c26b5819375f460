import { screen } from '@testing-library/react-native';
import { FlatMap } from '../../dev/standIns/map/FlatMap';
import { aPlace, kmFrom, placesAround } from '../support/aPlace';
import { tap } from '../support/app';
import { anEmptyValley, putOnMap } from '../support/map';
import { aPhoneAt, moveMap, visitMap } from '../support/mapScreen';
import { searchFor } from '../support/search';

const BARS = 'Session: Village bars';

// 252 huts within 12 km, bars at 19 km, and lone huts in cells of their own further out.
let valley;
beforeAll(async () => {
  valley = await anEmptyValley();
  const hut = { kind: 'bivouac', difficulty: undefined, tags: ['stove'] };
  const loneHuts = [-68, -48, -28, 28, 48, 68].flatMap(north =>
    [-50, 50].map(east =>
      aPlace({ ...hut, ...kmFrom(valley, north, east), name: 'Lone hut' }),
    ),
  );
  await putOnMap(
    ...placesAround(valley, 252, 1, hut),
    ...loneHuts,
    aPlace({
      ...kmFrom(valley, 19),
      kind: 'session',
      name: 'Village bars',
      difficulty: 1,
      tags: ['hangboard'],
    }),
  );
});

let MapView;
beforeEach(async () => {
  MapView = jest.fn(FlatMap);
  await visitMap({ ...aPhoneAt(valley), MapView });
  await screen.findAllByText(/not rated/);
});

async function filterBy(choice) {
  await tap('Filters');
  await tap(choice);
  await tap('Show places');
}

it('finds the one easy place, 19 km away, behind hundreds of nearer ones', async () => {
  await filterBy('1 · Easy');

  expect(
    await screen.findByLabelText(/^Village bars\..* 19 km N /),
  ).toBeOnTheScreen();
});

it('filters pins as it does cards', async () => {
  await moveMap(valley, 9);

  await filterBy('1 · Easy');

  expect(await screen.findByLabelText(BARS)).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/Bivouac[: ]|\d places$/)).toEqual([]);
});

it('says to zoom in where a filtered view is too wide to read', async () => {
  await filterBy('1 · Easy');

  await moveMap(valley, 7);

  expect(await screen.findByText('Zoom in for every match')).toBeOnTheScreen();
});

it('opens a single hut that a wide view has only counted', async () => {
  await moveMap(valley, 7.5);

  await tap('Bivouac');

  expect(
    await screen.findByRole('heading', { name: 'Lone hut' }),
  ).toBeOnTheScreen();
});

it('offers only choices that fit when only Bivouacs is on', async () => {
  await tap('Spots');
  await tap('Sessions');

  await tap('Filters');

  expect(await screen.findByText('stove')).toBeOnTheScreen();
  expect(screen.getByText('Water')).toBeOnTheScreen();
  expect(screen.queryByText(/hangboard|grade/)).toBeNull();
});

describe('Show on the map, for a place that a filter excludes', () => {
  beforeEach(async () => {
    await filterBy('5 · Expert');
    await searchFor('village bars');
    await tap(/^Village bars/);
    await tap(/^Show on the map/);
  });

  it('shows the place', async () => {
    expect(await screen.findByLabelText(BARS)).toBeOnTheScreen();
  });

  it('moves the covered map without an animation', () => {
    expect(MapView.mock.lastCall[0]).toMatchObject({
      camera: { zoom: 13 },
      moveMs: 0,
    });
  });
});
