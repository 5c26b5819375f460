import { describeDaylight } from './daylight';

const GREENWICH = { lat: 51.48, lng: 0 };
const SVALBARD = { lat: 78.22, lng: 15.63 };

it('counts down to sunset by day', () => {
  const { next } = describeDaylight(GREENWICH, Date.parse('2027-06-21T18:00Z'));

  expect(next).toMatch(/^Sunset at \d\d:\d\d, in 2 h 2[12] min$/);
});

it('tells of dusk and sunrise after that', () => {
  const { later } = describeDaylight(
    GREENWICH,
    Date.parse('2027-06-21T18:00Z'),
  );

  expect(later).toMatch(/^Dark at \d\d:\d\d\. Sunrise at \d\d:\d\d\.$/);
});

it('counts down to tomorrow’s sunrise late in the evening', () => {
  const { next } = describeDaylight(GREENWICH, Date.parse('2027-06-21T23:00Z'));

  expect(next).toMatch(/^Sunrise at \d\d:\d\d, in 4 h 4[34] min$/);
});

it.each([
  ['2027-06-21', 'Midnight sun'],
  ['2027-12-21', 'Polar night'],
])('says that Svalbard on %s has “%s”', (day, words) => {
  expect(describeDaylight(SVALBARD, Date.parse(day)).next).toBe(words);
});
