import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import type { Fix } from '../../services/map';
import { LocationDeniedError } from '../../stores/map/location';
import { useOnForeground } from '../app/useOnForeground';
import { useServices } from '../app/useServices';
import { useMapStores } from './useMapStores';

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

/** Once refused, the system won't ask again, so this offers the way to Settings. */
export function useLocateOrOfferSettings(): () => Promise<Fix | undefined> {
  const { locate } = useMapStores().locator;
  const { confirm, openSystemSettings } = useServices();

  return async () => {
    try {
      return await locate();
    } catch (error) {
      if (!(error instanceof LocationDeniedError)) {
        throw error;
      }
    }
    const wantsSettings = await confirm({
      title: 'Location is off',
      message:
        'Allow it in Settings to see where you are and how far places are.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (wantsSettings) {
      await openSystemSettings();
    }
    return undefined;
  };
}
