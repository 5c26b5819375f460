import { asOneCell, knownPlaces } from '../../../domain/map/cells';
import { passesFilters } from '../../../domain/map/filters';
import { findNearest, type Question } from '../../../domain/map/nearest';
import type { PlaceSummary } from '../../../domain/map/summary';
import { cameraAround, type Camera } from '../../../domain/places/camera';
import { diagonalKm, distanceKm } from '../../../domain/places/geometry';
import { NEARBY_KM } from '../../../domain/places/nearest';
import type { Position } from '../../../domain/places/place';
import type { MapStores } from './mapStores';

/** Of the view's diagonal. A smaller shift is the map settling, not the user. */
const LEAST_MOVE = 0.02;
/** In zoom levels. Places that need less are in view already. */
const LEAST_WIDENING = 0.5;

/** Widens a camera that was just set to show the nearest places, unless the user moves on first. */
export async function widenToPlaces(
  stores: MapStores,
  camera: Camera,
  placeCount: number,
): Promise<void> {
  const { state, live } = stores;
  const shownBefore = live.viewport;
  const places = await nearestPlaces(stores, camera.centre);
  const wider = cameraAround(camera.centre, places.slice(0, placeCount));

  const hasMovedOn =
    state.getState().camera !== camera ||
    (live.viewport !== shownBefore && wasMoved(stores));
  if (!hasMovedOn && camera.zoom - wider.zoom > LEAST_WIDENING) {
    state.setState({ camera: wider });
  }
}

/** Whether the user has taken the map away from where it was sent. */
export function wasMoved({ state, live: { viewport } }: MapStores): boolean {
  const { camera } = state.getState();
  if (!camera || !viewport) {
    return false;
  }
  const shiftKm = distanceKm(camera.centre, viewport.centre);
  return shiftKm > LEAST_MOVE * diagonalKm(viewport.bounds);
}

async function nearestPlaces(
  { state, cells, cache }: MapStores,
  origin: Position,
): Promise<PlaceSummary[]> {
  const { filters } = state.getState();
  const question: Question = {
    origin,
    matches: place => passesFilters(place, filters),
    kinds: filters.kinds,
    pages: 1,
    enoughKm: NEARBY_KM,
  };
  try {
    return (await cells.answer(held => findNearest(held, question))).places;
  } catch {
    const whole = cache.state.getState().places;
    const known = knownPlaces(cells.state.getState(), whole);
    return findNearest(asOneCell(known), question).places;
  }
}
