import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setTimeout as pause } from 'node:timers/promises';
import { billedReads } from '../../dev/bench/billedReads';
import { onboard } from '../../dev/seed/member';
import { FlatMap, FlatMarker } from '../../dev/standIns/map/FlatMap';
import { aPlace, kmFrom, placesAround } from '../support/aPlace';
import { answer, restartApp, tap } from '../support/app';
import { anEmptyValley, hideFromMap, putOnMap } from '../support/map';
import {
  aPhoneAt,
  moveMap,
  openMapAsMember,
  visitMap,
} from '../support/mapScreen';
import { aMember, publishAs } from '../support/places';

const PIN = 'Bivouac: Lake Ridge';
const BLOCKED_KEY = 'b'.repeat(20);
const pin = () => screen.findByLabelText(PIN);

let valley;
beforeEach(async () => {
  valley = await anEmptyValley();
  await putOnMap(
    aPlace({ ...kmFrom(valley, 4), kind: 'bivouac', name: 'Lake Ridge' }),
  );
});

describe('opening', () => {
  it('shows the places round the user', async () => {
    await visitMap(aPhoneAt(valley));

    expect(await pin()).toBeOnTheScreen();
  });

  it('widens to the nearest place if none is in view', async () => {
    await visitMap(aPhoneAt(kmFrom(valley, -25)));

    expect(await pin()).toBeOnTheScreen();
  });

  it.each(['denied', 'slow'])(
    'shows the last place viewed if location is %s',
    async whereabouts => {
      const phone = await visitMap(aPhoneAt(valley));
      await tap(PIN);
      await screen.findByText('Navigate');

      phone.setLocation(whereabouts);
      restartApp(phone);
      await tap('Explore the map');

      expect(await pin()).toBeOnTheScreen();
    },
  );

  it('shows a region that has places to a newcomer without a location', async () => {
    await visitMap(aPhoneAt('denied'));

    expect(await screen.findAllByTestId('marker')).not.toHaveLength(0);
  });

  it('moves to a position that comes late', async () => {
    const phone = await visitMap(aPhoneAt('slow'));
    await screen.findAllByTestId('marker');

    phone.setLocation(valley);

    expect(
      await screen.findByLabelText(/^Lake Ridge\..* 4 km N /),
    ).toBeOnTheScreen();
  });
});

it('offers Settings when the user asks for a location that is denied', async () => {
  const phone = await visitMap(aPhoneAt('denied'));

  await tap('Go to my location');
  await answer(phone, 'Open Settings');

  expect(phone.wereSystemSettingsOpened()).toBe(true);
});

it('offers a visitor no way to add a place', async () => {
  await visitMap(aPhoneAt(valley));
  await pin();

  expect(screen.queryByText('Add place')).toBeNull();
});

it('zooms in on a cluster until its pins part', async () => {
  await putOnMap(...placesAround(valley, 2, 0.1));
  await visitMap(aPhoneAt(valley));

  await tap('2 places');

  expect(await screen.findByLabelText('Spot: Place 1')).toBeOnTheScreen();
});

it.each(['Place 1', 'Place 2'])('opens %s of two at one point', async name => {
  await putOnMap(...placesAround(valley, 2, 0));
  await visitMap(aPhoneAt(valley));

  await tap('2 places');
  const [inSheet] = await screen.findAllByText(name);
  fireEvent.press(inSheet);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it('takes a layer’s pins off the map', async () => {
  await visitMap(aPhoneAt(valley));
  await pin();

  await tap('Bivouacs');

  expect(screen.queryByLabelText(PIN)).toBeNull();
});

it('drops the pin of a place that is hidden while the map stays open', async () => {
  const place = aPlace({ ...valley, name: 'Closed Crag' });
  await putOnMap(place);
  const phone = await visitMap(aPhoneAt(valley));
  const itsPin = await screen.findByLabelText('Spot: Closed Crag');
  await hideFromMap(place);

  phone.setClock(Date.now() + 4.5 * 60_000);

  await waitFor(() => expect(itsPin).not.toBeOnTheScreen());
});

it('reads at most 15 documents on coming back to Home after using the map', async () => {
  const phone = await openMapAsMember(aPhoneAt(valley));
  await pin();
  await tap('Home tab');
  phone.setClock(Date.now() + 6 * 60_000);

  const reads = await billedReads(() =>
    act(async () => {
      phone.comeToForeground();
      await pause(1500);
    }),
  );

  expect(reads).toBeLessThanOrEqual(15);
});

it('leaves a blocked author’s places off the pins and the cards', async () => {
  await putOnMap(aPlace({ ...valley, name: 'Spam', authorKey: BLOCKED_KEY }));

  await openMapAsMember(aPhoneAt(valley), account => {
    onboard(account);
    account.records.save('blocks', {
      id: BLOCKED_KEY,
      authorName: 'Test author',
      blockedAt: account.now(),
    });
  });
  await pin();

  expect(screen.queryAllByLabelText(/Spam/)).toEqual([]);
});

it('takes a lone pin off a wide view when its author is blocked', async () => {
  const spots = [-68, -48, -28, 28, 48, 68].flatMap(north =>
    [-50, 50].map(east => aPlace(kmFrom(valley, north, east))),
  );
  await putOnMap(...placesAround(valley, 204, 0.1), ...spots);
  await publishAs(await aMember(), {
    ...kmFrom(valley, 48, 5),
    kind: 'session',
  });
  const phone = await openMapAsMember(aPhoneAt(valley));
  await moveMap(valley, 7.5);
  await tap('Session');

  await tap('More actions');
  await tap('Block its author');
  await answer(phone, 'Block');
  await tap('Back');

  await screen.findAllByLabelText('Spot');
  expect(screen.queryByLabelText('Session')).toBeNull();
});

it('draws the map after all when a late style arrives', async () => {
  await visitMap(aPhoneAt(valley));
  fireEvent(await screen.findByTestId('map'), 'loadError');

  fireEvent(screen.getByTestId('map'), 'styleLoad');

  expect(screen.queryByText(/The map can’t be drawn/)).toBeNull();
});

it('still lists the places when the map’s style fails to load', async () => {
  await visitMap(aPhoneAt(valley));

  fireEvent(await screen.findByTestId('map'), 'loadError');

  expect(await screen.findByText(/The map can’t be drawn/)).toBeOnTheScreen();
  expect(await screen.findByText('Lake Ridge')).toBeOnTheScreen();
});

it('keeps the map when only a tile is missing', async () => {
  await visitMap(aPhoneAt(valley));
  await pin();

  fireEvent(screen.getByTestId('map'), 'styleLoad');
  fireEvent(screen.getByTestId('map'), 'loadError');

  expect(screen.getByLabelText(PIN)).toBeOnTheScreen();
});

it('renders only the pin that a move brings into view', async () => {
  const newcomer = aPlace({ ...kmFrom(valley, 12), name: 'North Col' });
  await putOnMap(newcomer);
  const MapView = jest.fn(FlatMap);
  const MapMarker = jest.fn(FlatMarker);
  await visitMap({ ...aPhoneAt(valley), MapView, MapMarker });
  await pin();
  jest.clearAllMocks();

  await moveMap(kmFrom(valley, 6), 11);
  await screen.findByLabelText('Spot: North Col');

  expect(MapMarker.mock.calls.map(([{ lat }]) => lat)).toEqual([newcomer.lat]);
  expect(MapView).not.toHaveBeenCalled();
});
