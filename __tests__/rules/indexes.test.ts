import { DEMO_FIREBASE } from '../../dev/emulators/connection';
import declared from '../../firestore.indexes.json';
import { fetchRevisionTotal, fetchVisiblePlaces } from '../../src/api/map.api';
import { fetchQueuePage } from '../../src/api/moderation.api';
import { searchPlaces } from '../../src/api/search.api';
import { FIRESTORE_EMULATOR } from '../support/backstage';
import { aMemberWithEverything } from '../support/fullAccount';
import { aModerator } from '../support/places';

/** Firestore serves any mix of `==` filters on these with no composite index. */
const ONLY_MATCHED =
  /^(state|id|authorId|authorKey|authorName|terms\..*|place\.authorKey)$/;

function describeIndex(collectionGroup, queryScope, fields) {
  const parts = fields.map(
    ({ fieldPath, order, arrayConfig }) =>
      `${fieldPath} ${order ?? arrayConfig}`,
  );
  return `${queryScope} ${collectionGroup}: ${parts.join(', ')}`;
}

/** The emulator needs no index, but lists those that every test's queries would. */
async function indexesNeeded() {
  const project = `projects/${DEMO_FIREBASE.projectId}`;
  const usage = await fetch(
    `${FIRESTORE_EMULATOR}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  return (await usage.json()).reports.flatMap(({ index }) => {
    const fields = index.fields.filter(
      ({ fieldPath }) => fieldPath !== '__name__',
    );
    return fields.every(({ fieldPath }) => ONLY_MATCHED.test(fieldPath))
      ? []
      : describeIndex(index.name.split('/').at(-3), index.queryScope, fields);
  });
}

function indexesDeclared() {
  return [
    ...declared.indexes.map(index =>
      describeIndex(index.collectionGroup, index.queryScope, index.fields),
    ),
    ...declared.fieldOverrides.flatMap(
      ({ collectionGroup, fieldPath, indexes }) =>
        indexes.map(({ queryScope, order }) =>
          describeIndex(collectionGroup, queryScope, [{ fieldPath, order }]),
        ),
    ),
  ];
}

it('declares every index that the queries need, and no other', async () => {
  await aMemberWithEverything();
  const { server } = await aModerator();
  await fetchRevisionTotal(server, ['a', 'b']);
  await fetchVisiblePlaces(server, ['a', 'b']);
  await searchPlaces(server, 'lake ridge');
  await fetchQueuePage(server, 'reported');
  await fetchQueuePage(server, 'hidden');

  expect((await indexesNeeded()).sort()).toEqual(indexesDeclared().sort());
});
