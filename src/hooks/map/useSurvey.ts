import { useCallback } from 'react';
import type { HeldCells } from '../../../domain/map/cells';
import { surveyView, type Survey } from '../../../domain/map/survey';
import { useCellWalk, type Reading } from './useCellWalk';
import { useMapState } from './useMapStores';

const NOTHING: Survey = { places: [], counts: [], needs: [] };

/** What the layers that are on have in view. */
export function useSurvey(): Reading & { found: Survey } {
  const bounds = useMapState(state => state.viewport?.bounds);
  const kinds = useMapState(state => state.filters.kinds);
  const walk = useCallback(
    (held: HeldCells) => (bounds ? surveyView(held, bounds, kinds) : NOTHING),
    [bounds, kinds],
  );
  return useCellWalk(walk);
}
