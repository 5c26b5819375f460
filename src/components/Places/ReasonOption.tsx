import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import {
  REPORT_REASON_LABELS,
  type ReportReason,
} from '../../../domain/places/moderation';
import { colors } from '../../theme';
import { Row, Tappable } from '../ui';

const MEANINGS: Record<ReportReason, string> = {
  wrong: 'The position or the details aren’t right.',
  unsafe: 'It hides a danger, or leads people into one.',
  private: 'Access isn’t allowed, or the site is protected.',
  offensive: 'The words or photos are abusive, or spam.',
};

interface Props {
  reason: ReportReason;
  isSelected: boolean;
  onPress: () => void;
}

export function ReasonOption({
  reason,
  isSelected,
  onPress,
}: Props): ReactNode {
  const label = REPORT_REASON_LABELS[reason];
  const Mark = isSelected ? CircleCheck : Circle;
  return (
    <Tappable
      role="radio"
      aria-label={label}
      accessibilityHint={MEANINGS[reason]}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Row
        title={label}
        detail={MEANINGS[reason]}
        leading={
          <Mark size={24} color={isSelected ? colors.navy : colors.faint} />
        }
      />
    </Tappable>
  );
}
