import type { FoundLocation } from '../../../domain/geo/location';
import type { Position } from '../../../domain/places/place';
import { searchLocations } from '../../api/geo.api';
import { useServerSearch, type Progress } from './useServerSearch';

export function useLocationSearch(
  text: string,
  near?: Position,
): Progress & { found: FoundLocation[] } {
  const { answer = [], ...progress } = useServerSearch(
    'locationSearch',
    searchLocations,
    text,
    near,
  );
  return { ...progress, found: answer };
}
