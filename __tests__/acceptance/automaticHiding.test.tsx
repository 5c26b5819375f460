import { screen } from '@testing-library/react-native';
import { deletePlace } from '../../src/api/places.api';
import { openAppAs, tap } from '../support/app';
import { aPhoneAt } from '../support/mapScreen';
import {
  aMember,
  aModerator,
  expectPlaceToBecome,
  metresNorthOf,
  publishAs,
  reportUntilHidden,
  storedPlace,
} from '../support/places';
import { cardOf, openQueue } from '../support/placeScreens';

let author;
let place;
beforeEach(async () => {
  author = await aMember();
  place = await publishAs(author, { name: 'Loose Ledge' });
});
afterEach(() => deletePlace(author.server, place.id));

async function openMapThere() {
  await openAppAs(
    await aMember(),
    aPhoneAt({ lat: place.lat, lng: place.lng }),
  );
  await tap('Open map');
}

it('hides a place when the third member reports it', async () => {
  const states = [];

  for (const reason of ['Unsafe', 'Private land', 'Unsafe']) {
    await openMapThere();
    await tap('Bivouac: Loose Ledge');
    await tap('More actions');
    await tap('Report');
    await tap(reason);
    await tap('Send report');
    await expectPlaceToBecome(place, { reportCount: states.length + 1 });
    states.push((await storedPlace(place.id)).state);
    screen.unmount();
  }

  expect(states).toEqual(['visible', 'visible', 'hidden']);
});

it('takes the hidden place off the map', async () => {
  await publishAs(author, {
    name: 'Safe Meadow',
    ...metresNorthOf(place, 2000),
  });
  await reportUntilHidden(place);

  await openMapThere();

  await screen.findAllByRole('button', { name: 'Bivouac: Safe Meadow' });
  expect(screen.queryAllByRole('button', { name: /Loose Ledge/ })).toHaveLength(
    0,
  );
});

it('puts it in the moderation queue, with the reasons', async () => {
  await reportUntilHidden(place);

  await openQueue(await aModerator());

  const card = await cardOf(place);
  expect(card.getByText('Hidden for review')).toBeOnTheScreen();
  expect(card.getByText('Wrong information · 3')).toBeOnTheScreen();
});
