import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import type { ReportReason } from '../../../domain/places/place';
import { useReport } from '../../hooks/places/useReport';
import { Button, Notice, ProblemNotice, Text } from '../ui';
import { ReasonChoice } from './ReasonChoice';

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
      <ReasonChoice reason={reason} onChange={setReason} />
      <ProblemNotice problem={report.problem} />
      <Button
        label="Send report"
        isDisabled={!reason}
        onPress={() => reason && report.send(reason)}
      />
    </>
  );
}
