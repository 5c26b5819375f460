import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { Haptic } from '../services/phone';

const PATTERNS: Record<Haptic, HapticFeedbackTypes> = {
  tick: HapticFeedbackTypes.impactLight,
  impact: HapticFeedbackTypes.impactHeavy,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export function vibrate(haptic: Haptic): void {
  trigger(PATTERNS[haptic]);
}
