import { createHash } from 'node:crypto';
import { Transaction } from 'firebase-admin/firestore';
import { newPlace } from '../../domain/places/editing';
import { db } from '../../functions/src/firebase';
import { changePlace } from '../../functions/src/places/store';
import { importPoints } from '../../scripts/placeImport/importPoints';
import { takeBack } from '../../scripts/placeImport/takeBack';
import { afterThisTest } from '../support/cleanUp';
import { runScript } from '../support/commands';
import { fileOf } from '../support/geoJson';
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

async function hideImported() {
  const [{ id }] = await importedPlaces();
  await changePlace(id, place => ({
    ...place,
    state: 'hidden',
    hiddenBy: ['moderator'],
  }));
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

it('writes each of the map’s cells once for a batch', async () => {
  const huts = Array.from({ length: 20 }, (_, number) => ({
    ...hut,
    name: `Hut ${number}`,
  }));
  const set = jest.spyOn(Transaction.prototype, 'set');
  afterThisTest(() => set.mockRestore());

  await importPoints(huts, source);

  const written = set.mock.calls.map(([document]) => document.path);
  expect(written.filter(path => path === 'mapCells/world')).toHaveLength(1);
});

describe('a second run', () => {
  it('corrects the kind', async () => {
    await importPoints([hut], { ...source, kind: 'spot' });
    const [{ id }] = await importedPlaces();

    await importPoints([hut], source);

    expect(await importedPlaces()).toMatchObject([{ id, kind: 'bivouac' }]);
  });

  it('corrects the credit', async () => {
    await importPoints([hut], { ...source, credit: 'Tset data' });

    await importPoints([hut], source);

    expect(await importedPlaces()).toHaveLength(1);
  });

  it('leaves a hidden place hidden', async () => {
    await importPoints([hut], { ...source, kind: 'spot' });
    await hideImported();

    await importPoints([hut], source);

    expect(await importedPlaces()).toMatchObject([{ state: 'hidden' }]);
  });
});

describe('after an import by release 1.0.0', () => {
  async function importedThenAs(kind) {
    const id = createHash('sha256')
      .update(`${kind}:stonehut@${hut.lat},${hut.lng}`)
      .digest('hex')
      .slice(0, 24);
    const place = newPlace({ ...hut, id, kind, description: '', tags: [] }, 0);
    await changePlace(id, () => ({ ...place, credit: source.credit }));
    return id;
  }

  it('corrects its place, and gives it the file’s facts', async () => {
    const id = await importedThenAs('spot');
    const facts = { shelter: 'hut' };

    await importPoints([{ ...hut, facts }], source);

    expect(await importedPlaces()).toMatchObject([
      { id, kind: 'bivouac', facts },
    ]);
  });

  it('removes the double that a corrected kind left then', async () => {
    await importedThenAs('spot');
    const id = await importedThenAs('bivouac');

    await importPoints([hut], source);

    expect(await importedPlaces()).toMatchObject([{ id }]);
  });

  it('does not bring back a place that was deleted', async () => {
    await changePlace(await importedThenAs('bivouac'), () => undefined);

    await importPoints([hut], source);

    expect(await importedPlaces()).toEqual([]);
  });

  it('can take it back', async () => {
    await importedThenAs('spot');

    await takeBack({ points: [hut] });

    expect(await importedPlaces()).toEqual([]);
  });
});

describe('taking an import back', () => {
  beforeEach(() => importPoints([hut], source));

  it('removes only the places of that file', async () => {
    await importPoints([{ ...hut, name: 'Other Hut' }], source);

    await takeBack({ points: [hut] });

    expect(await importedPlaces()).toMatchObject([{ name: 'Other Hut' }]);
  });

  it('needs only the credit', async () => {
    const { stdout } = await runScript(
      'places:import',
      '--undo',
      `--credit=${source.credit}`,
    );

    expect(stdout.trim()).toBe('1 place removed.');
    expect(await importedPlaces()).toEqual([]);
  });

  it('lets the file be imported again', async () => {
    await takeBack({ points: [hut] });

    expect(await importPoints([hut], source)).toMatchObject([
      { outcome: 'added' },
    ]);
  });

  it('is no way round a moderator’s hiding', async () => {
    await hideImported();
    await takeBack({ points: [hut] });

    await importPoints([hut], source);

    expect(await importedPlaces()).toEqual([]);
  });
});

describe('the command', () => {
  it('fails with one message for a projected file', async () => {
    const file = await fileOf([hut], { properties: { name: 'EPSG:2154' } });

    const run = runScript(
      'places:import',
      file,
      '--kind=spot',
      '--credit=Test',
    );

    await expect(run).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining('crs is EPSG:2154'),
    });
  });

  it('says what it skipped or estimated, and why', async () => {
    const file = await fileOf([
      { ...hut, ele: '~2450' },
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
      'Kept feature 1, "Stone Hut": Its height, "~2450", is unclear, so it gets an estimate.',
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
