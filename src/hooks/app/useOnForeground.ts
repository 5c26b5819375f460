import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls the listener each time the user comes back to the app. */
export function useOnForeground(listener: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  }, [listener]);
}
