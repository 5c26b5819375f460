import type { Origin } from '../../../domain/map/format';
import type { PlaceSummary } from '../../../domain/map/summary';
import { PLACE_ZOOM, VALLEY_ZOOM } from '../../../domain/places/camera';
import type { MapStores } from './mapStores';
import { renewShown } from './upkeep';
import { widenToPlaces } from './widening';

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

export function showLandmark(
  stores: MapStores,
  { lat, lng, name }: Required<Origin>,
): void {
  const camera = { centre: { lat, lng }, zoom: VALLEY_ZOOM };
  const landmark = { lat, lng, name };
  stores.state.setState({ landmark, camera, shownPlaceId: undefined });
  widenToPlaces(stores, camera, PLACES_BROUGHT_INTO_VIEW);
}
