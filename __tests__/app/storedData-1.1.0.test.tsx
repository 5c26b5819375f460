import { screen } from '@testing-library/react-native';
import { tap } from '../support/app';
import {
  aSampleOf,
  openFromFirestore,
  openPastTheWorkout,
} from '../support/storedSample';

let sample;
beforeEach(async () => {
  sample = await aSampleOf('1.1.0');
});

describe.each([
  ['on the phone', openPastTheWorkout],
  ['in Firestore', openFromFirestore],
])('what 1.1.0 stored %s', (_where, open) => {
  it.each([
    ['the objective', ['Plan tab'], '7 h prepares you'],
    ['an imported track', ['Progress tab', /North Cirque/], 'From your watch'],
    ['a blocked author', ['Settings', 'Blocked authors'], 'Sample author'],
  ])('shows %s', async (_what, taps, text) => {
    await open(sample);

    for (const name of taps) {
      await tap(name);
    }

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

it('still has the edit and the photo that were never sent', async () => {
  await openPastTheWorkout(sample);

  await tap('Settings');

  expect(
    await screen.findByText('1 record, 1 photo to sync'),
  ).toBeOnTheScreen();
});

it('opens a place with its facts', async () => {
  await openFromFirestore(sample);

  await tap('Settings');
  await tap('My places');
  await tap(/Lake Ridge/);

  expect(await screen.findByText('Tent pitch')).toBeOnTheScreen();
});
