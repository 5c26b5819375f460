import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { Camera, Viewport } from '../../domain/places/camera';
import type { Bounds } from '../../domain/places/geometry';
import type { Position } from '../../domain/places/place';

/** Longitudes come as the map has them, so they may lie beyond ±180°. */
export interface MapViewProps {
  /** Each new object moves the map, also back to where it was sent before. */
  camera: Camera;
  /** How long a move takes. */
  moveMs: number;
  /** How much of the map's foot is covered. The attribution stays above that. */
  bottomInset?: number;
  /** Called for each frame of a move. */
  onMove?: (viewport: Viewport) => void;
  onPressPosition?: (position: Position) => void;
  onStyleLoad?: () => void;
  /** Called for a missing tile too, and for a style that is late but may still come. */
  onLoadError?: () => void;
  children?: ReactNode;
}

export interface MapMarkerProps extends Position {
  children: ReactElement;
}

export interface DraggableMarkerProps extends MapMarkerProps {
  onDrop: (position: Position) => void;
}

/** Where the phone is. */
export interface Fix extends Position {
  accuracyM: number;
  /** An estimate: Android measures from the ellipsoid, 50 m off sea level in the Alps. */
  altitudeM?: number;
  /** Android does not give it. */
  altitudeAccuracyM?: number;
}

/** The phone holds as many tile packs as Mapbox allows one user. */
export class PackLimitError extends Error {}

export interface OfflinePacks {
  /** Keeps the map of an area on the phone, and gives its size in bytes. */
  download(
    id: string,
    bounds: Bounds,
    onProgress: (share: number) => void,
  ): Promise<number>;
  remove(id: string): Promise<void>;
}

export interface MapServices {
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  DraggableMarker: ComponentType<DraggableMarkerProps>;
  /** Asks for the permission if the user has not answered yet. */
  findLocation: () => Promise<Fix | 'denied' | 'unavailable'>;
  offlinePacks: OfflinePacks;
  /** Hands the route over to the system's map. */
  openDirections: (destination: Position) => Promise<void>;
}
