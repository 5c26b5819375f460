import { viewportOf } from '../../dev/standIns/map/viewport';
import { surveyView } from '../../domain/map/survey';
import { wrapBounds } from '../../domain/places/geometry';
import { downloadArea } from '../../src/stores/map/downloadArea';
import { visitorsPhone } from './phones';

/** The map's stores on a phone without screens. */
export function aMap(runtime = visitorsPhone()) {
  const workspace = runtime.workspace.getState();
  const { map } = workspace;
  const viewOf = (centre, zoom = 11) =>
    wrapBounds(viewportOf({ centre, zoom }).bounds);

  return {
    ...map,
    phone: runtime.phone,
    cached: () => map.cache.state.getState().places,
    listedAreas: () => map.areas.state.getState().areas,
    look: (centre, zoom?) =>
      map.cells.answer(held => surveyView(held, viewOf(centre, zoom))),
    download: (centre, zoom?) => downloadArea(workspace, viewOf(centre, zoom)),
  };
}
