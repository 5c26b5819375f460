import { act, screen, waitFor } from '@testing-library/react-native';
import { fetchPlacesBy } from '../../src/api/places.api';
import { answer, aPhone, tap, type } from '../support/app';
import {
  aMember,
  publishAs,
  somewhereRemote,
  suspend,
} from '../support/places';
import {
  describeBivouac,
  dropPin,
  openPlaceForm,
  publishFirstPlace,
} from '../support/placeScreens';
import { cutConnection, relayTo } from '../support/relay';

let member;
beforeEach(async () => {
  member = await aMember();
});

async function startABivouac(phone?) {
  const opened = await openPlaceForm(member, phone);
  await describeBivouac('Lake Ridge', somewhereRemote());
  return opened;
}

/** Gives all of the member's places. */
async function publish(send = publishFirstPlace) {
  await send();
  await screen.findByRole('button', {
    name: 'More actions',
    includeHiddenElements: true,
  });
  return fetchPlacesBy(member.server, member.uid);
}

it('publishes what was entered, with location denied', async () => {
  await openPlaceForm(member);
  const { lat, lng } = somewhereRemote();
  await describeBivouac('Lake Ridge', { lat, lng });
  await type('Description', 'Room for two tents.');
  await tap('lake');

  expect(await publish()).toMatchObject([
    {
      kind: 'bivouac',
      name: 'Lake Ridge',
      description: 'Room for two tents.',
      lat: expect.closeTo(lat, 4),
      lng: expect.closeTo(lng, 4),
      difficulty: 2,
      tags: ['lake'],
    },
  ]);
});

it('publishes a bivouac’s facts', async () => {
  await startABivouac();

  await type('Walk-in', '2h30');
  await type('Ascent', '820');
  await tap('Dusk to dawn only');
  await tap('Water in season');

  const [{ facts }] = await publish();
  expect(facts).toEqual({
    walkInMin: 150,
    walkInAscentM: 820,
    rule: 'duskToDawn',
    water: 'inSeason',
  });
});

it('publishes a crag’s grades', async () => {
  await startABivouac();
  await tap('Spot');

  await tap(/^Easiest grade/);
  await tap('5c');
  await tap(/^Hardest grade/);
  await tap('7a');

  expect(await publish()).toMatchObject([
    { facts: { easiestGrade: '5c', hardestGrade: '7a' } },
  ]);
});

it('publishes no first place until the community rules are accepted', async () => {
  await startABivouac();

  await tap('Publish place');

  await screen.findByText('Community rules');
  expect(await fetchPlacesBy(member.server, member.uid)).toEqual([]);
});

it('tells a suspended member before they fill it in', async () => {
  await suspend(member);

  await openPlaceForm(member);

  expect(await screen.findByText(/has suspended you/)).toBeOnTheScreen();
});

it('says that iOS drags the pin only after a long press', async () => {
  await startABivouac();

  expect(screen.getByText(/^Hold the pin, then drag it/)).toBeOnTheScreen();
});

it('awards the badge for a first place', async () => {
  await startABivouac();

  await publish();

  expect(await screen.findByText('First place shared')).toBeOnTheScreen();
});

it('keeps a tag that is still in its box', async () => {
  await startABivouac();

  await type('Your own tag', '#Granite, Sunrise');

  expect(await publish()).toMatchObject([{ tags: ['granite', 'sunrise'] }]);
});

it('names the fields that are missing', async () => {
  await openPlaceForm(member);

  await tap('Publish place');

  expect(
    await screen.findByText('Still to fix: name, position, difficulty.'),
  ).toBeOnTheScreen();
});

describe('a location that is good to only 2 km', () => {
  beforeEach(async () => {
    const phone = await openPlaceForm(member);
    phone.setLocation({ ...somewhereRemote(), accuracyM: 2000 });
    await tap('Use my location');
  });

  it('is said to be rough', async () => {
    expect(await screen.findByText(/only roughly/)).toBeOnTheScreen();
  });

  it('is no longer mentioned once the pin is moved', async () => {
    const notice = await screen.findByText(/only roughly/);

    await dropPin(somewhereRemote());

    await waitFor(() => expect(notice).not.toBeOnTheScreen());
  });
});

describe('the elevation', () => {
  async function measureAt(phone, altitudeM) {
    phone.setLocation({
      ...somewhereRemote(),
      altitudeM,
      altitudeAccuracyM: 6,
    });
    await tap('Use my location');
    await screen.findByText('about 1,900 m');
  }

  it('is estimated as the pin moves', async () => {
    await startABivouac();
    await screen.findByText('about 0 m');

    await dropPin({ lat: 33.5, lng: 86.5 });

    expect(await screen.findByText(/^about [45],\d00 m$/)).toBeOnTheScreen();
  });

  it('can be corrected', async () => {
    await startABivouac();

    await tap('Correct it');
    await type('Elevation', '2,140');

    expect(await publish()).toMatchObject([
      { elevationM: 2140, isElevationEstimate: false },
    ]);
  });

  it('is the GPS altitude at the current location, as an estimate', async () => {
    await measureAt(await startABivouac(), 1875);

    expect(await publish()).toMatchObject([
      { elevationM: 1875, isElevationEstimate: true },
    ]);
  });

  it('is no longer the GPS altitude once the pin has left', async () => {
    await measureAt(await startABivouac(), 1875);

    await dropPin(somewhereRemote());

    expect(await publish()).toMatchObject([{ elevationM: 0 }]);
  });
});

it('is disabled offline, and says why', async () => {
  const phone = await startABivouac();

  act(() => phone.setSignal(false));

  expect(
    await screen.findByText(/Publishing needs a connection/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish place' })).toBeDisabled();
});

it('makes one place when a save whose reply was lost is tried again', async () => {
  const relay = await relayTo('functions');
  await startABivouac(aPhone({ ports: relay.ports }));
  relay.beforeReply = url => url.endsWith('publishPlace') && cutConnection();
  await publishFirstPlace();
  await screen.findByText(/can’t be reached/);

  relay.beforeReply = () => {};

  expect(await publish(() => tap('Publish place'))).toMatchObject([
    { name: 'Lake Ridge' },
  ]);
});

describe('the refusal of a duplicate', () => {
  beforeEach(async () => {
    const existing = await publishAs(await aMember(), {
      description: 'The first one.',
    });
    await openPlaceForm(member);
    await describeBivouac(existing.name, existing);
    await publishFirstPlace();
    await screen.findByText(/duplicate/);
  });

  it('leads to the place that is there', async () => {
    await tap('See that one');

    expect(await screen.findByText('The first one.')).toBeOnTheScreen();
  });

  it('goes once the name is changed', async () => {
    await type('Name', 'Tarn Ridge');

    await waitFor(() =>
      expect(screen.queryAllByText(/duplicate/).length).toBe(0),
    );
  });
});

it('asks before typed work is thrown away', async () => {
  const phone = await startABivouac();

  await tap('Close');
  await answer(phone, 'Keep editing');

  expect(screen.getByDisplayValue('Lake Ridge')).toBeOnTheScreen();
});
