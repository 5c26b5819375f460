import Supercluster from 'supercluster';
import { CLOSEST_ZOOM, offsetOnScreen } from '../places/camera';
import type { PlaceKind, Position } from '../places/place';
import { totalOf, type CellCount } from './cells';
import type { PlaceSummary } from './summary';

/** Markers that are closer than this on the screen become one. */
const CLUSTER_RADIUS_PT = 52;
const COUNT_ZOOM_STEP = 2;

const NAMES_FROM_ZOOM = 12;
export const NAME_SIZE = { width: 112, height: 18 };
const PIN_RADIUS_PT = 20;

export interface Marker extends Position {
  key: string;
  count: number;
  /** Fewer than `count`, where a cell was counted and not read. */
  places: PlaceSummary[];
  /** Only a marker of one place has it. */
  kind?: PlaceKind;
  /** Where a cluster comes apart. Absent if its places share a point. */
  zoomTo?: number;
  showsName?: boolean;
}

/** In the order of their keys, because on iOS a pin vanishes if it changes its turn. */
export function markersOf(
  items: readonly (PlaceSummary | CellCount)[],
  exactZoom: number,
): Marker[] {
  const zoom = Math.max(0, Math.min(Math.round(exactZoom), CLOSEST_ZOOM));
  const index = new Supercluster<Marker>({
    radius: CLUSTER_RADIUS_PT,
    minZoom: zoom,
    maxZoom: CLOSEST_ZOOM,
  }).load(
    items.map(item => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
      properties: { ...markerOf(item), zoomTo: zoom + COUNT_ZOOM_STEP },
    })),
  );

  function clusterAt([lng = 0, lat = 0]: number[], id: number): Marker {
    const members = index.getLeaves(id, Infinity).map(leaf => leaf.properties);
    const apart = index.getClusterExpansionZoom(id);
    return {
      key: `${lat},${lng}`,
      lat,
      lng,
      count: totalOf(members),
      places: members.flatMap(member => member.places),
      zoomTo: apart <= CLOSEST_ZOOM ? apart : undefined,
    };
  }

  const markers = index
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({ geometry, properties }) =>
      'cluster' in properties
        ? clusterAt(geometry.coordinates, properties.cluster_id)
        : properties,
    )
    .sort((one, other) => (one.key < other.key ? -1 : 1));
  return zoom < NAMES_FROM_ZOOM ? markers : withNames(markers, exactZoom);
}

function markerOf(item: PlaceSummary | CellCount): Marker {
  const { lat, lng } = item;
  if ('id' in item) {
    return {
      key: item.id,
      lat,
      lng,
      count: 1,
      places: [item],
      kind: item.kind,
    };
  }
  const kind = item.count === 1 ? item.kinds[0] : undefined;
  return { key: item.geohash, lat, lng, count: item.count, places: [], kind };
}

/** A name goes under its pin, unless it would cover another marker or name. */
function withNames(markers: Marker[], zoom: number): Marker[] {
  const named = new Set<Marker>();

  function wouldCover(marker: Marker, other: Marker): boolean {
    const { right, down } = offsetOnScreen(marker, other, zoom);
    const coversPin =
      Math.abs(right) < NAME_SIZE.width / 2 + PIN_RADIUS_PT &&
      down > 0 &&
      down < NAME_SIZE.height + 2 * PIN_RADIUS_PT;
    const coversName =
      named.has(other) &&
      Math.abs(right) < NAME_SIZE.width &&
      Math.abs(down) < NAME_SIZE.height;
    return coversPin || coversName;
  }

  for (const marker of markers.filter(({ count }) => count === 1)) {
    if (!markers.some(other => wouldCover(marker, other))) {
      named.add(marker);
    }
  }
  return markers.map(marker => ({ ...marker, showsName: named.has(marker) }));
}
