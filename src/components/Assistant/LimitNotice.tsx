import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { DAILY_LIMITS, describeReset } from '../../../domain/allowance';
import { useToday } from '../../hooks/app/useToday';
import type { Allowance } from '../../hooks/assistant/useAllowance';
import { Notice } from '../ui';

/** It shows nothing until the allowance is used up. */
export function LimitNotice({
  allowance,
}: {
  allowance?: Allowance;
}): ReactNode {
  const today = useToday();
  if (allowance?.left !== 0) {
    return null;
  }
  const { kind, resetsAt } = allowance;
  return (
    <Notice
      tone="amber"
      icon={Hourglass}
      title="Daily limit reached"
      message={`You’ve used your ${DAILY_LIMITS[kind]} ${kind}. The limit resets ${describeReset(resetsAt, today)}.`}
    />
  );
}
