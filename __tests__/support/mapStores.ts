import { mapDeviceStandIns } from '../../dev/standIns/map/device';
import { viewportOf } from '../../dev/standIns/map/viewport';
import { wrapBounds } from '../../domain/places/geometry';
import { MOST_PLACES_IN_VIEW } from '../../domain/places/survey';
import { openMapStores } from '../../src/stores/map/mapStores';
import { visitorsPhone } from './phones';

/** The map's stores on a phone without screens. */
export function aMap(runtime = visitorsPhone()) {
  const phone = { ...runtime.phone, ...mapDeviceStandIns() };
  const gone = [];
  const stores = openMapStores(phone, runtime, place => gone.push(place));

  return {
    ...stores,
    phone,
    gone,
    server: runtime.server,
    cached: () => stores.cache.state.getState().places,
    look: (centre, zoom) =>
      stores.explorer.survey(
        wrapBounds(viewportOf({ centre, zoom }).bounds),
        MOST_PLACES_IN_VIEW,
      ),
  };
}
