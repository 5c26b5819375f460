import { screen } from '@testing-library/react-native';
import { tap, type } from '../support/app';
import {
  aMember,
  metresNorthOf,
  publishAs,
  somewhereRemote,
  storedPlace,
} from '../support/places';
import { dropPin, openMyPlaces } from '../support/placeScreens';

let author;
let place;
beforeEach(async () => {
  author = await aMember();
  place = await publishAs(author, {
    elevationM: 2500,
    facts: { walkInMin: 90, water: 'allYear' },
  });
  await openMyPlaces(author);
  await tap(/^Lake Ridge/);
  await tap('More actions');
});

async function openForm() {
  await tap('Edit');
  await screen.findByLabelText('Description');
}

async function save() {
  await tap('Save changes');
  await screen.findByText('Place saved', { includeHiddenElements: true });
  return storedPlace(place.id);
}

it('changes one detail and keeps the others', async () => {
  await openForm();

  await type('Description', 'The spring has dried up.');

  expect(await save()).toEqual({
    ...place,
    description: 'The spring has dried up.',
    revision: 1,
    updatedAt: expect.any(Number),
  });
});

it('takes facts back', async () => {
  await openForm();

  await tap('Water all year');
  await type('Walk-in', '');

  expect((await save()).facts).toBeUndefined();
});

it('opens with what another phone has changed', async () => {
  await publishAs(author, { ...place, name: 'Tarn Ridge' });

  await openForm();

  expect(screen.getByDisplayValue('Tarn Ridge')).toBeOnTheScreen();
});

it('keeps what another phone changes while the form is open', async () => {
  await openForm();
  await publishAs(author, { ...place, name: 'Tarn Ridge' });

  await type('Description', 'Avalanche risk.');

  expect(await save()).toMatchObject({
    name: 'Tarn Ridge',
    description: 'Avalanche risk.',
  });
});

describe('a typed height', () => {
  beforeEach(openForm);

  it('is asked again when the place moves to the coast', async () => {
    await dropPin(somewhereRemote());

    await screen.findByText('The pin has moved. How high is it here?');
    expect(await save()).toMatchObject({
      elevationM: 0,
      isElevationEstimate: true,
    });
  });

  it('stays when the pin is only nudged', async () => {
    await dropPin(metresNorthOf(place, 30));

    expect(await save()).toMatchObject({
      elevationM: 2500,
      isElevationEstimate: false,
    });
  });

  it('is asked again when nudges add up', async () => {
    await dropPin(metresNorthOf(place, 80));
    await dropPin(metresNorthOf(place, 160));

    expect(await screen.findByText(/How high is it here/)).toBeOnTheScreen();
  });
});
