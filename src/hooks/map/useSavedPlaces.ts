import { useMemo } from 'react';
import type { Place } from '../../../domain/places/place';
import { useRecords } from '../account/useRecords';
import { useCachedPlaces } from './useCachedPlaces';

export function useSavedIds(): ReadonlySet<string> {
  const saves = useRecords(lists => lists.saves);
  return useMemo(() => new Set(saves.map(save => save.placeId)), [saves]);
}

export function useSavedPlaces(): Place[] {
  const places = useCachedPlaces();
  const savedIds = useSavedIds();
  return useMemo(
    () => places.filter(place => savedIds.has(place.id)),
    [places, savedIds],
  );
}
