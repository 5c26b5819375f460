import { seedMember } from '../../dev/seed/member';
import { viewportOf } from '../../dev/standIns/map/viewport';
import { downloadArea } from '../../src/stores/map/downloadArea';
import { MOST_RECENT_PLACES } from '../../src/stores/map/placeCache';
import { dropGonePlaces } from '../../src/stores/map/recheck';
import { savePlace } from '../../src/stores/map/saves';
import { aPlace, placesAround, VALLEY } from '../support/aPlace';
import { eventually } from '../support/eventually';
import { anEmptyValley, hideFromMap, putOnMap } from '../support/map';
import { aMap } from '../support/mapStores';
import { membersPhone } from '../support/phones';

function browseFarAndWide(map) {
  map.phone.setClock(Date.now() + 1000);
  map.cache.put(placesAround(VALLEY, MOST_RECENT_PLACES, 0.1));
}

function download(map, centre) {
  const { bounds } = viewportOf({ centre, zoom: 11 });
  return downloadArea(map, map.phone, map.server, bounds);
}

it('lets the place that was seen longest ago make room', () => {
  const map = aMap();
  const place = aPlace();
  map.cache.put([place]);

  browseFarAndWide(map);

  expect(map.cached()).toHaveLength(MOST_RECENT_PLACES);
  expect(map.cached()).not.toContain(place);
});

it('never lets a saved place make room', async () => {
  const runtime = await membersPhone(await seedMember());
  const map = aMap(runtime);
  const place = aPlace();
  map.cache.put([place]);
  savePlace(runtime.account, place.id);

  browseFarAndWide(map);

  expect(map.cached()).toContain(place);
});

it('does not show the next user what a member looked at', async () => {
  const runtime = await membersPhone(await seedMember());
  aMap(runtime).cache.put([aPlace()]);

  await runtime.membership.signOut();

  expect(aMap(runtime).cached()).toEqual([]);
});

it('drops only the places that are hidden or deleted', async () => {
  const map = aMap();
  const [kept, hidden, deleted] = placesAround(await anEmptyValley(), 3, 1);
  await putOnMap(kept, hidden);
  map.cache.put([kept, hidden, deleted]);
  await hideFromMap(hidden);

  await dropGonePlaces(map.server, map.cache);

  expect(map.cached().map(({ id }) => id)).toEqual([kept.id]);
});

describe('a downloaded area', () => {
  it('keeps its places whatever is browsed later', async () => {
    const map = aMap();
    const place = aPlace(await anEmptyValley());
    await putOnMap(place);
    await download(map, place);

    browseFarAndWide(map);

    expect(map.cached()).toContainEqual(place);
  });

  it('is not listed if its map fails to download', async () => {
    const map = aMap();
    map.phone.offlinePacks.download = () =>
      Promise.reject(new Error('No room'));

    await expect(download(map, await anEmptyValley())).rejects.toThrow(
      'The map couldn’t be downloaded.',
    );
    expect(map.areas.state.getState().areas).toEqual([]);
  });

  it('stops downloading when it is removed', async () => {
    const map = aMap();
    map.phone.offlinePacks.download = () => new Promise(() => {});
    const downloading = download(map, await anEmptyValley());
    const id = await eventually(() => map.areas.state.getState().areas[0].id);

    await map.areas.remove(id);

    expect(await downloading).toBe(false);
  });

  it('is refused, with the limit, if it has too many places', async () => {
    const valley = await anEmptyValley();
    await putOnMap(...placesAround(valley, 251, 0.01));
    await putOnMap(...placesAround(valley, 250, 0.01));

    await expect(download(aMap(), valley)).rejects.toThrow(
      'more than 500 places',
    );
  });
});
