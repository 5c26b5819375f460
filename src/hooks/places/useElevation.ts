import { skipToken, useQuery } from '@tanstack/react-query';
import type { Position } from '../../../domain/places/place';
import { lookUpElevation } from '../../api/geo.api';
import { useIsOnline } from '../app/useIsOnline';
import { useServer } from '../app/useServer';
import { afterPause } from '../search/afterPause';

/** The height here. It is never that of an earlier position. */
export function useElevation(position: Position | undefined): {
  elevationM?: number;
  isEstimate: boolean;
  isLoading: boolean;
} {
  const server = useServer();
  const { data, isLoading } = useQuery({
    queryKey: ['elevation', position?.lat, position?.lng],
    queryFn: position
      ? ({ signal }) =>
          afterPause(signal).then(() => lookUpElevation(server, position))
      : skipToken,
    enabled: useIsOnline(),
    staleTime: Infinity,
  });
  return {
    elevationM: data?.elevationM,
    isEstimate: data?.isEstimate ?? true,
    isLoading,
  };
}
