import { useEffect } from 'react';
import { useServices } from './useServices';

/** Calls the listener each time the user comes back to the app. */
export function useOnForeground(listener: () => void): void {
  const { onForeground } = useServices();
  useEffect(() => onForeground(listener), [onForeground, listener]);
}
