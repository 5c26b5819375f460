import { screen } from '@testing-library/react-native';
import { moderatePlace } from '../../src/api/moderation.api';
import { setPlaceHidden } from '../../src/api/places.api';
import { answer, tap } from '../support/app';
import {
  aMember,
  aModerator,
  expectPlaceToBecome,
  publishAs,
  storedPlace,
} from '../support/places';
import { cardOf, openMyPlaces } from '../support/placeScreens';

let author;
let place;
beforeEach(async () => {
  author = await aMember();
  place = await publishAs(author);
});

async function openItsMenu() {
  const phone = await openMyPlaces(author);
  await tap(/^Lake Ridge/);
  await tap('More actions');
  return phone;
}

it('lists each of the member’s places with its state', async () => {
  const takenDown = await publishAs(author);
  await moderatePlace((await aModerator()).server, takenDown.id, 'hide');

  await openMyPlaces(author);

  expect((await cardOf(place)).getByText('On the map')).toBeOnTheScreen();
  expect(
    (await cardOf(takenDown)).getByText('Hidden by a moderator'),
  ).toBeOnTheScreen();
});

it('tells the author why a place was hidden', async () => {
  await moderatePlace((await aModerator()).server, place.id, 'hide', {
    reason: 'private',
  });
  await openMyPlaces(author);

  await tap(/^Lake Ridge/);

  expect(await screen.findByText(/^Reason: private land/)).toBeOnTheScreen();
});

it('lets the author hide a place', async () => {
  await openItsMenu();

  await tap('Hide from the map');

  expect(await screen.findByText('Hidden by you')).toBeOnTheScreen();
});

it('lets the author undo their own hiding', async () => {
  await setPlaceHidden(author.server, place.id, true);
  await openItsMenu();

  await tap('Stop hiding');

  await expectPlaceToBecome(place, { state: 'visible' });
});

it('deletes a place once the author confirms', async () => {
  const phone = await openItsMenu();

  await tap('Delete');
  await answer(phone, 'Delete');

  expect(
    await screen.findByText('You haven’t shared a place yet'),
  ).toBeOnTheScreen();
});

it('keeps a place when the author cancels', async () => {
  const phone = await openItsMenu();

  await tap('Delete');
  await answer(phone, 'Cancel');

  expect(await storedPlace(place.id)).toEqual(place);
});
