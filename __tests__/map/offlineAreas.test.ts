import { coreStandIns } from '../../dev/standIns/core';
import { PackLimitError } from '../../src/services/map';
import { aPlace, placesAround } from '../support/aPlace';
import { eventually } from '../support/eventually';
import { anEmptyValley, putOnMap } from '../support/map';
import { aMap } from '../support/mapStores';
import { visitorsPhone } from '../support/phones';

const never = () => new Promise(() => {});

let map, valley;
beforeEach(async () => {
  map = aMap();
  valley = await anEmptyValley();
});

it.each([
  ['the same view', 11],
  ['a view inside it', 12],
  ['a view round it', 10],
])(
  'is still one area and one pack after a download of %s',
  async (_name, zoom) => {
    await map.download(valley, 11);

    await map.download(valley, zoom);

    expect([...map.phone.packs.keys()]).toEqual(
      map.listedAreas().map(({ id }) => id),
    );
    expect(map.listedAreas()).toHaveLength(1);
  },
);

it('gains the places that were shared since, when it is updated', async () => {
  await map.download(valley);
  const place = aPlace(valley);
  await putOnMap(place);
  map.phone.comeToForeground();

  await map.download(valley);

  expect(map.listedAreas()).toMatchObject([{ placeIds: [place.id] }]);
});

it('is not listed if its map fails to download', async () => {
  map.phone.offlinePacks.download = () => Promise.reject(new Error('No room'));

  await expect(map.download(valley)).rejects.toThrow(
    'The map couldn’t be downloaded.',
  );
  expect(map.listedAreas()).toEqual([]);
});

it('says to remove an area when Mapbox’s limit is reached', async () => {
  map.phone.offlinePacks.download = () => Promise.reject(new PackLimitError());

  await expect(map.download(valley)).rejects.toThrow('Remove an area');
});

it('stops downloading when it is removed', async () => {
  map.phone.offlinePacks.download = never;
  const downloading = map.download(valley);
  const id = await eventually(() => map.listedAreas()[0].id);

  await map.areas.remove(id);

  expect(await downloading).toBe(false);
});

it('finishes by itself after the app was closed halfway', async () => {
  const phone = coreStandIns();
  const stalling = { ...phone.offlinePacks, download: jest.fn(never) };
  const first = visitorsPhone({ ...phone, offlinePacks: stalling });
  aMap(first).download(valley);
  await eventually(() => expect(stalling.download).toHaveBeenCalled());
  first.stop();

  const reopened = aMap(visitorsPhone(phone));

  await eventually(() =>
    expect(reopened.listedAreas()).toMatchObject([{ sizeBytes: 24_000_000 }]),
  );
});

it('is refused, with the limit, if it has too many places', async () => {
  await putOnMap(...placesAround(valley, 501, 0.01));

  await expect(map.download(valley)).rejects.toThrow('more than 500 places');
});
