import type { Bounds } from './geometry';
import type { Position } from './place';

export interface Camera {
  centre: Position;
  zoom: number;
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
