import { screen } from '@testing-library/react-native';
import { fetchPlacesBy } from '../../src/api/places.api';
import { openAppAs, tap } from '../support/app';
import { aMember, metresNorthOf, publishAs } from '../support/places';
import { describeBivouac, publishFirstPlace } from '../support/placeScreens';

it('refuses a bivouac named Lake Ridge 30 m from another', async () => {
  const existing = await publishAs(await aMember(), {
    kind: 'bivouac',
    name: 'Lake Ridge',
  });
  const member = await aMember();
  await openAppAs(member);
  await tap('Open map');
  await tap('Add place');

  await describeBivouac('Lake Ridge', metresNorthOf(existing, 30));
  await publishFirstPlace();

  expect(
    await screen.findByText(
      'This is a duplicate: there is already a bivouac with this name within 50 m.',
    ),
  ).toBeOnTheScreen();
  expect(await fetchPlacesBy(member.server, member.uid)).toEqual([]);
});
