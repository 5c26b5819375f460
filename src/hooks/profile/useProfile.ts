import type { Profile } from '../../../domain/profile/profile';
import type { Units } from '../../../domain/units/quantities';
import { selectHasAdvisory, selectProfile } from '../../stores/profile';
import { useRecords } from '../account/useAccount';

export function useProfile(): Profile | undefined {
  return useRecords(selectProfile);
}

export function useUnits(): Units {
  return useRecords(lists => selectProfile(lists)?.units ?? 'metric');
}

export function useHasAdvisory(): boolean {
  return useRecords(selectHasAdvisory);
}
