import fc from 'fast-check';
import { gzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import { outcomesOf } from '../../__tests__/support/activityFiles';
import { fitFile, gpxFile, loopPoints, tcxText } from '../../dev/activityFiles';
import { sessionSchema } from '../logbook/sessionDetails';
import { PROBLEMS } from './problems';
import { readActivities } from './readActivities';
import { sessionFrom } from './sameOuting';

const START = Date.parse('2026-06-14T06:00:00Z');
const DAY = 86_400_000;
const TOTALS = { seconds: 3600, distanceM: 9000 };
const POINTS = loopPoints({ startedAt: START, minutes: 60, count: 12 });
const GPX = gpxFile({ startedAt: START, count: 12 });
const TCX = Buffer.from(tcxText(POINTS, TOTALS));
const FIT = fitFile({
  points: POINTS,
  sessions: [{ ...TOTALS, startedAt: START }],
});

/** As a server writes one: each file's size comes after its data. */
function streamedZip(files, level) {
  const pieces = [];
  const zip = new Zip((_error, piece) => pieces.push(piece));
  for (const [name, bytes] of Object.entries(files)) {
    const file = new ZipDeflate(name, { level });
    zip.add(file);
    file.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(pieces);
}

/** The same archive, ended as one of more than 4 GB or 65,535 files is. */
function withZip64End(zip, count) {
  const end = Buffer.from(zip.subarray(-22));
  const end64 = Buffer.alloc(76);
  end64.writeUInt32LE(0x06064b50);
  end64.writeUInt32LE(count, 32);
  end64.writeUInt32LE(end.readUInt32LE(16), 48);
  return Buffer.concat([zip.subarray(0, -22), end64, end.fill(0xff, 8, 20)]);
}

function problemsOf(zip) {
  return outcomesOf('export.zip', zip).map(({ name, problem }) => [
    name,
    problem,
  ]);
}

describe('an archive', () => {
  it('gives the gzipped activities of Strava’s export, and nothing of its other files', () => {
    const zip = zipSync({
      'activities.csv': Buffer.from('Activity ID'),
      'activities/1.gpx': GPX,
      'activities/2.tcx.gz': gzipSync(TCX),
      'activities/3.FIT.gz': gzipSync(FIT),
      '__MACOSX/activities/._1.gpx': Buffer.from('shadow'),
    });

    expect(problemsOf(zip)).toEqual([
      ['1.gpx', undefined],
      ['2.tcx.gz', undefined],
      ['3.FIT.gz', undefined],
    ]);
  });

  it.each([0, 6])(
    'gives all that an archive inside it holds, as in Garmin’s export (level %i)',
    level => {
      const days = Array.from({ length: 40 }, (_, day) => [
        `${day}.gpx`,
        gpxFile({ startedAt: START + day * DAY }),
      ]);
      const inner = streamedZip(Object.fromEntries(days), 6);
      const zip = streamedZip(
        { 'DI_CONNECT/Part1.zip': inner, 'last.fit': FIT },
        level,
      );

      expect(readActivities('export.zip', zip)).toHaveLength(41);
    },
  );

  it('is not read where it holds photos', () => {
    const zip = zipSync(
      { 'media/1.jpg': new Uint8Array(5_000_000), '1.gpx': GPX },
      { level: 0 },
    );
    let bytesRead = 0;

    outcomesOf('export.zip', zip, length => (bytesRead += length));

    expect(bytesRead).toBeLessThan(100_000);
  });

  it('is known without its name', () => {
    expect(readActivities('download', zipSync({ '1.fit': FIT }))).toHaveLength(
      1,
    );
  });

  it('carries on after a bad file', () => {
    const zip = zipSync({ 'cut.gpx': GPX.subarray(0, 900), 'good.fit': FIT });

    expect(problemsOf(zip)).toEqual([
      ['cut.gpx', PROBLEMS.damaged],
      ['good.fit', undefined],
    ]);
  });

  it('is read in the format for very large archives', () => {
    expect(problemsOf(withZip64End(zipSync({ '1.fit': FIT }), 1))).toEqual([
      ['1.fit', undefined],
    ]);
  });

  it('says that a file needs a password', () => {
    const zip = Buffer.from(zipSync({ '1.fit': FIT }));
    zip[zip.lastIndexOf('PK\x01\x02') + 8] = 1;

    expect(problemsOf(zip)).toEqual([['1.fit', PROBLEMS.locked]]);
  });

  it.each([
    [
      'too many files',
      withZip64End(zipSync({ '1.fit': FIT }), 100_001),
      PROBLEMS.tooManyFiles,
    ],
    ['no activity file', zipSync({ 'a.jpg': FIT }), PROBLEMS.emptyArchive],
    [
      'a missing end',
      zipSync({ '1.fit': FIT }).subarray(0, 200),
      PROBLEMS.damaged,
    ],
    [
      'archives four deep',
      [1, 2, 3, 4].reduce(inner => zipSync({ 'export.zip': inner }), FIT),
      PROBLEMS.tooDeep,
    ],
  ])('is refused for %s', (_what, zip, problem) => {
    expect(problemsOf(zip)).toEqual([['export.zip', problem]]);
  });
});

describe.each([
  ['a.gpx', GPX],
  ['a.tcx', TCX],
  ['a.fit', FIT],
  ['a.fit.gz', gzipSync(FIT, { mtime: START })],
  ['a.zip', zipSync({ 'a.gpx': GPX }, { mtime: START })],
])('%s', (name, whole) => {
  const SEEDED = { seed: 14, numRuns: 150 };
  const place = fc.nat(whole.length - 1);

  function totalsOf(bytes) {
    return outcomesOf(name, bytes).flatMap(
      ({ activities, problem }) =>
        problem ??
        activities.map(({ durationMin, distanceKm }) => [
          durationMin,
          distanceKm,
        ]),
    );
  }

  it('gives its whole totals or a message, wherever it is cut', () => {
    const allowed = [
      totalsOf(whole),
      [PROBLEMS.damaged],
      [PROBLEMS.unknownKind],
      [PROBLEMS.noBytes],
    ];
    fc.assert(
      fc.property(place, end => {
        expect(allowed).toContainEqual(totalsOf(whole.subarray(0, end)));
      }),
      SEEDED,
    );
  });

  it('gives sessions that can be saved or a message, however it is altered', () => {
    const byte = fc.oneof(
      fc.nat(255),
      fc.constantFrom(...Buffer.from('0123456789-.e<>')),
    );
    const schema = sessionSchema(Infinity);
    fc.assert(
      fc.property(
        fc.array(fc.tuple(place, byte), { minLength: 1, maxLength: 4 }),
        changes => {
          const altered = Uint8Array.from(whole);
          changes.forEach(([index, value]) => (altered[index] = value));

          const [{ activities, problem }] = outcomesOf(name, altered);

          activities.forEach(activity =>
            schema.validateSync(sessionFrom(activity)),
          );
          expect(Object.values(PROBLEMS).includes(problem)).toBe(
            activities.length === 0,
          );
        },
      ),
      SEEDED,
    );
  });
});
