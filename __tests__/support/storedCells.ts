import {
  fromCellDocument,
  toCellDocument,
} from '../../domain/map/cellDocuments';
import { cellsOf, countsIn } from '../../domain/map/cells';
import { geohashOf } from '../../domain/map/geohash';
import { mapCells, splitCells } from '../../functions/src/map/cellStore';

/** The cell that `anEmptyValley` keeps for one test. */
const cellOf = valley => geohashOf(valley, 3);

function contentOf(cells) {
  const contents = cells.map(cell => [
    cell.geohash,
    {
      ...toCellDocument(cell).places,
      ...Object.fromEntries(
        countsIn(cell).map(child => [child.geohash, child]),
      ),
    },
  ]);
  return Object.fromEntries(contents);
}

/** For more places than one cell lists, so that no other test's share their cells. */
export async function expectCellsToHold(valley, places) {
  const { docs } = await mapCells.get();
  const stored = docs
    .filter(({ id }) => id.startsWith(cellOf(valley)))
    .map(document => fromCellDocument(document.id, document.data()));

  expect(contentOf(stored)).toEqual(contentOf(cellsOf(places, cellOf(valley))));
}

/** The documents that lie in the valley's cell, or count it. */
export async function tracesOf(valley) {
  const documents = [
    ...(await mapCells.get()).docs,
    ...(await splitCells.get()).docs,
  ];
  return documents
    .filter(
      one =>
        one.id.startsWith(cellOf(valley)) ||
        one.get('children')?.[cellOf(valley)],
    )
    .map(one => one.ref.path);
}
