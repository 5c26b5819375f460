import { billedReads } from '../../dev/bench/billedReads';
import { totalOf } from '../../domain/places/mapCells';
import { FRESH_MS } from '../../src/stores/map/placeCache';
import { aPlace, kmFrom, placesAround } from '../support/aPlace';
import { anEmptyValley, hideFromMap, putOnMap } from '../support/map';
import { aMap } from '../support/mapStores';

let valley;
let map;
beforeEach(async () => {
  valley = await anEmptyValley();
  map = aMap();
});

it('fetches every place of a close view', async () => {
  await putOnMap(...placesAround(valley, 96, 0.9));

  await map.look(valley, 11);

  expect(map.cached()).toHaveLength(96);
});

it('reads nothing for a view that it has just read', async () => {
  await putOnMap(...placesAround(valley, 12, 0.5));
  await map.look(valley, 11);

  expect(await billedReads(() => map.look(valley, 11))).toBe(0);
});

it('gives counts for a view with too many places', async () => {
  await putOnMap(...placesAround(valley, 144, 0.3));

  const { counts } = await map.look(valley, 11);

  expect(totalOf(counts)).toBe(144);
  expect(map.cached()).toEqual([]);
});

it('fetches the places of a crowded boulder field from close by', async () => {
  const boulder = aPlace(kmFrom(valley, 0.3, 0.5));
  await putOnMap(boulder, ...placesAround(boulder, 144, 0.04));

  const survey = await map.look(boulder, 18);

  expect(survey.isComplete).toBe(true);
  expect(map.cached()).toContainEqual(boulder);
});

it('holds ±179.5° and not 0° in a view from 179° to −179°', async () => {
  const { lat } = valley;
  const [east, west, zero] = [179.5, -179.5, 0].map(lng =>
    aPlace({ lat: -lat, lng }),
  );
  await putOnMap(east, west, zero);

  await map.explorer.survey(
    { south: -lat - 1, west: 179, north: -lat + 1, east: -179 },
    100,
  );

  expect(map.cached()).toEqual(expect.arrayContaining([east, west]));
  expect(map.cached()).not.toContainEqual(zero);
});

it('drops a place that was hidden since its view was read', async () => {
  const place = aPlace(valley);
  await putOnMap(place);
  await map.look(valley, 11);
  await hideFromMap(place);

  map.phone.setClock(Date.now() + FRESH_MS);
  await map.look(valley, 11);

  expect(map.cached()).toEqual([]);
});

it('follows a place that was moved out of the view', async () => {
  const place = aPlace(valley);
  const moved = aPlace({ ...kmFrom(valley, 30), id: place.id });
  await putOnMap(place);
  await map.look(valley, 11);
  await hideFromMap(place);
  await putOnMap(moved);

  map.phone.setClock(Date.now() + FRESH_MS);
  await map.look(valley, 11);

  expect(map.cached()).toEqual([moved]);
});

it('bounds discovery where 300 places share one point', async () => {
  await putOnMap(...placesAround(valley, 300, 0));

  const reads = await billedReads(() => map.explorer.loadNearest(valley, 40));

  expect(reads).toBeLessThan(120);
});

it('does not let a far crowd push a near place out of discovery', async () => {
  const near = aPlace(kmFrom(valley, 5));
  await putOnMap(near, ...placesAround(kmFrom(valley, -30), 100, 0));

  await map.explorer.loadNearest(valley, 40);

  expect(map.cached()).toContainEqual(near);
});
