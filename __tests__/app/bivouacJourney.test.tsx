import { screen } from '@testing-library/react-native';
import { seedMember } from '../../dev/seed/member';
import { aPlace, kmFrom } from '../support/aPlace';
import { openAppAs, restartApp, tap } from '../support/app';
import { putOnMap } from '../support/map';
import { typeSearch } from '../support/search';

const DENALI = { lat: 63.0692, lng: -151.007 };

beforeAll(() => {
  const bivouac = (name, km, facts) =>
    aPlace({
      ...kmFrom(DENALI, km),
      kind: 'bivouac',
      name,
      description: 'Behind the moraine.',
      facts,
    });
  return putOnMap(
    bivouac('Dry Shelf', -14, { rule: 'allowed', water: 'none' }),
    bivouac('Closed Basin', -16, { rule: 'notAllowed', water: 'allYear' }),
    bivouac('Creek Camp', 22, { rule: 'duskToDawn', water: 'inSeason' }),
  );
});

let phone;
/** Two taps from Home. */
beforeEach(async () => {
  phone = await openAppAs(await seedMember());
  await tap('Search');
  await typeSearch('denali');
  await tap(/^Peak · 6,190 m/);
});

it('marks and names the chosen summit', async () => {
  expect(await screen.findByLabelText('Marked: Denali')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search, showing Denali')).toBeOnTheScreen();
});

it('brings the nearest places into view', async () => {
  expect(await screen.findByLabelText('Bivouac: Creek Camp')).toBeOnTheScreen();
});

it('measures a row’s distance from the summit, and says so', async () => {
  await tap('All 3 nearby');

  expect(await screen.findByText(/ 22 km N of Denali /)).toBeOnTheScreen();
});

it('finds an allowed bivouac with water in seven taps, shares it, and opens it offline', async () => {
  for (const name of ['Filters', 'Allowed', 'Water', 'Show places']) {
    await tap(name);
  }
  await screen.findByLabelText(/^Creek Camp\./);
  expect(screen.queryAllByLabelText(/Dry Shelf|Closed Basin/)).toEqual([]);
  await tap(/^Creek Camp\./);

  await tap('Share');
  await tap(/^As text/);
  expect(phone.sharedTexts).toEqual([expect.stringContaining('Creek Camp')]);

  await tap('Save');
  phone.setSignal(false);
  restartApp(phone);
  await tap('Map tab');
  await tap('Saved places');
  await tap(/^Creek Camp/);
  expect(await screen.findByText('Behind the moraine.')).toBeOnTheScreen();
});
