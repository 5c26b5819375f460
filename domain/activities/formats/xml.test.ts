import { outcomesOf } from '../../../__tests__/support/activityFiles';
import {
  gpxText,
  loopPoints,
  routeFile,
  tcxText,
} from '../../../dev/activityFiles';
import { seededRandom } from '../../../dev/random';
import { PROBLEMS } from '../problems';
import { readActivities } from '../readActivities';

const START = Date.parse('2026-06-14T06:00:00Z');
const MINUTE = 60_000;

/** Due north at 100 m and one minute a point, rising 10 m with each. */
function line(count, { from = START, lat = 45, lng = 6, heightM = 1000 } = {}) {
  return Array.from({ length: count }, (_, index) => ({
    lat: lat + index * 0.0009,
    lng,
    heightM: heightM + index * 10,
    time: from + index * MINUTE,
  }));
}

function read(text) {
  return readActivities('outing', Buffer.from(text));
}

function readGpx(segments, heading?) {
  return read(gpxText(segments, heading))[0];
}

describe('GPX', () => {
  it('works out the totals from the track', () => {
    expect(readGpx([line(31)])).toMatchObject({
      type: 'hike',
      title: 'North Cirque',
      startedAt: START,
      durationMin: 30,
      distanceKm: expect.closeTo(3, 2),
      elevationGainM: 300,
    });
  });

  it('counts nothing between two segments', () => {
    const afterLift = line(11, {
      from: START + 60 * MINUTE,
      lat: 45.1,
      heightM: 2500,
    });

    expect(readGpx([line(11), afterLift])).toMatchObject({
      durationMin: 20,
      distanceKm: expect.closeTo(2, 2),
      elevationGainM: 200,
    });
  });

  it('finds no ascent in the noise of a flat walk', () => {
    const random = seededRandom(14);
    const flat = line(500).map(point => ({
      ...point,
      heightM: 100 + random() * 4,
    }));

    expect(readGpx([flat]).elevationGainM).toBe(0);
  });

  it('makes an outing of each day in one track', () => {
    const nextDay = line(21, { from: START + 24 * 60 * MINUTE });

    expect(read(gpxText([[...line(11), ...nextDay]]))).toMatchObject([
      { durationMin: 10 },
      { durationMin: 20 },
    ]);
  });

  it('counts a track that is there twice once', () => {
    expect(readGpx([line(11), line(11)]).durationMin).toBe(10);
  });

  it('leaves out a point from before the receiver had a fix', () => {
    const points = line(11);
    Object.assign(points[0], { lat: 0, lng: 0 });

    expect(readGpx([points]).distanceKm).toBeCloseTo(0.9);
  });

  it('takes a height of exactly 0 for an unknown one', () => {
    const text = gpxText([line(31)]).replace('1150.0', '0.0');

    expect(read(text)[0].elevationGainM).toBe(300);
  });

  it('leaves out a first fix from where the phone was last used', () => {
    const stale = { ...line(1)[0], lng: 7, time: START - 1000 };
    const { distanceKm, recording } = readGpx([line(11)]);

    expect(readGpx([[stale, ...line(11)]])).toMatchObject({
      distanceKm,
      recording: { outline: recording.outline },
    });
  });

  it('keeps the ride to the trailhead out of the hike', () => {
    const [hike] = gpxText([line(21, { from: START + 30 * MINUTE })]).match(
      /<trk>.*<\/trk>/s,
    );
    const ride = gpxText([line(11)], { type: 'cycling' });

    expect(read(ride.replace('</gpx>', `${hike}</gpx>`))).toMatchObject([
      { sportName: 'Ride', durationMin: 10 },
      { type: 'hike', durationMin: 20 },
    ]);
  });

  describe('with the totals of a handheld receiver', () => {
    function readWithTotals(points) {
      const totals = `<extensions><x:TrackStatsExtension>
        <x:Distance>3210</x:Distance><x:TimerTime>1500</x:TimerTime><x:Ascent>280</x:Ascent>
      </x:TrackStatsExtension></extensions>`;
      return read(gpxText([points]).replace('<trkseg>', `${totals}$&`));
    }

    it('takes them', () => {
      expect(readWithTotals(line(31))).toMatchObject([
        { durationMin: 25, distanceKm: 3.21, elevationGainM: 280 },
      ]);
    });

    it('does not give them to each of several days', () => {
      const nextDay = line(21, { from: START + 24 * 60 * MINUTE });

      expect(readWithTotals([...line(11), ...nextDay])).toMatchObject([
        { elevationGainM: 100 },
        { elevationGainM: 200 },
      ]);
    });
  });

  it.each([
    ['trail_running', { type: 'run' }],
    ['9', { type: 'run' }],
    ['3', { type: 'training' }],
    ['Ski mountaineering', { type: 'training' }],
    ['Walk', { type: 'hike' }],
    ['RockClimbing', { type: 'climb' }],
    ['MountainBikeRide', { type: 'training', sportName: 'Ride' }],
    ['stair_climbing', { type: 'training', sportName: 'Stair climbing' }],
    ['BackcountrySki', { type: 'training', sportName: 'Backcountry ski' }],
    ['', { type: 'hike' }],
  ])('reads the sport "%s"', (type, sport) => {
    expect(readGpx([line(11)], { type })).toMatchObject(sport);
  });

  it('does not take an unnamed outing at a bicycle’s speed for a run', () => {
    expect(
      readGpx([loopPoints({ startedAt: START, minutes: 35 })], { type: '' })
        .type,
    ).toBe('training');
  });

  it.each([
    ['Cr&#234;te &amp; col &#x1F3D4;', 'Crête & col 🏔'],
    ['<![CDATA[<b>Up</b> & down]]>', '<b>Up</b> & down'],
    ['ACTIVE LOG #2', undefined],
    ['2026-06-14 08:00:00', undefined],
    [`${'a'.repeat(79)}🏔`, 'a'.repeat(79)],
  ])('reads the name "%s"', (name, title) => {
    expect(readGpx([line(11)], { name }).title).toBe(title);
  });

  it.each([
    ['Kathmandu', { lat: 27.7, lng: 85.3 }, 345],
    ['the Alps in summer', { lat: 45, lng: 6 }, 120],
    [
      'Colorado in winter',
      { lat: 40, lng: -105.3, from: Date.parse('2026-01-10T07:10:00Z') },
      -420,
    ],
  ])('keeps the time of %s', (_where, start, utcOffsetMin) => {
    expect(readGpx([line(11, start)])).toMatchObject({ utcOffsetMin });
  });

  it('keeps about 1 KB of a 30-hour track at one point a second', () => {
    const { recording } = readGpx([
      loopPoints({ startedAt: START, minutes: 1800, count: 108_000 }),
    ]);

    expect(Math.round(JSON.stringify(recording).length / 500)).toBe(2);
  });

  it('draws the same outline across the 180th meridian as anywhere else', () => {
    const loop = loopPoints({ startedAt: START });
    const moved = loop.map(point => ({
      ...point,
      lng: ((point.lng + 353.65) % 360) - 180,
    }));

    expect(readGpx([moved]).recording.outline).toBe(
      readGpx([loop]).recording.outline,
    );
  });

  it('says that a track with no times is a route, and measures it', () => {
    expect(outcomesOf('route.gpx', routeFile())).toMatchObject([
      {
        problem: PROBLEMS.route,
        route: { title: 'North Cirque', distanceKm: expect.closeTo(12, 0) },
      },
    ]);
  });

  it.each([Date.parse('1901-12-13'), START])(
    'takes one time on every point (%d) for a placeholder',
    time => {
      expect(
        read(gpxText([line(11).map(point => ({ ...point, time }))])),
      ).toEqual([]);
    },
  );

  it('refuses a track past the limit of points', () => {
    const points = '<trkpt lat="45" lon="6"/>'.repeat(250_001);

    expect(() => read(`<gpx><trk><trkseg>${points}`)).toThrow(
      PROBLEMS.tooManyPoints,
    );
  });

  it('refuses more than a session holds', () => {
    expect(() =>
      readGpx([loopPoints({ startedAt: START, minutes: 15_000 })]),
    ).toThrow(PROBLEMS.pastSessionLimits);
  });
});

