import type { FoundLocation } from '../../domain/geo/location';
import type { Position } from '../../domain/places/place';
import { searchLocations } from '../api/geo.api';
import { useServerSearch, type Search } from './useServerSearch';

export function useLocationSearch(
  text: string,
  near?: Position,
): Search<FoundLocation> {
  return useServerSearch('locationSearch', searchLocations, text, near);
}
