import { billedReads } from '../../dev/bench/billedReads';
import { knownPlaces } from '../../domain/map/cells';
import { FRESH_MS } from '../../src/stores/map/cellCache';
import { aPlace, kmFrom, placesAround } from '../support/aPlace';
import {
  anEmptyValley,
  changeOnMap,
  deleteFromMap,
  hideFromMap,
  putOnMap,
} from '../support/map';
import { aMap } from '../support/mapStores';
import { expectCellsToHold, tracesOf } from '../support/storedCells';

const idsOf = places => places.map(place => place.id).sort();

let valley;
beforeEach(async () => {
  valley = await anEmptyValley();
});

describe('on the server', () => {
  let places;
  beforeEach(async () => {
    places = placesAround(valley, 204, 0.3);
    await putOnMap(...places);
  });

  it('a cell splits when it has filled', async () => {
    await expectCellsToHold(valley, places);
  });

  it('cells follow a place that changes its position, kind and name', async () => {
    const change = {
      ...kmFrom(valley, 45, 45),
      kind: 'bivouac',
      name: 'Moved',
    };

    await changeOnMap(places[0], change);

    await expectCellsToHold(valley, [
      { ...places[0], ...change },
      ...places.slice(1),
    ]);
  });

  it('deleted places leave no trace of their cells', async () => {
    await deleteFromMap(...places.slice(0, 100));
    await deleteFromMap(...places.slice(100));

    expect(await tracesOf(valley)).toEqual([]);
  });
});

describe('a phone', () => {
  let map;
  beforeEach(() => {
    map = aMap();
  });

  function lookLater(zoom = 11) {
    map.phone.setClock(map.phone.now() + FRESH_MS);
    return map.look(valley, zoom);
  }

  it('is sent no more of a place than pins, rows and filters need', async () => {
    await putOnMap(aPlace({ ...valley, facts: { walkInMin: 5 } }));

    const { places } = await map.look(valley);

    expect(Object.keys(places[0]).sort().join(' ')).toBe(
      'authorKey difficulty facts id kind lat lng name photoIds saves tags',
    );
  });

  it('reads nothing for a view that it has just read', async () => {
    await putOnMap(aPlace(valley));
    await map.look(valley);

    expect(await billedReads(() => map.look(valley))).toBe(0);
  });

  it('forgets, for offline use too, a place that was hidden since it looked', async () => {
    const place = aPlace(valley);
    await putOnMap(place);
    await map.look(valley);
    await hideFromMap(place);

    await lookLater();

    expect(idsOf(knownPlaces(map.cells.state.getState(), []))).not.toContain(
      place.id,
    );
  });

  it('finds places whose cell was joined with others since it read the counts', async () => {
    const crowd = placesAround(kmFrom(valley, -40), 200, 0.1);
    const place = aPlace(kmFrom(valley, 40));
    await putOnMap(...crowd, place);
    await map.look(crowd[0], 14);
    await deleteFromMap(crowd[0]);

    const { places } = await map.look(place, 14);

    expect(idsOf(places)).toEqual([place.id]);
  });
});
