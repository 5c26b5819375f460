import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { db } from '../../functions/src/firebase';
import { changePlace } from '../../functions/src/places/store';
import { importPoints } from '../../scripts/placeImport/importPoints';
import { afterThisTest } from '../support/cleanUp';
import { runScript } from '../support/commands';
import {
  aMember,
  metresNorthOf,
  publishAs,
  somewhereRemote,
} from '../support/places';

let source;
let hut;
beforeEach(() => {
  source = { kind: 'bivouac', credit: `Test data ${crypto.randomUUID()}` };
  hut = { name: 'Stone Hut', elevationM: 2270, ...somewhereRemote() };
});

async function importedPlaces() {
  const { docs } = await db
    .collection('places')
    .where('credit', '==', source.credit)
    .get();
  return docs.map(place => place.data());
}

async function fileOf(points) {
  const folder = await mkdtemp(join(tmpdir(), 'ridgeward-'));
  afterThisTest(() => rm(folder, { recursive: true }));
  const features = points.map(({ name, lat, lng }) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: { name },
  }));
  const path = join(folder, 'places.geojson');
  await writeFile(
    path,
    JSON.stringify({ type: 'FeatureCollection', features }),
  );
  return path;
}

it('keeps a recorded height', async () => {
  await importPoints([hut], source);

  expect(await importedPlaces()).toMatchObject([
    { ...hut, ...source, isElevationEstimate: false },
  ]);
});

it('estimates a height that was not recorded', async () => {
  await importPoints([{ ...hut, elevationM: undefined }], source);

  expect(await importedPlaces()).toMatchObject([{ isElevationEstimate: true }]);
});

it('gives a place no author and no difficulty', async () => {
  await importPoints([hut], source);

  const [{ authorId, difficulty }] = await importedPlaces();
  expect([authorId, difficulty]).toEqual([undefined, undefined]);
});

it('keeps the first of two duplicates in one file', async () => {
  await importPoints([hut, { ...hut, ...metresNorthOf(hut, 1) }], source);

  expect(await importedPlaces()).toMatchObject([hut]);
});

it('skips a duplicate of a member’s place', async () => {
  await publishAs(await aMember(), hut);

  expect(await importPoints([hut], source)).toMatchObject([
    { outcome: 'skipped', reason: expect.stringContaining('duplicate') },
  ]);
});

it('changes nothing when it runs again', async () => {
  await importPoints([hut], source);
  const first = await importedPlaces();

  expect(await importPoints([hut], source)).toMatchObject([
    { outcome: 'earlier' },
  ]);
  expect(await importedPlaces()).toEqual(first);
});

it('does not bring back a place that was deleted', async () => {
  await importPoints([hut], source);
  const [{ id }] = await importedPlaces();
  await changePlace(id, () => undefined);

  await importPoints([hut], source);

  expect(await importedPlaces()).toEqual([]);
});

describe('the command', () => {
  it('says what it skipped and why', async () => {
    const file = await fileOf([
      hut,
      { ...hut, name: 'K2' },
      { ...hut, lat: 91 },
    ]);

    const { stdout } = await runScript(
      'places:import',
      file,
      '--kind=bivouac',
      `--credit=${source.credit}`,
    );

    expect(stdout.trim().split('\n')).toEqual([
      'Skipped feature 2, "K2": Use at least 3 characters for the name.',
      'Skipped feature 3, "Stone Hut": The latitude must be from −90 to 90.',
      '1 place added, 0 imported before, 2 skipped.',
    ]);
  });

  it('asks for a credit', async () => {
    const run = runScript('places:import', await fileOf([hut]), '--kind=spot');

    await expect(run).rejects.toThrow('--credit "<source and licence>"');
  });
});
