import type { ReactNode } from 'react';
import { View } from 'react-native';
import { REPORT_REASON_LABELS } from '../../../domain/places/moderation';
import {
  REPORT_REASONS,
  type ReportReason,
} from '../../../domain/places/place';
import { RadioRow } from '../ui';

const MEANINGS: Record<ReportReason, string> = {
  wrong: 'The position or the details aren’t right.',
  unsafe: 'It hides a danger, or leads people into one.',
  private: 'Access isn’t allowed, or the site is protected.',
  offensive: 'The words or photos are abusive, or spam.',
};

interface Props {
  reason: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReasonChoice({ reason, onChange }: Props): ReactNode {
  return (
    <View role="radiogroup">
      {REPORT_REASONS.map(option => (
        <RadioRow
          key={option}
          title={REPORT_REASON_LABELS[option]}
          detail={MEANINGS[option]}
          isSelected={option === reason}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
