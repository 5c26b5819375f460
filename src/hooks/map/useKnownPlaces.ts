import { useMemo } from 'react';
import { useStore } from 'zustand';
import { knownPlaces } from '../../../domain/map/cells';
import type { PlaceSummary } from '../../../domain/map/summary';
import { isBlocked } from '../../../domain/places/blocks';
import { useBlockedAuthors } from '../places/useBlockedAuthors';
import { useCachedPlaces } from './useCachedPlaces';
import { useMapStores } from './useMapStores';

/** Every place that this phone knows of, but for those of blocked authors. */
export function useKnownPlaces(): PlaceSummary[] {
  const held = useStore(useMapStores().cells.state);
  const whole = useCachedPlaces();
  const blocked = useBlockedAuthors();
  return useMemo(
    () => knownPlaces(held, whole).filter(place => !isBlocked(place, blocked)),
    [held, whole, blocked],
  );
}
