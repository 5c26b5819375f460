import { viewportOf } from '../../dev/standIns/map/viewport';
import { wrapBounds } from '../../domain/places/geometry';
import { MOST_PLACES_IN_VIEW } from '../../domain/places/survey';
import { visitorsPhone } from './phones';

/** The map's stores on a phone without screens. */
export function aMap(runtime = visitorsPhone()) {
  const stores = runtime.workspace.getState().map;

  return {
    ...stores,
    phone: runtime.phone,
    cached: () => stores.cache.state.getState().places,
    look: (centre, zoom) =>
      stores.explorer.survey(
        wrapBounds(viewportOf({ centre, zoom }).bounds),
        MOST_PLACES_IN_VIEW,
      ),
  };
}
