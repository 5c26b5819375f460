import { maxBy } from '../../../domain/lists';
import {
  centreOf,
  contains,
  formatPosition,
  type Bounds,
} from '../../../domain/places/geometry';
import type { Place } from '../../../domain/places/place';
import { ExplainedError } from '../../api/errors';
import type { Server } from '../../api/server';
import type { CoreServices } from '../../services/core';
import type { MapStores } from './mapStores';
import { rereadPlaces } from './recheck';

export const LARGEST_AREA_KM = 100;
const MOST_PLACES_IN_AREA = 500;

/** Keeps the places of an area on the phone, then its map. Tells whether it finished. */
export async function downloadArea(
  { explorer, cache, areas }: MapStores,
  { now, newId }: CoreServices,
  server: Server,
  bounds: Bounds,
): Promise<boolean> {
  const inArea = (): Place[] =>
    cache.state.getState().places.filter(place => contains(bounds, place));
  const idsInArea = (): string[] => inArea().map(place => place.id);

  // This makes them the newest, so that the rest cannot push them out of the cache.
  await rereadPlaces(server, cache, idsInArea());
  const { isComplete } = await explorer.survey(bounds, MOST_PLACES_IN_AREA);
  if (!isComplete) {
    throw new ExplainedError(
      `There are more than ${MOST_PLACES_IN_AREA} places around here. Zoom in and try again.`,
    );
  }
  const landmark = maxBy(inArea(), place => place.saves)?.name;

  return areas.download({
    id: newId(),
    name: `Around ${landmark ?? formatPosition(centreOf(bounds))}`,
    bounds,
    placeIds: idsInArea(),
    createdAt: now(),
  });
}
