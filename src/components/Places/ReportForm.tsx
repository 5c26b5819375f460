import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  type ReportReason,
} from '../../../domain/places/moderation';
import { useReport } from '../../hooks/places/useReport';
import { Button, Notice, ProblemNotice, RadioRow, Text } from '../ui';

const MEANINGS: Record<ReportReason, string> = {
  wrong: 'The position or the details aren’t right.',
  unsafe: 'It hides a danger, or leads people into one.',
  private: 'Access isn’t allowed, or the site is protected.',
  offensive: 'The words or photos are abusive, or spam.',
};

interface Props {
  placeId: string;
  onSent: () => void;
}

export function ReportForm({ placeId, onSent }: Props): ReactNode {
  const report = useReport(placeId, onSent);
  const [reason, setReason] = useState<ReportReason>();

  if (report.wasMade) {
    return (
      <Notice
        tone="blue"
        icon={Flag}
        title="You have reported this place"
        message="Each member can report a place once. Thank you for looking after the map."
      />
    );
  }
  return (
    <>
      <Text color="secondary">
        A moderator will look at it. Its author isn’t told who reported it.
      </Text>
      <View role="radiogroup">
        {REPORT_REASONS.map(option => (
          <RadioRow
            key={option}
            title={REPORT_REASON_LABELS[option]}
            detail={MEANINGS[option]}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <ProblemNotice problem={report.problem} />
      <Button
        label="Send report"
        isDisabled={!reason}
        onPress={() => reason && report.send(reason)}
      />
    </>
  );
}
