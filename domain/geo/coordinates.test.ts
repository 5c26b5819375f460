import { readCoordinates } from './coordinates';

it.each([
  ['45.8326, 6.8652', 45.8326, 6.8652],
  ['45.8326,6.8652', 45.8326, 6.8652],
  ['44.9500° N, 6.3500° E', 44.95, 6.35],
  [`45°49'57"N 6°51'54"E`, 45.8325, 6.865],
  ['45° 49′ 57″ n, 6° 51′ 54″ e', 45.8325, 6.865],
  [`45°49'57" 6°51'54"`, 45.8325, 6.865],
  ['45 49 57 N 6 51 54 E', 45.8325, 6.865],
  ['N 45° 49.950 E 006° 51.900', 45.8325, 6.865],
  ['32°39’12”S 70°0’36”W', -32.653333, -70.01],
  ['-33.9 151.2', -33.9, 151.2],
  ['−0.5; −78.4', -0.5, -78.4],
  ['45,8326 6,8652', 45.8326, 6.8652],
  ['45,8326, 6,8652', 45.8326, 6.8652],
  ['45, 6', 45, 6],
  ['6.35E 44.95N', 44.95, 6.35],
  [' (45.8, 6.8)\n', 45.8, 6.8],
  ['Lat: 45.8, Long: 6.8', 45.8, 6.8],
  ['geo:45.8,6.8?z=12', 45.8, 6.8],
  ['geo:0,0?q=45.8326,6.8652(Hut)', 45.8326, 6.8652],
  ['https://maps.example.com/@-45.8326,6.8652,15z', -45.8326, 6.8652],
  ['Meet at 44.95000, 6.35000 by 9', 44.95, 6.35],
])('reads %j', (text, lat, lng) => {
  expect(readCoordinates(text)).toEqual({ position: { lat, lng } });
});

it.each(['', 'K2', '27 12', '27 dec', '45,6', '45.8326', '6a 7b', '5.10a'])(
  'takes %j for other text',
  text => {
    expect(readCoordinates(text)).toBeUndefined();
  },
);

it.each([
  ['151.2, -33.9', /latitude comes first/],
  ['45.1, 186.2', /longitude/],
  [`45°69'N 6°51'E`, /below 60/],
  ['45.1N 6.2S', /one of N and S/],
])('says what is wrong with %j', (text, problem) => {
  expect(readCoordinates(text)).toEqual({
    problem: expect.stringMatching(problem),
  });
});
