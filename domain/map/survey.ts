import { maxBy } from '../lists';
import {
  contains,
  distanceKm,
  overlaps,
  type Bounds,
} from '../places/geometry';
import { isNearby } from '../places/nearest';
import { PLACE_KINDS, type PlaceKind, type Position } from '../places/place';
import {
  countsIn,
  WORLD_CELL,
  type Answer,
  type CellCount,
  type HeldCells,
} from './cells';
import { boundsOfGeohash } from './geohash';
import type { PlaceSummary } from './summary';

/** A view that more cells of one size reach into shows their counts. */
const MOST_CELLS_IN_VIEW = 12;
const SAME_POINT_KM = 0.001;

/** Each place in view is either listed or counted. */
export interface Survey extends Answer {
  places: PlaceSummary[];
  /** The cells that were not read. */
  counts: CellCount[];
}

/** Goes down from the world's cell to smaller ones, while few enough are in view. */
export function surveyView(
  held: HeldCells,
  bounds: Bounds,
  kinds: readonly PlaceKind[] = PLACE_KINDS,
  mostCells = MOST_CELLS_IN_VIEW,
): Survey {
  const survey: Survey = { places: [], counts: [], needs: [] };
  let level = [WORLD_CELL];

  while (level.length > 0) {
    const cells = level.flatMap(geohash => held.get(geohash) ?? []);
    const places = cells
      .flatMap(cell => cell.places)
      .filter(place => kinds.includes(place.kind) && contains(bounds, place));
    const inside = cells
      .flatMap(cell => countsIn(cell, kinds))
      .filter(({ geohash }) => overlaps(bounds, boundsOfGeohash(geohash)));
    const goesDown = inside.length <= mostCells;

    survey.needs.push(...level);
    survey.places.push(...places);
    survey.counts.push(
      ...inside.filter(({ geohash }) => !goesDown || !held.has(geohash)),
    );
    level = goesDown ? inside.map(({ geohash }) => geohash) : [];
  }
  return survey;
}

/** A count of one is drawn as a pin, at the very point of its place. */
export function countsOnly(counted: CellCount, place: PlaceSummary): boolean {
  return counted.count === 1 && distanceKm(counted, place) < SAME_POINT_KM;
}

/** A place in the middle of many others, unless the map is empty. */
export function findBusiest(
  held: HeldCells,
  within = WORLD_CELL,
): Answer & { centre?: Position } {
  const cell = held.get(within);
  const fullest = cell && maxBy(countsIn(cell), ({ count }) => count);
  if (fullest) {
    const { centre, needs } = findBusiest(held, fullest.geohash);
    return { centre, needs: [within, ...needs] };
  }
  const places = cell?.places ?? [];
  const crowds = places.map(centre => ({
    centre,
    size: places.filter(place => isNearby(centre, place)).length,
  }));
  return { centre: maxBy(crowds, ({ size }) => size)?.centre, needs: [within] };
}
