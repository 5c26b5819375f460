import { describeDaylight } from './daylight';

const GREENWICH = { lat: 51.48, lng: 0 };
const SVALBARD = { lat: 78.22, lng: 15.63 };

it('gives sunset, dusk and sunrise by day', () => {
  expect(describeDaylight(GREENWICH, Date.parse('2027-06-21T18:00Z'))).toMatch(
    /^Sunset \d\d:\d\d · Dark \d\d:\d\d · Sunrise \d\d:\d\d$/,
  );
});

it('begins with tomorrow’s sunrise late in the evening', () => {
  expect(describeDaylight(GREENWICH, Date.parse('2027-06-21T23:00Z'))).toMatch(
    /^Sunrise/,
  );
});

it.each([
  ['2027-06-21', 'Midnight sun'],
  ['2027-12-21', 'Polar night'],
])('says that Svalbard on %s has “%s”', (day, words) => {
  expect(describeDaylight(SVALBARD, Date.parse(day))).toContain(words);
});
