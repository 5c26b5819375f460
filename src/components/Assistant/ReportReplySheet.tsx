import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  REPLY_FAULT_LABELS,
  REPLY_FAULTS,
  type ReplyFault,
} from '../../../domain/assistant/replyReports';
import { describeError } from '../../api/errors';
import { useAccount } from '../../hooks/account/useAccount';
import { useFeedback } from '../../hooks/app/useFeedback';
import { reportReply } from '../../stores/conversations';
import { Button, ProblemNotice, RadioRow, Sheet, Text } from '../ui';

const MEANINGS: Record<ReplyFault, string> = {
  unsafe: 'Following it could get someone hurt.',
  wrong: 'Its facts or figures aren’t right.',
  offensive: 'It is abusive, or out of place.',
};

interface Props {
  replyId: string;
  onClose: () => void;
}

export function ReportReplySheet({ replyId, onClose }: Props): ReactNode {
  const account = useAccount();
  const feedback = useFeedback();
  const [reason, setReason] = useState<ReplyFault>();
  const [problem, setProblem] = useState<string>();

  async function send(fault: ReplyFault): Promise<void> {
    try {
      await reportReply(account, { replyId, reason: fault });
      onClose();
      feedback.succeeded('Reply reported');
    } catch (error) {
      setProblem(describeError(error));
    }
  }

  return (
    <Sheet
      title="Report this reply"
      onClose={onClose}
      footer={
        <>
          <ProblemNotice problem={problem} />
          <Button
            label="Send report"
            isDisabled={!reason}
            onPress={() => reason && send(reason)}
          />
        </>
      }
    >
      <Text color="secondary">
        This reply, and nothing else of your chat, goes to the moderators. They
        aren’t told who sent it.
      </Text>
      <View role="radiogroup">
        {REPLY_FAULTS.map(fault => (
          <RadioRow
            key={fault}
            title={REPLY_FAULT_LABELS[fault]}
            detail={MEANINGS[fault]}
            isSelected={fault === reason}
            onPress={() => setReason(fault)}
          />
        ))}
      </View>
    </Sheet>
  );
}
