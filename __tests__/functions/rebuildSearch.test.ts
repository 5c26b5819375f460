import { aPlace } from '../support/aPlace';

// A rebuild touches every place, so these tests get a database of their own.
process.env.GCLOUD_PROJECT = 'demo-rebuild-search';
delete process.env.FIREBASE_CONFIG;
const { db } = require('../../functions/src/firebase');
const { asNamesake, listOf } = require('../../functions/src/places/names');
const { changePlace } = require('../../functions/src/places/store');
const { rebuildSearch } = require('../../functions/src/search/rebuild');

const roof = aPlace({ name: 'Roof 7a+' });
const hidden = aPlace({ state: 'hidden' });

beforeAll(async () => {
  for (const collection of await db.listCollections()) {
    await db.recursiveDelete(collection);
  }
  // As release 1.0.0 stored them.
  for (const place of [roof, hidden]) {
    await db
      .doc(`places/${place.id}`)
      .set({ ...place, searchTerms: { r: true } });
  }
  await listOf({ ...roof, name: 'Roof 7a' }).set({
    places: [asNamesake(roof)],
  });

  await rebuildSearch();
  await rebuildSearch();
});

it('files only the visible places for search', async () => {
  const { docs } = await db.collection('placeSearch').get();

  expect(docs.map(entry => entry.id)).toEqual([roof.id]);
});

it('takes the terms out of the place that phones download', async () => {
  const stored = await db.doc(`places/${roof.id}`).get();

  expect(stored.data()).toEqual(roof);
});

it('lets "Roof 7a" be added beside an earlier "Roof 7a+"', async () => {
  const easier = aPlace({ name: 'Roof 7a' });

  await expect(changePlace(easier.id, () => easier)).resolves.toBeUndefined();
});

it('still refuses a duplicate of an earlier place', async () => {
  const twin = aPlace({ name: 'roof 7A+' });

  await expect(changePlace(twin.id, () => twin)).rejects.toThrow('duplicate');
});
