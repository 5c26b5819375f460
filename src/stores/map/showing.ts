import { asOneCell, knownPlaces } from '../../../domain/map/cells';
import { passesFilters } from '../../../domain/map/filters';
import type { Origin } from '../../../domain/map/format';
import { findNearest, type Question } from '../../../domain/map/nearest';
import type { PlaceSummary } from '../../../domain/map/summary';
import { cameraAround, PLACE_ZOOM } from '../../../domain/places/camera';
import { NEARBY_KM } from '../../../domain/places/nearest';
import type { MapStores } from './mapStores';
import { wasMoved } from './opening';
import { renewShown } from './upkeep';

const PLACES_BROUGHT_INTO_VIEW = 3;

export function showPlace(stores: MapStores, place: PlaceSummary): void {
  const { id, kind, lat, lng } = place;
  // It may be newer than the cell that the phone holds.
  renewShown(stores);
  stores.state.setState(({ filters }) => ({
    camera: { centre: { lat, lng }, zoom: PLACE_ZOOM },
    filters: { ...filters, kinds: [...new Set([...filters.kinds, kind])] },
    shownPlaceId: id,
  }));
}

/** Marks it at once, then widens the view to the nearest places, unless the user has moved on. */
export async function showLandmark(
  stores: MapStores,
  { lat, lng, name }: Required<Origin>,
): Promise<void> {
  const { state, cells, cache } = stores;
  const landmark = { lat, lng, name };
  const camera = cameraAround(landmark, []);
  state.setState({ landmark, camera, shownPlaceId: undefined });

  const { filters, viewport: viewportBefore } = state.getState();
  const question: Question = {
    origin: landmark,
    matches: place => passesFilters(place, filters),
    kinds: filters.kinds,
    pages: 1,
    enoughKm: NEARBY_KM,
  };
  const { places } = await cells
    .answer(held => findNearest(held, question))
    .catch(() => {
      const { places: whole } = cache.state.getState();
      const known = knownPlaces(cells.state.getState(), whole);
      return findNearest(asOneCell(known), question);
    });

  const hasArrived = state.getState().viewport !== viewportBefore;
  if (state.getState().camera === camera && !(hasArrived && wasMoved(stores))) {
    const nearest = places.slice(0, PLACES_BROUGHT_INTO_VIEW);
    state.setState({ camera: cameraAround(landmark, nearest) });
  }
}