describe('TCX', () => {
  const TOTALS = { seconds: 1475, distanceM: 5000 };

  it('takes the laps’ totals, and the ascent from the track', () => {
    expect(read(tcxText(line(31), TOTALS))).toMatchObject([
      {
        type: 'run',
        startedAt: START,
        durationMin: 25,
        durationSec: 1475,
        distanceKm: 5,
        elevationGainM: 300,
      },
    ]);
  });

  it('takes a course for a route, although it has times', () => {
    const course = tcxText(line(31), TOTALS)
      .replaceAll('Activities', 'Courses')
      .replaceAll('Activity', 'Course');

    expect(outcomesOf('course.tcx', Buffer.from(course))).toMatchObject([
      { problem: PROBLEMS.route },
    ]);
  });
});

describe.each([
  ['GPX', gpxText([line(31)], { name: 'Crête du Mönch' })],
  ['TCX', tcxText(line(31), { seconds: 1475.5, distanceM: 5000.5 })],
])('%s as other programs save it', (_format, clean) => {
  it.each([
    ['a byte-order mark', Buffer.from(`\ufeff${clean}`)],
    ['Windows line ends', Buffer.from(clean.replaceAll('\n', '\r\n'))],
    ['spaces before the declaration', Buffer.from(`          ${clean}`)],
    [
      'UTF-16',
      Buffer.from(`\ufeff${clean.replace('UTF-8', 'UTF-16')}`, 'utf16le'),
    ],
    ['Latin-1', Buffer.from(clean.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
    [
      'a prefix on each element',
      Buffer.from(clean.replace(/<(\/?)(?=[a-z])/gi, '<$1ns0:')),
    ],
    ['decimal commas', Buffer.from(clean.replace(/(\d)\.(\d+["<])/g, '$1,$2'))],
    ['local times', Buffer.from(clean.replace(/T06(\S{10})Z/g, 'T08$1+02:00'))],
    [
      'a database’s times',
      Buffer.from(clean.replace(/T06(\S{10})Z/g, ' 08$1+02')),
    ],
    ['times without a zone', Buffer.from(clean.replaceAll('.000Z', ''))],
  ])('reads the same with %s', (_what, bytes) => {
    expect(readActivities('outing', bytes)).toEqual(read(clean));
  });
});

it.each([
  ['a web page', '<html><body>Sign in</body></html>', PROBLEMS.unknownKind],
  ['a table', 'date,km\n2026-06-14,12', PROBLEMS.unknownKind],
  ['an empty file', '', PROBLEMS.noBytes],
])('refuses %s', (_what, text, problem) => {
  expect(() => read(text)).toThrow(problem);
});
