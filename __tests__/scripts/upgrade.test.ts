import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { readFileSync } from 'node:fs';
import { fromCellDocument } from '../../domain/map/cellDocuments';
import { authorKeyOf } from '../../domain/places/authorKey';
import { FIRESTORE_EMULATOR } from '../support/backstage';
import { runScript } from '../support/commands';

// The command rewrites a whole project, so it gets one of its own.
const projectId = 'demo-upgrade';
const UID = 'member';
const PLACE_IDS = [`${UID}-place`, `${UID}-saved`];
const db = getFirestore(initializeApp({ projectId }, projectId));

async function storeSample() {
  const text = readFileSync('__tests__/data/stored-1.0.0.json', 'utf8');
  const { firestore } = JSON.parse(text.replaceAll('<uid>', UID));
  const documents = `projects/${projectId}/databases/(default)/documents`;
  const writes = Object.entries(firestore).map(([path, fields]) => ({
    update: { name: `${documents}/${path}`, fields },
  }));
  await fetch(`${FIRESTORE_EMULATOR}/v1/${documents}:commit`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ writes }),
  });

  // 1.0.0 counted a place in cells of every size.
  const bivouac = { count: 1, latSum: -27_987_293, lngSum: -123_840_580 };
  await db.doc('mapCells/world').set({ children: { 3: { bivouac } } });
  await db.doc('mapCells/3').set({ children: { 35: { bivouac } } });
}

async function stored(collection) {
  const { docs } = await db.collection(collection).get();
  return Object.fromEntries(
    docs.map(document => [document.id, document.data()]),
  );
}

async function everything() {
  const collections = await db.listCollections();
  return Promise.all(collections.map(({ id }) => stored(id)));
}

beforeAll(async () => {
  process.env.GCLOUD_PROJECT = projectId;
  await storeSample();
  await runScript('data:upgrade');
});

it('lists the places of 1.0.0 in the map’s cells', async () => {
  const { world } = await stored('mapCells');

  expect(fromCellDocument('world', world).places).toContainEqual(
    expect.objectContaining({
      name: 'Lake Ridge',
      authorKey: authorKeyOf(UID),
    }),
  );
});

it('removes the counts of 1.0.0', async () => {
  expect(await stored('mapCells')).toEqual({
    world: { places: expect.anything() },
  });
});

it('files the places for search', async () => {
  expect(Object.keys(await stored('placeSearch'))).toEqual(PLACE_IDS);
});

it.each(['authorId', 'createdAt', 'searchTerms'])(
  'takes %s out of what is public',
  async field => {
    const places = await stored('places');

    expect(places[PLACE_IDS[0]]).not.toHaveProperty(field);
  },
);

it('gives each place the revision that phones check their copies by', async () => {
  const places = Object.values(await stored('places'));

  expect(places.map(place => place.revision)).toEqual([1, 1]);
});

it('changes nothing when it is repeated', async () => {
  const before = await everything();

  await runScript('data:upgrade');

  expect(await everything()).toEqual(before);
});
