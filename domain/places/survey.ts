import { boundsOfGeohash, geohashesCovering } from './geohash';
import { diagonalKm, overlaps, type Bounds } from './geometry';
import { FINEST_CELL, type Cell, type ReadChildren } from './mapCells';

/** A view with more places than this shows counts. */
export const MOST_PLACES_IN_VIEW = 110;
const MOST_CELL_DOCUMENTS = 16;

/** In a smaller view, the finest cells' counts could all be off the screen. */
const SMALLEST_COUNTED_VIEW_KM = 1.5;

/** The cells that hold the places of a view, as fine as one query can give them. */
export async function cellsInView(
  bounds: Bounds,
  readChildren: ReadChildren,
): Promise<Cell[]> {
  const parents = geohashesCovering(bounds, MOST_CELL_DOCUMENTS).map(geohash =>
    geohash.slice(0, FINEST_CELL - 1),
  );
  const cells = await readChildren([...new Set(parents)]);
  return cells.filter(cell => overlaps(bounds, boundsOfGeohash(cell.geohash)));
}

export function isTooCloseForCounts(bounds: Bounds): boolean {
  return diagonalKm(bounds) < SMALLEST_COUNTED_VIEW_KM;
}
