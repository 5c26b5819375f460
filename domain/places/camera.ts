import { degreesToRadians } from 'geofire-common';
import { centreOf, widthDeg, wrapLng, type Bounds } from './geometry';
import type { Position } from './place';

export interface Camera {
  centre: Position;
  zoom: number;
  /** Only for a move made on the map itself: iOS does not animate a covered map. */
  isAnimated?: boolean;
}

/** What a camera shows on this phone's screen. */
export interface Viewport extends Camera {
  bounds: Bounds;
}

export const REGION_ZOOM = 9;
export const VALLEY_ZOOM = 11;
export const PLACE_ZOOM = 13;
export const CLOSEST_ZOOM = 18;

export const WHOLE_WORLD: Camera = { centre: { lat: 30, lng: 0 }, zoom: 1 };

/** In screen points. */
export interface Size {
  width: number;
  height: number;
}

const WORLD_PT_AT_ZOOM_0 = 512;

/** How far north a Mercator map draws a latitude, in degrees of the equator. */
function mercatorY(lat: number): number {
  return (Math.asinh(Math.tan(degreesToRadians(lat))) * 180) / Math.PI;
}

function ptPerDegree(zoom: number): number {
  return (WORLD_PT_AT_ZOOM_0 * 2 ** zoom) / 360;
}

/** How far right of one position and below it the map draws another, in points. */
export function offsetOnScreen(
  from: Position,
  to: Position,
  zoom: number,
): { right: number; down: number } {
  return {
    right: wrapLng(to.lng - from.lng) * ptPerDegree(zoom),
    down: (mercatorY(from.lat) - mercatorY(to.lat)) * ptPerDegree(zoom),
  };
}

export function sizeOnScreen(bounds: Bounds, zoom: number): Size {
  return {
    width: widthDeg(bounds) * ptPerDegree(zoom),
    height:
      (mercatorY(bounds.north) - mercatorY(bounds.south)) * ptPerDegree(zoom),
  };
}

/** The closest camera that shows all of the bounds in this much room. */
export function cameraOn(bounds: Bounds, room: Size): Camera {
  const { width, height } = sizeOnScreen(bounds, 0);
  const scale = Math.min(room.width / width, room.height / height);
  return { centre: centreOf(bounds), zoom: Math.log2(scale) };
}

/** How far from the centre a pin is clear of the controls, on a small phone too. */
const CLEAR_RADIUS_PT = 90;

/** A valley's view of the centre, widened until it shows the others too. */
export function cameraAround(centre: Position, others: Position[]): Camera {
  const zooms = others.map(other => {
    const { right, down } = offsetOnScreen(centre, other, 0);
    return Math.log2(CLEAR_RADIUS_PT / Math.hypot(right, down));
  });
  return {
    centre,
    zoom: Math.max(0, Math.min(VALLEY_ZOOM, ...zooms)),
  };
}
