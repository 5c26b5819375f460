import Supercluster from 'supercluster';
import { CLOSEST_ZOOM, type Viewport } from './camera';
import type { CellCount } from './mapCells';
import type { Place, Position } from './place';

/** Markers that are closer than this on the screen become one. */
const CLUSTER_RADIUS_PT = 52;
const COUNT_ZOOM_STEP = 2;

export interface Marker extends Position {
  count: number;
  /** A marker with a place is that place's pin. */
  place?: Place;
  /** Where a cluster comes apart. Absent if its places share a point. */
  zoomTo?: number;
}

interface Counted {
  count: number;
}
interface Point extends Counted {
  place?: Place;
}

export type MarkerIndex = Supercluster<Point, Counted>;

export function indexMarkers(
  items: readonly (Place | CellCount)[],
): MarkerIndex {
  return new Supercluster<Point, Counted>({
    radius: CLUSTER_RADIUS_PT,
    maxZoom: CLOSEST_ZOOM,
    map: ({ count }) => ({ count }),
    reduce(total, { count }) {
      total.count += count;
    },
  }).load(
    items.map(item => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
      properties:
        'count' in item ? { count: item.count } : { count: 1, place: item },
    })),
  );
}

export function markersIn(index: MarkerIndex, viewport: Viewport): Marker[] {
  const { west, south, east, north } = viewport.bounds;
  const zoom = Math.min(Math.round(viewport.zoom), CLOSEST_ZOOM);

  return index
    .getClusters([west, south, east, north], zoom)
    .map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      if (!('cluster' in properties)) {
        return { lat, lng, ...properties, zoomTo: zoom + COUNT_ZOOM_STEP };
      }
      const apart = index.getClusterExpansionZoom(properties.cluster_id);
      const zoomTo = apart <= CLOSEST_ZOOM ? apart : undefined;
      return { lat, lng, count: properties.count, zoomTo };
    });
}
