import { maxBy } from '../../../domain/lists';
import { areaHolding, MOST_PLACES_IN_AREA } from '../../../domain/map/areas';
import { totalOf } from '../../../domain/map/cells';
import type { PlaceSummary } from '../../../domain/map/summary';
import { surveyView } from '../../../domain/map/survey';
import {
  centreOf,
  formatPosition,
  type Bounds,
} from '../../../domain/places/geometry';
import { ExplainedError } from '../../api/errors';
import type { CoreServices } from '../../services/core';
import type { OfflinePhotos } from '../photos/offlinePhotos';
import type { MapStores } from './mapStores';
import { renewPlaces } from './recheck';

interface Sources {
  map: MapStores;
  services: CoreServices;
  offlinePhotos: OfflinePhotos;
}

/**
 * Keeps a view's places on the phone, then its photos and its map. An area that
 * holds the view already is brought up to date. Tells whether the map finished.
 */
export async function downloadArea(
  { map, services, offlinePhotos }: Sources,
  view: Bounds,
): Promise<boolean> {
  const { server, cache, areas } = map;
  const existing = areaHolding(areas.state.getState().areas, view);
  const bounds = existing?.bounds ?? view;
  const places = await placesIn(map, bounds);
  const placeIds = places.map(place => place.id);
  const landmark = maxBy(places, place => place.saves)?.name;

  const area = {
    id: services.newId(),
    name: `Around ${landmark ?? formatPosition(centreOf(bounds))}`,
    ...existing,
    bounds,
    placeIds,
    createdAt: services.now(),
  };
  return areas.download(area, async () => {
    await renewPlaces(server, cache, placeIds);
    offlinePhotos.ask(photoIdsOf(cache.state.getState().places, placeIds));
  });
}

export function photoIdsOf(
  places: readonly PlaceSummary[],
  ids: Iterable<string>,
): string[] {
  const wanted = new Set(ids);
  return places.flatMap(place => (wanted.has(place.id) ? place.photoIds : []));
}

/** It throws if they are too many to download. */
export async function placesIn(
  { cells }: MapStores,
  bounds: Bounds,
): Promise<PlaceSummary[]> {
  const { places, counts } = await cells.answer(held =>
    surveyView(held, bounds, undefined, MOST_PLACES_IN_AREA),
  );
  if (places.length + totalOf(counts) > MOST_PLACES_IN_AREA) {
    throw new ExplainedError(
      `There are more than ${MOST_PLACES_IN_AREA} places around here. Zoom in and try again.`,
    );
  }
  return places;
}
