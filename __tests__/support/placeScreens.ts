import { fireEvent, screen, within } from '@testing-library/react-native';
import { openAppAs, tap, type } from './app';
import { searchFor } from './search';

export async function openMyPlaces(member, phone?) {
  const opened = await openAppAs(member, phone);
  await tap('Settings');
  await tap(/^My places/);
  return opened;
}

export async function openPlaceForm(member, phone?) {
  const opened = await openMyPlaces(member, phone);
  await tap('Add place');
  return opened;
}

export async function dropPin({ lat, lng }) {
  const maps = await screen.findAllByTestId('map');
  fireEvent(maps.at(-1), 'pressPosition', { lat, lng });
}

/** Fills in all that the form requires. */
export async function describeBivouac(name, position) {
  await tap('Bivouac');
  await type('Name', name);
  await dropPin(position);
  await tap('2, Moderate');
}

/** A member's first place comes with the community rules. */
export async function publishFirstPlace() {
  await tap('Publish place');
  await tap('Agree and publish');
}

/** Opens the app, and finds the place by its name. */
export async function openPlace(place, member, phone?) {
  const opened = await openAppAs(member, phone);
  await searchFor(place.name);
  await tap(new RegExp(`^${place.name}`));
  return opened;
}

export async function openMenuOf(place, member) {
  const phone = await openPlace(place, member);
  await tap('More actions');
  return phone;
}

export async function openQueue(moderator) {
  const phone = await openAppAs(moderator);
  await tap('Settings');
  await tap(/^Moderation queue/);
  return phone;
}

export async function cardOf(place) {
  return within(await screen.findByTestId(`place-${place.id}`));
}
