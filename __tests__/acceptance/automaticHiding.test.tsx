import { screen } from '@testing-library/react-native';
import { deletePlace } from '../../src/api/places.api';
import { aPhone, openAppAs, tap } from '../support/app';
import { afterThisTest } from '../support/cleanUp';
import {
  aMember,
  aModerator,
  expectPlaceToBecome,
  metresNorthOf,
  publishAs,
} from '../support/places';
import { cardOf, firstInQueue, openQueue } from '../support/placeScreens';

async function openMapAt({ lat, lng }) {
  const phone = aPhone();
  phone.setLocation({ lat, lng });
  await openAppAs(await aMember(), phone);
  await tap('Open map');
}

it('takes a place off the map and into the queue when three members report it', async () => {
  const author = await aMember();
  const place = await publishAs(author, {
    id: firstInQueue(),
    name: 'Loose Ledge',
  });
  await publishAs(author, {
    name: 'Safe Meadow',
    ...metresNorthOf(place, 2000),
  });
  afterThisTest(() => deletePlace(author.server, place.id));

  for (const [index, reason] of [
    'Unsafe',
    'Private land',
    'Unsafe',
  ].entries()) {
    await openMapAt(place);
    await tap('Bivouac: Loose Ledge');
    await tap('More actions');
    await tap('Report');
    await tap(reason);
    await tap('Send report');
    await expectPlaceToBecome(place, { reportCount: index + 1 });
    screen.unmount();
  }

  await openMapAt(place);
  await screen.findAllByRole('button', { name: 'Bivouac: Safe Meadow' });
  expect(screen.queryAllByRole('button', { name: /Loose Ledge/ })).toHaveLength(
    0,
  );
  screen.unmount();

  await openQueue(await aModerator());
  const card = await cardOf(place);
  expect(card.getByText('Hidden for review')).toBeOnTheScreen();
  expect(card.getByText('Unsafe · 2')).toBeOnTheScreen();
  expect(card.getByText('Private land · 1')).toBeOnTheScreen();
});
