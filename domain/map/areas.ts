import { sizeOnScreen } from '../places/camera';
import { encloses, type Bounds } from '../places/geometry';

export const LARGEST_AREA_KM = 100;
export const MOST_PLACES_IN_AREA = 500;

/** Mapbox sends the close zooms in packs, one for each tile of this zoom. */
const PACK_ZOOM = 11;
const TILE_PT = 512;
const BYTES_PER_PACK = 2e6;
/** The style, its fonts and the wide zooms. */
const BYTES_FOR_ANY_AREA = 15e6;

/** A rough figure: Mapbox tells the real one only once it has downloaded. */
export function estimateMapBytes(bounds: Bounds): number {
  const { width, height } = sizeOnScreen(bounds, PACK_ZOOM);
  const packs = (width / TILE_PT + 1) * (height / TILE_PT + 1);
  return BYTES_FOR_ANY_AREA + packs * BYTES_PER_PACK;
}

/** "24 MB" */
export function formatMegabytes(bytes: number): string {
  return `${Math.ceil(bytes / 1e6)} MB`;
}

/** The area that already holds all of this view. */
export function areaHolding<Area extends { bounds: Bounds }>(
  areas: Area[],
  view: Bounds,
): Area | undefined {
  return areas.find(area => encloses(area.bounds, view));
}
