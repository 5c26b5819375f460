import { AppState } from 'react-native';
import type { Unsubscribe } from '../services/core';
import { rereadTimeZone } from './timeZone';

export function onForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      // The user may have travelled, and listeners work out days and reminders.
      rereadTimeZone();
      listener();
    }
  });
  return () => subscription.remove();
}
