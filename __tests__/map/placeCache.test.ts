import { billedReads } from '../../dev/bench/billedReads';
import { seedMember } from '../../dev/seed/member';
import { MOST_RECENT_PLACES } from '../../src/stores/map/placeCache';
import { renewPlaces } from '../../src/stores/map/recheck';
import { savePlace } from '../../src/stores/map/saves';
import { aPlace, kmFrom, placesAround, VALLEY } from '../support/aPlace';
import { eventually } from '../support/eventually';
import {
  anEmptyValley,
  changeOnMap,
  hideFromMap,
  putOnMap,
} from '../support/map';
import { aMap } from '../support/mapStores';
import { membersPhone, visitorsPhone } from '../support/phones';

const idsOf = places => places.map(place => place.id);

function browseFarAndWide(map) {
  map.phone.setClock(Date.now() + 1000);
  map.cache.put(placesAround(VALLEY, MOST_RECENT_PLACES, 0.1));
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

  await renewPlaces(map.server, map.cache, idsOf([kept, hidden, deleted]));

  expect(map.cached().map(({ id }) => id)).toEqual([kept.id]);
});

it('never lets a downloaded area’s place make room', async () => {
  const map = aMap();
  const place = aPlace(await anEmptyValley());
  await putOnMap(place);
  await map.download(place);

  browseFarAndWide(map);

  expect(idsOf(map.cached())).toContain(place.id);
});

it('learns for one read that none of 30 places has changed', async () => {
  const map = aMap();
  const places = placesAround(await anEmptyValley(), 30, 1);
  await putOnMap(...places);
  await changeOnMap(places[0], { name: 'Renamed' });
  const renew = () => renewPlaces(map.server, map.cache, idsOf(places));
  await renew();

  expect(await billedReads(renew)).toBe(1);
});

describe('a saved place that its author moves and adds a warning to', () => {
  let runtime, change;
  beforeEach(async () => {
    const place = aPlace(await anEmptyValley());
    await putOnMap(place);
    runtime = await membersPhone(await seedMember());
    savePlace(runtime.account, place.id);
    await eventually(() => expect(aMap(runtime).cached()).toHaveLength(1));
    change = { ...kmFrom(place, 2), description: 'Avalanche risk.' };
    await changeOnMap(place, change);
  });

  it('is renewed after a restart', async () => {
    runtime.stop();

    const map = aMap(visitorsPhone(runtime.phone));

    await eventually(() => expect(map.cached()).toMatchObject([change]));
  });

  it('is renewed on coming back to the app', async () => {
    runtime.phone.comeToForeground();

    await eventually(() =>
      expect(aMap(runtime).cached()).toMatchObject([change]),
    );
  });
});
