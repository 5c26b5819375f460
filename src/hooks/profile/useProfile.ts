import type { Profile } from '../../../domain/profile/profile';
import { selectProfile } from '../../stores/profile';
import { useRecords } from '../account/useRecords';

export function useProfile(): Profile | undefined {
  return useRecords(selectProfile);
}
