import { formatElevation, goodAltitudeM } from './elevation';

it.each([
  [2140, false, 'metric', '2,140 m'],
  [2140, true, 'metric', 'about 2,100 m'],
  [2140, true, 'imperial', 'about 7,000 ft'],
  [-8, true, 'metric', 'about 0 m'],
])(
  'words %d m (estimate: %j, %s) as %j',
  (metres, isEstimate, units, words) => {
    expect(formatElevation(metres, isEstimate, units)).toBe(words);
  },
);

it.each([
  ['an accurate altitude', { accuracyM: 30, altitudeAccuracyM: 8 }],
  ['the altitude of an accurate position', { accuracyM: 5 }],
])('trusts %s', (_, accuracy) => {
  expect(goodAltitudeM({ altitudeM: 2140.4, ...accuracy })).toBe(2140);
});

it.each([
  ['an inaccurate altitude', { altitudeAccuracyM: 80 }],
  ['one that iOS marks as invalid', { altitudeAccuracyM: -1 }],
  ['the altitude of a rough position', { accuracyM: 100 }],
  ['the 0 that Android gives when it has none', { altitudeM: 0 }],
])('does not trust %s', (_, reading) => {
  expect(
    goodAltitudeM({ altitudeM: 2140, accuracyM: 5, ...reading }),
  ).toBeUndefined();
});
