import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useHasAdvisory } from '../../hooks/profile/useHasAdvisory';
import { Notice } from '../ui';

/** Shows until the health check is retaken with every answer "no". */
export function AdvisoryBanner({ isBrief }: { isBrief?: boolean }): ReactNode {
  if (!useHasAdvisory()) {
    return null;
  }
  return isBrief ? (
    <Notice
      tone="amber"
      icon={HeartPulse}
      message="Health advisory: stop if you feel unwell."
    />
  ) : (
    <Notice
      tone="amber"
      icon={HeartPulse}
      title="Health advisory"
      message="Talk to a doctor before you train hard. You can retake the health check in Settings."
    />
  );
}
