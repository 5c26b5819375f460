import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import type { Alert } from '../../../domain/coach/player/announce';
import { useServices } from '../app/useServices';

/**
 * Keeps a running timer in the user's sight: the screen stays on, and if they
 * lock the phone or leave the app, notifications take over from the sounds.
 */
export function useTimerWatch(alertsAhead: () => Alert[]): void {
  const { keepAwake, notifications } = useServices();
  const planned = useEffectEvent(() =>
    alertsAhead().map((alert, index) => ({ ...alert, id: `timer:${index}` })),
  );

  useEffect(() => keepAwake(), [keepAwake]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      notifications.replace('timers', state === 'active' ? [] : planned());
    });
    return () => {
      subscription.remove();
      notifications.replace('timers', []);
    };
  }, [notifications]);
}
