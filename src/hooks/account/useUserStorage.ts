import type { KeyValueStore } from '../../services/core';
import { useRuntime } from '../app/useRuntime';
import { useOptionalAccount } from './useAccount';

/** The member's own storage or, for a visitor, the phone's. */
export function useUserStorage(): KeyValueStore {
  const { phoneStorage } = useRuntime();
  return useOptionalAccount()?.storage ?? phoneStorage;
}
