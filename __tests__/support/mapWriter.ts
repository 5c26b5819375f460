import { inChunks } from '../../domain/lists';
import { db } from '../../functions/src/firebase';
import { planCellWrites } from '../../functions/src/map/cellWrites';
import { tidyCells } from '../../functions/src/map/tidyCells';
import { readPlaces, writePlace } from '../../functions/src/places/documents';
import { upgradeThese } from '../../functions/src/places/upgrade';

export async function addPlaces(places) {
  for (const some of inChunks(places, 200)) {
    await store(() => some.map(after => ({ after })));
  }
}

export function changePlaces(ids, fields) {
  return store(async transaction =>
    (await readPlaces(transaction, ids)).map(before => ({
      before,
      after: fields && { ...before, ...fields },
    })),
  );
}

export async function upgradePlaces(ids) {
  await upgradeThese(ids);
  await addPlaces(await readPlaces(db, ids));
}

/** Goes through the server's own cell writer, and skips its checks. */
async function store(changesIn) {
  const resized = await db.runTransaction(async transaction => {
    const changes = await changesIn(transaction);
    const cells = await planCellWrites(transaction, changes);
    cells.write();
    for (const { before, after } of changes) {
      await writePlace(transaction, before, after);
    }
    return cells.resized;
  });
  await tidyCells(resized);
}
