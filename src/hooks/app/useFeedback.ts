import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { describeError } from '../../api/errors';
import { useServices } from './useServices';

const SUCCESS_MS = 2200;
const FAILURE_MS = 5000;

export interface Feedback {
  succeeded(message: string): void;
  failed(error: unknown): void;
}

/** The one place where the outcome of a write becomes a toast and a haptic. */
export function useFeedback(): Feedback {
  const { vibrate } = useServices();

  return useMemo(
    () => ({
      succeeded(message) {
        vibrate('success');
        showMessage({ message, type: 'success', duration: SUCCESS_MS });
        AccessibilityInfo.announceForAccessibility(message);
      },
      failed(error) {
        const message = describeError(error);
        vibrate('error');
        showMessage({ message, type: 'danger', duration: FAILURE_MS });
        AccessibilityInfo.announceForAccessibility(message);
      },
    }),
    [vibrate],
  );
}
