import { useEffect } from 'react';
import { contains } from '../../../domain/places/geometry';
import type { Position } from '../../../domain/places/place';
import { openMap } from '../../stores/map/opening';
import { useLocation } from './useLocation';
import { useMapState, useMapStores } from './useMapStores';

/** Decides where the map opens, the first time that a screen needs to know. */
export function useOpenMap(): void {
  const stores = useMapStores();
  useEffect(() => {
    openMap(stores);
  }, [stores]);
}

/** Where distances start: the user while they are in view, else the map's centre. */
export function useOrigin(): Position | undefined {
  const { fix } = useLocation();
  return useMapState(({ camera, viewport }) =>
    fix && viewport && contains(viewport.bounds, fix)
      ? fix
      : (viewport ?? camera)?.centre,
  );
}
