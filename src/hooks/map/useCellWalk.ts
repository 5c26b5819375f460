import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  asOneCell,
  knownPlaces,
  type Answer,
  type HeldCells,
} from '../../../domain/map/cells';
import { MAP_QUERIES } from '../../stores/map/mapStores';
import { useIsOnline } from '../app/useIsOnline';
import { useCachedPlaces } from './useCachedPlaces';
import { useMapStores } from './useMapStores';

/** A check reads nothing while the cells are fresh. */
const CHECK_EVERY_MS = 10_000;

export interface Reading {
  /** More cells are on their way. */
  isLoading: boolean;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/**
 * Runs a walk over the cells that are held and, while this screen is in front, reads
 * those that it needs. Offline, it walks over all the places that the phone knows.
 */
export function useCellWalk<Found extends Answer>(
  walk: (held: HeldCells) => Found,
): Reading & { found: Found } {
  const { cells } = useMapStores();
  const held = useStore(cells.state);
  const whole = useCachedPlaces();
  const isOnline = useIsOnline();
  const fromCells = useMemo(() => walk(held), [walk, held]);
  const { needs } = fromCells;

  const { error, refetch } = useQuery({
    queryKey: [MAP_QUERIES, 'cells', needs],
    queryFn: () => cells.load(needs).then(() => needs),
    enabled: useIsFocused(),
    refetchInterval: isOnline && CHECK_EVERY_MS,
    gcTime: 0,
  });

  const isFinal = needs.every(geohash => held.has(geohash));
  const isCutOff = !isOnline || (error !== null && !isFinal);
  const found = useMemo(
    () => (isCutOff ? walk(asOneCell(knownPlaces(held, whole))) : fromCells),
    [isCutOff, walk, held, whole, fromCells],
  );
  return { found, isLoading: !isFinal && !isCutOff, error, refetch };
}
