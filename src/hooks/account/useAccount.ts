import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '../../services/core';
import type { Account } from '../../stores/account';
import { NO_RECORDS, type RecordLists } from '../../stores/records';
import { useRuntime } from '../app/useRuntime';

export const AccountContext = createContext<Account | undefined>(undefined);

/** For screens that visitors see too. */
export function useOptionalAccount(): Account | undefined {
  return useContext(AccountContext);
}

export function useAccount(): Account {
  const account = useOptionalAccount();
  if (!account) {
    throw new Error('useAccount must be used on a screen for members.');
  }
  return account;
}

/** The member's own storage or, for a visitor, the phone's. */
export function useUserStorage(): KeyValueStore {
  const { phoneStorage } = useRuntime();
  return useOptionalAccount()?.storage ?? phoneStorage;
}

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
