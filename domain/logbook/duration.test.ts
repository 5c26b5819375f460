import fc from 'fast-check';
import { aSession } from '../../__tests__/support/logbook';
import { formatDuration } from '../units/format';
import { likelyDurations, paceOf } from './duration';

function minutesIn(typed, type = 'run', distanceKm?) {
  return likelyDurations(typed, { type, distanceKm }).map(seconds =>
    Math.round(seconds / 60),
  );
}

it.each([
  ['24:35', 'run', 5, 25],
  ['31:15', 'run', 171, 1875],
  ['6:10', 'run', 1.6, 6],
  ['3:30', 'run', 42.2, 210],
  ['5:00', 'hike', 2, 300],
  ['14:00', 'bivouac', undefined, 840],
])(
  'reads %s for a %s of %d km as %i minutes',
  (typed, type, distanceKm, minutes) => {
    expect(minutesIn(typed, type, distanceKm)).toEqual([minutes]);
  },
);

it.each([
  ['1:23:45', 84],
  ['1.5h', 90],
  ['1,5 hours', 90],
  ['3h30m', 210],
  ['3h30', 210],
  [' 3 H 30 min ', 210],
  ['1h, 30m', 90],
  ['1 hr. 30 min.', 90],
  ['1 hour and 30 minutes', 90],
  ['1h:30m', 90],
  ['24m35', 25],
  ["24'35''", 25],
  ['3:30', 210],
  ['0:45', 45],
  ['45', 45],
  ['45m', 45],
  ['1,200', 1200],
  ['24’35”', 25],
  ['5 days', 7200],
  ['２：０５', 125],
])('reads "%s" as %i minutes', (typed, minutes) => {
  expect(minutesIn(typed)).toEqual([minutes]);
});

it('offers both readings of 24:35 when there is no distance', () => {
  expect(minutesIn('24:35')).toEqual([1475, 25]);
});

it.each(['', 'abc', '-3', '1e9', '0', '1.5', '1 30', '1:75', '11 days', 'h'])(
  'reads nothing in "%s"',
  typed => {
    expect(minutesIn(typed)).toEqual([]);
  },
);

it('reads back every duration as it shows it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 14_399 }),
      fc.constantFrom(0, 1, 35),
      (minutes, past) => {
        const seconds = minutes * 60 + past;

        expect(
          likelyDurations(formatDuration(seconds), { type: 'run' }),
        ).toEqual([seconds]);
      },
    ),
    { seed: 14 },
  );
});

it.each([
  ['metric', '4:55 /km'],
  ['imperial', '7:55 /mi'],
])('gives a run’s %s pace from its seconds', (units, pace) => {
  const run = aSession({
    type: 'run',
    durationMin: 25,
    durationSec: 1475,
    distanceKm: 5,
  });

  expect(paceOf(run, units)).toBe(pace);
});

it('gives no pace for a played workout', () => {
  const played = aSession({
    type: 'run',
    distanceKm: 9,
    workoutTitle: 'Grip and easy run',
  });

  expect(paceOf(played, 'metric')).toBeUndefined();
});
