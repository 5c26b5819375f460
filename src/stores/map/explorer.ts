import type { GeohashRange } from 'geofire-common';
import { geohashesCovering, rangeOf } from '../../../domain/places/geohash';
import { contains, type Bounds } from '../../../domain/places/geometry';
import { totalOf, type Cell } from '../../../domain/places/mapCells';
import { cellsNearest, SPARE_PLACES } from '../../../domain/places/nearest';
import type { Place, Position } from '../../../domain/places/place';
import {
  cellsInView,
  isTooCloseForCounts,
} from '../../../domain/places/survey';
import { fetchPlacesIn, RANGES_PER_QUERY } from '../../api/map.api';
import type { Server } from '../../api/server';
import type { CellCache } from './cellCache';
import { FRESH_MS, type PlaceCache } from './placeCache';
import { rereadPlaces } from './recheck';

export interface Survey {
  /** Whether the cache now holds every place in the bounds. */
  isComplete: boolean;
  /** What to show for a wide view that has too many places to fetch. */
  counts?: Cell[];
}

/** Fills the cache through bounded queries, reading only what it lacks. */
export interface Explorer {
  survey(bounds: Bounds, mostPlaces: number): Promise<Survey>;
  /** Tells how many places the whole map has. */
  loadNearest(origin: Position, wanted: number): Promise<number>;
}

export function createExplorer(
  server: Server,
  cache: PlaceCache,
  { readChildren }: CellCache,
): Explorer {
  let latestSurvey: Promise<unknown> = Promise.resolve();

  const cached = (): Place[] => cache.state.getState().places;
  const isFresh = ({ id }: Place): boolean => cache.wasReadWithin(id, FRESH_MS);
  const cachedIn = ([start, end]: GeohashRange): Place[] =>
    cached().filter(({ geohash }) => geohash >= start && geohash < end);

  function lacking(cells: Cell[]): GeohashRange[] {
    return cells
      .filter(
        cell => cachedIn(cell.range).filter(isFresh).length !== cell.count,
      )
      .map(cell => cell.range);
  }

  // A cached place that is not where it was may have moved, so ask for it by id.
  function lookFor(missing: Place[]): Promise<void> {
    const ids = missing.map(place => place.id);
    return rereadPlaces(server, cache, ids);
  }

  /** Tells whether that was all of their places. */
  async function load(ranges: GeohashRange[], most: number): Promise<boolean> {
    const found = await fetchPlacesIn(server, ranges, most + 1);
    cache.put(found);
    if (found.length > most) {
      return false;
    }
    const foundIds = new Set(found.map(place => place.id));
    await lookFor(
      ranges.flatMap(cachedIn).filter(place => !foundIds.has(place.id)),
    );
    return true;
  }

  /** Only the last cell can overflow, and it must not crowd out the nearer ones. */
  async function loadNearestFirst(cells: Cell[], most: number): Promise<void> {
    const fitting = totalOf(cells) > most ? cells.slice(0, -1) : cells;
    await load(lacking(fitting), most);
    await load(lacking(cells.slice(fitting.length)), most - totalOf(fitting));
  }

  async function survey(bounds: Bounds, mostPlaces: number): Promise<Survey> {
    const cells = await cellsInView(bounds, readChildren);
    const isCrowded = totalOf(cells) > mostPlaces;
    if (isCrowded && !isTooCloseForCounts(bounds)) {
      return { isComplete: false, counts: cells };
    }
    const ranges = isCrowded
      ? geohashesCovering(bounds, RANGES_PER_QUERY).map(rangeOf)
      : lacking(cells);
    const isComplete = await load(ranges, mostPlaces);
    if (isComplete) {
      await lookFor(
        cached().filter(place => contains(bounds, place) && !isFresh(place)),
      );
    }
    return { isComplete };
  }

  return {
    survey(bounds, mostPlaces) {
      const surveying = survey(bounds, mostPlaces);
      latestSurvey = Promise.allSettled([surveying]);
      return surveying;
    },
    async loadNearest(origin, wanted) {
      const total = totalOf(await readChildren(['']));
      // The view is likely to bring the same places, so it goes first.
      await latestSurvey;
      const cells = await cellsNearest(origin, wanted, readChildren);
      await loadNearestFirst(cells, wanted + SPARE_PLACES);
      return total;
    },
  };
}
