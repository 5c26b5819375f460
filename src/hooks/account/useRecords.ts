import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { NO_RECORDS, type RecordLists } from '../../stores/records';
import { useOptionalAccount } from './useAccount';

const VISITOR_LISTS = createStore(() => NO_RECORDS);

/**
 * Reads the member's records; a visitor has none. `select` must return something
 * that the lists already hold, or a primitive. Derive the rest in `useMemo`.
 */
export function useRecords<Selected>(
  select: (lists: RecordLists) => Selected,
): Selected {
  return useStore(useOptionalAccount()?.records.lists ?? VISITOR_LISTS, select);
}
