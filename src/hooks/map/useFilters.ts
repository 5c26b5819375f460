import type { Filters } from '../../../domain/map/filters';
import { useMapState, useMapStores } from './useMapStores';

/** One set of filters serves the pins, the sheet and the list. */
export function useFilters(): [Filters, (change: Partial<Filters>) => void] {
  const { state } = useMapStores();
  return [
    useMapState(({ filters }) => filters),
    change =>
      state.setState(({ filters }) => ({
        filters: { ...filters, ...change },
        shownPlaceId: undefined,
      })),
  ];
}
