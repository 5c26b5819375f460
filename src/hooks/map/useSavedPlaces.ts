import { useMemo } from 'react';
import { isBlocked } from '../../../domain/places/blocks';
import type { Place } from '../../../domain/places/place';
import { useRecords } from '../account/useRecords';
import { useBlockedAuthors } from '../places/useBlockedAuthors';
import { useCachedPlaces } from './useCachedPlaces';

export function useSavedIds(): ReadonlySet<string> {
  const saves = useRecords(lists => lists.saves);
  return useMemo(() => new Set(saves.map(save => save.placeId)), [saves]);
}

export function useSavedPlaces(): Place[] {
  const places = useCachedPlaces();
  const savedIds = useSavedIds();
  const blocked = useBlockedAuthors();
  return useMemo(
    () =>
      places.filter(
        place => savedIds.has(place.id) && !isBlocked(place, blocked),
      ),
    [places, savedIds, blocked],
  );
}
