import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import type { Fix } from '../services/map';
import { useMapStores } from './useMapStores';
import { useOnForeground } from './useOnForeground';

/** `locate` asks for the permission if need be, and throws with the reason if it fails. */
export function useLocation(): { fix?: Fix; locate: () => Promise<Fix> } {
  const { state, locate } = useMapStores().locator;
  return { fix: useStore(state, ({ fix }) => fix), locate };
}

/** Renews the position each time that this screen comes to the front. */
export function useFreshLocation(): void {
  const { refresh } = useMapStores().locator;
  const isFocused = useIsFocused();
  const renew = useCallback(() => {
    if (isFocused) {
      refresh();
    }
  }, [isFocused, refresh]);

  useEffect(renew, [renew]);
  useOnForeground(renew);
}
