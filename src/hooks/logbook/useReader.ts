import { useMemo } from 'react';
import type { Reader } from '../../../domain/logbook/bests';
import { useToday } from '../app/useToday';
import { useUnits } from '../profile/useUnits';
import { useGradeScale } from './useGradeScale';

/** What it takes to put a best into the member's words. */
export function useReader(): Reader {
  const units = useUnits();
  const scale = useGradeScale();
  const today = useToday();
  return useMemo(() => ({ units, scale, today }), [units, scale, today]);
}
