import { act, screen, waitFor } from '@testing-library/react-native';
import {
  answer,
  aPhone,
  openApp,
  openAppAs,
  restartApp,
  tap,
  type,
} from '../support/app';
import { aSession } from '../support/logbook';
import { aMember, publishAs, uniqueName } from '../support/places';
import { openMenuOf, openPlaceForm } from '../support/placeScreens';
import { relayTo } from '../support/relay';
import { inGroup, searchFor, typeSearch } from '../support/search';

function aPlaceBy(member) {
  return publishAs(member, { name: uniqueName() });
}

it('moves the map to a location that a visitor picks', async () => {
  const ushuaia = { lat: -54.81, lng: -68.31 };
  const phone = aPhone();
  phone.MapView = jest.fn(phone.MapView);
  openApp(phone);
  await tap('Explore the map');
  await searchFor('ushuaia');

  await tap(/^Ushuaia/);

  await waitFor(() =>
    expect(phone.MapView.mock.lastCall[0].camera.centre).toEqual({
      lat: expect.closeTo(ushuaia.lat, 1),
      lng: expect.closeTo(ushuaia.lng, 1),
    }),
  );
});

it.each([
  ['a summit', 'mont blanc', /^Peak · 4,806/, 'Mont Blanc'],
  [
    'pasted coordinates',
    '-33.9 151.2',
    /Show on the map/,
    '33.9000° S, 151.2000° E',
  ],
])('names %s on the map', async (_, text, row, name) => {
  await openAppAs(await aMember());
  await searchFor(text);

  await tap(row);

  expect(
    await screen.findByLabelText(`Search, showing ${name}`),
  ).toBeOnTheScreen();
});

it.each([
  ['a summit', 'matterhorn', 'Matterhorn', '45.9764° N, 7.6586° E'],
  ['coordinates', '-33.9 151.2', 'Put the pin here', '33.9000° S, 151.2000° E'],
])('puts a new place’s pin at %s', async (_, text, row, position) => {
  await openPlaceForm(await aMember());
  await type('Peak, town or coordinates', text);

  await tap(row);

  expect(await screen.findByLabelText('Pin')).toBeOnTheScreen();
  expect(screen.getByText(position)).toBeOnTheScreen();
});

it('lists the member’s sessions under Sessions', async () => {
  const member = await aMember();
  const session = aSession({ notes: 'Saw a marmot' });
  member.account.records.save('sessions', session);
  await member.account.sync.run();
  await openAppAs(member);

  await searchFor('marmot');

  expect((await inGroup('Sessions')).getByText('Hike')).toBeOnTheScreen();
});

it('takes an answer away as soon as the words change', async () => {
  await openAppAs(await aMember());
  await searchFor('zermatt');
  await screen.findByText('Zermatt');

  await typeSearch('ushuaia');

  expect(screen.queryByText('Zermatt')).toBeNull();
});

it('does not wait for the answer to earlier words', async () => {
  const relay = await relayTo('functions');
  await openAppAs(await aMember(), aPhone({ ports: relay.ports }));
  relay.beforeReply = jest.fn().mockReturnValueOnce(new Promise(() => {}));
  await searchFor('zermatt');
  await waitFor(() => expect(relay.beforeReply).toHaveBeenCalled());

  await typeSearch('ushuaia');

  expect(await screen.findByText('Ushuaia')).toBeOnTheScreen();
});

describe('when the search for locations fails', () => {
  let place;
  let failing;
  beforeEach(async () => {
    const member = await aMember();
    place = await aPlaceBy(member);
    await openAppAs(member);
    const send = fetch;
    failing = jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation((url, options) =>
        String(url).endsWith('/searchLocations')
          ? Promise.resolve(new Response('', { status: 500 }))
          : send(url, options),
      );
  });
  afterEach(() => failing.mockRestore());

  it('leaves the places standing', async () => {
    await searchFor(place.name);

    await screen.findByText('Couldn’t search locations');
    expect(await screen.findByText(place.name)).toBeOnTheScreen();
  });

  it('can be tried again', async () => {
    await searchFor('zermatt');
    await screen.findByText('Couldn’t search locations');
    failing.mockRestore();

    await tap('Retry');

    expect(await screen.findByText('Zermatt')).toBeOnTheScreen();
  });
});

describe('after a place was found and opened', () => {
  let phone;
  let place;
  beforeEach(async () => {
    const member = await aMember();
    place = await aPlaceBy(member);
    phone = await openAppAs(member);
    await searchFor(place.name.toLowerCase());
    await tap(new RegExp(`^${place.name}`));
    await screen.findByText(place.description);
  });

  it('finds it again with no signal', async () => {
    await act(async () => phone.setSignal(false));
    restartApp(phone);

    await searchFor('camp');

    expect((await inGroup('Places')).getByText(place.name)).toBeOnTheScreen();
  });

  it('offers the search again after a restart', async () => {
    restartApp(phone);
    await tap('Search');

    await tap(place.name.toLowerCase());

    expect(await screen.findByText(place.name)).toBeOnTheScreen();
  });

  it('forgets the search when asked to', async () => {
    restartApp(phone);
    await tap('Search');

    await tap('Clear recent searches');

    expect(screen.queryByText(place.name.toLowerCase())).toBeNull();
  });
});

it('no longer lists a place that was deleted from its result', async () => {
  const member = await aMember();
  const phone = await openMenuOf(await aPlaceBy(member), member);

  await tap('Delete');
  await answer(phone, 'Delete');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});
