import type { Camera, Viewport } from '../../../domain/places/camera';

const MAP_PT = { width: 390, height: 540 };
const WORLD_PT_AT_ZOOM_0 = 512;
const RADIANS = Math.PI / 180;

/** What a Mercator map of a phone's size shows through this camera. */
export function viewportOf({ centre, zoom }: Camera): Viewport {
  const degreesPerPt = 360 / (WORLD_PT_AT_ZOOM_0 * 2 ** zoom);
  const halfWidth = (MAP_PT.width / 2) * degreesPerPt;
  const halfHeight = (MAP_PT.height / 2) * degreesPerPt * RADIANS;
  const y = Math.asinh(Math.tan(centre.lat * RADIANS));

  return {
    centre,
    zoom,
    bounds: {
      south: Math.atan(Math.sinh(y - halfHeight)) / RADIANS,
      north: Math.atan(Math.sinh(y + halfHeight)) / RADIANS,
      west: centre.lng - halfWidth,
      east: centre.lng + halfWidth,
    },
  };
}
