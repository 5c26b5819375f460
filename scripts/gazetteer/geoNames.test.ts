import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { buildIndex } from '../../domain/geo/buildIndex';
import { findLocations } from '../../domain/geo/findLocations';
import { nearestRecordedHeight } from '../../domain/geo/recordedHeights';
import {
  BUILT_IN_FOLDER,
  openIndex,
  writeIndex,
} from '../../functions/src/geo/indexFiles';
import { readLandmarks } from './geoNames';
import { mergedWithWellKnown, readWellKnown } from './wellKnown';

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'geonames-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

function aRow(
  name,
  code,
  { lat = 46.5, lng = 8.5, metres = '', others = '' } = {},
) {
  const start = [name, name, name, others, lat, lng, 'T', code, 'CH', '', 'VS'];
  return [...start, '', '', '', 0, metres, 2340, '', ''].join('\t');
}

function aFile(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

function aDownload(...rows) {
  const table = strToU8(`${rows.join('\n')}\n`);
  return aFile(
    'CH.zip',
    zipSync({ 'readme.txt': strToU8('Hello'), 'CH.txt': table }),
  );
}

function indexesWith(...rows) {
  const added = join(folder, 'landmarks');
  writeIndex(
    added,
    buildIndex(mergedWithWellKnown(readLandmarks([aDownload(...rows)]))),
  );
  return [BUILT_IN_FOLDER, added].map(openIndex);
}

it('takes the landmarks of a download, each with its kind', () => {
  const codes = ['PK', 'HTL', 'PASS', 'LK', 'PPL', 'HUT', 'CLF'];

  const landmarks = readLandmarks([
    aDownload(...codes.map(code => aRow(code, code))),
  ]);

  expect(landmarks.map(({ kind }) => kind)).toEqual([
    'peak',
    'pass',
    'lake',
    'hut',
    'crag',
  ]);
});

it('counts once a landmark that is also in an unpacked file', () => {
  const row = aRow('Testhorn', 'PK');

  expect(
    readLandmarks([aDownload(row), aFile('CH.txt', `${row}\r\n`)]),
  ).toHaveLength(1);
});

it.each([
  ['another table', 'admin1.txt', 'CH.VS\tValais', /Line 1 of .*admin1.txt/],
  ['a download that was cut off', 'CH.zip', 'PK', /Download it again/],
])('refuses %s', (_, name, content, message) => {
  expect(() => readLandmarks([aFile(name, content)])).toThrow(message);
});

it.each([
  [
    'its recorded height',
    '3012',
    { elevationM: 3012, isElevationEstimate: false },
  ],
  [
    'the terrain’s, as an estimate',
    '',
    { elevationM: 2340, isElevationEstimate: true },
  ],
])('finds an added landmark with %s', (_, metres, height) => {
  const indexes = indexesWith(aRow('Testhorn', 'PK', { metres }));

  expect(findLocations(indexes, 'testhorn')).toMatchObject([
    { name: 'Testhorn', kind: 'peak', region: 'Valais', ...height },
  ]);
});

it('finds the recorded height of an added landmark by its position', () => {
  const indexes = indexesWith(aRow('Testhorn', 'PK', { metres: '3012' }));

  expect(
    nearestRecordedHeight(indexes, { lat: 46.5004, lng: 8.5 }, 100),
  ).toMatchObject({
    elevationM: 3012,
  });
});

it.each(['matterhorn', 'das horu'])(
  'lists a well-known summit once for "%s"',
  text => {
    const indexes = indexesWith(
      aRow('Matterhorn', 'MT', { lat: 45.977, lng: 7.659, others: 'Das Horu' }),
    );

    expect(findLocations(indexes, text)).toMatchObject([
      { name: 'Matterhorn' },
    ]);
  },
);

it('has built the whole list of well-known landmarks in', () => {
  const indexes = [openIndex(BUILT_IN_FOLDER)];

  const missing = readWellKnown().filter(({ name, lat, lng, recordedM }) => {
    const [first] = findLocations(indexes, name);
    return (
      first?.lat !== lat || first.lng !== lng || first.elevationM !== recordedM
    );
  });

  expect(missing).toEqual([]);
});
