import { screen, within } from '@testing-library/react-native';
import { tap, type } from './app';

/** From Home or the map. */
export async function searchFor(text) {
  await tap('Search');
  await typeSearch(text);
}

export function typeSearch(text) {
  return type(/^Places(,| and) towns/, text);
}

export async function inGroup(title) {
  return within(await screen.findByLabelText(title));
}
