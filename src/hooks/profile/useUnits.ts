import type { Units } from '../../../domain/units/quantities';
import { selectProfile } from '../../stores/profile';
import { useRecords } from '../account/useRecords';

export function useUnits(): Units {
  return useRecords(lists => selectProfile(lists)?.units ?? 'metric');
}
