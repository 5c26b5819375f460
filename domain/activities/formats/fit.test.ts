import { outcomesOf } from '../../../__tests__/support/activityFiles';
import { fitFile, loopPoints } from '../../../dev/activityFiles';
import { PROBLEMS } from '../problems';
import { readActivities } from '../readActivities';
import { slicesOf } from './fitSlices';

const START = Date.parse('2026-06-14T06:00:00Z');
const HOUR = 3_600_000;
const RUN = {
  startedAt: START,
  seconds: 7000,
  distanceM: 12_400,
  ascentM: 770,
};
const POINTS = loopPoints({ startedAt: START, minutes: 115 });

function read(bytes) {
  return readActivities('outing.fit', bytes);
}

it('takes the watch’s own totals', () => {
  expect(read(fitFile({ points: POINTS, sessions: [RUN] }))).toMatchObject([
    {
      type: 'run',
      startedAt: START,
      durationMin: 117,
      distanceKm: 12.4,
      elevationGainM: 770,
    },
  ]);
});

it('works out the totals of a file that has none', () => {
  expect(read(fitFile({ points: POINTS }))).toMatchObject([
    { durationMin: 115, distanceKm: expect.closeTo(12, 0) },
  ]);
});

describe('a file of many hours', () => {
  const file = fitFile({
    points: loopPoints({ startedAt: START, minutes: 1800, count: 8000 }),
  });

  it('is given to the library in small slices', () => {
    const sizes = [...slicesOf(file)].map(slice => slice.byteLength);

    expect(Math.max(...sizes)).toBeLessThan(file.length / 3);
  });

  it('loses nothing between its slices', () => {
    expect(read(file)).toMatchObject([
      { durationMin: 1800, distanceKm: expect.closeTo(12, 0) },
    ]);
  });
});

it('counts no ascent while the timer was stopped', () => {
  const stoppedAt = POINTS[59].time;
  const points = POINTS.map(point => ({
    ...point,
    heightM: point.time > stoppedAt ? 2000 : 1000,
  }));

  expect(read(fitFile({ points, stoppedAt }))).toMatchObject([
    { elevationGainM: 0 },
  ]);
});

it('takes the local time of an indoor session from the watch', () => {
  expect(read(fitFile({ sessions: [RUN], utcOffsetMin: 345 }))).toMatchObject([
    { utcOffsetMin: 345 },
  ]);
});

it('makes a session of each leg of a race, and none of a transition', () => {
  const sessions = ['swimming', 'transition', 'cycling', 'running'].map(
    (sport, leg) => ({
      ...RUN,
      sport,
      startedAt: START + 2 * leg * HOUR,
    }),
  );

  expect(read(fitFile({ sessions }))).toMatchObject([
    { sportName: 'Swim' },
    { sportName: 'Ride' },
    { type: 'run' },
  ]);
});

it('reads files that follow each other in one', () => {
  const later = { ...RUN, startedAt: START + 5 * HOUR };

  expect(
    read(
      Buffer.concat([
        fitFile({ sessions: [RUN] }),
        fitFile({ sessions: [later] }),
      ]),
    ),
  ).toHaveLength(2);
});

it('keeps the totals, and no part of the track, of a file that lost bytes after them', () => {
  const whole = fitFile({
    points: POINTS,
    sessions: [RUN],
    hasTotalsFirst: true,
  });

  const [run] = read(
    Buffer.concat([whole.subarray(0, 700), whole.subarray(719)]),
  );

  expect([run.distanceKm, run.recording.outline]).toEqual([12.4, undefined]);
});

it('refuses a file that was cut before its totals', () => {
  const whole = fitFile({ points: POINTS, sessions: [RUN] });

  expect(() => read(whole.subarray(0, 1000))).toThrow(PROBLEMS.damaged);
});

it('refuses a file past the limit of size', () => {
  const huge = Buffer.concat([
    fitFile({ sessions: [RUN] }),
    Buffer.alloc(25_000_000),
  ]);

  expect(() => read(huge)).toThrow('larger than 25 MB');
});

it.each([
  [{ kind: 'settings' }, PROBLEMS.empty],
  [{ kind: 'course', points: POINTS }, PROBLEMS.route],
])(
  'says why a file of another kind gives no session (%#)',
  (contents, problem) => {
    expect(outcomesOf('other.fit', fitFile(contents))).toMatchObject([
      { problem },
    ]);
  },
);
