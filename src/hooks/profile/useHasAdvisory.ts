import { selectHasAdvisory } from '../../stores/profile';
import { useRecords } from '../account/useRecords';

export function useHasAdvisory(): boolean {
  return useRecords(selectHasAdvisory);
}
