import { useEffect, useMemo } from 'react';
import type { Origin } from '../../../domain/map/format';
import { contains } from '../../../domain/places/geometry';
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

/** Where distances start: the marked landmark or the user, if in view, else the centre. */
export function useOrigin(): Origin | undefined {
  const { fix } = useLocation();
  const centre = useMapState(
    ({ camera, viewport }) => (viewport ?? camera)?.centre,
  );
  const inView = useMapState(({ landmark, viewport }) =>
    [landmark, fix].find(
      point => point && (!viewport || contains(viewport.bounds, point)),
    ),
  );
  return useMemo(
    () => inView ?? (centre && { ...centre, name: 'the map’s centre' }),
    [inView, centre],
  );
}
