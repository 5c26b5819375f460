import { useQuery } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { REPLY_FAULT_LABELS } from '../../../domain/assistant/replyReports';
import { dayOf } from '../../../domain/calendar/days';
import { formatDay } from '../../../domain/calendar/format';
import {
  fetchReportedReplies,
  markReplyReviewed,
} from '../../api/replyReports.api';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useServer } from '../../hooks/app/useServer';
import { space } from '../../theme';
import { PlaceCardList } from '../Places/PlaceCardList';
import { Button, Card, EmptyState, Pill, Text } from '../ui';

/** The moderators' list of the assistant's replies that members have reported. */
export function ReportedReplies(): ReactNode {
  const server = useServer();
  const feedback = useFeedback();
  const isOnline = useIsOnline();
  const queue = useQuery({
    queryKey: ['reportedReplies'],
    queryFn: () => fetchReportedReplies(server),
  });

  async function markReviewed(id: string): Promise<void> {
    // Also after a refusal, which means that another moderator was first.
    await markReplyReviewed(server, id).finally(queue.refetch);
    feedback.succeeded('Marked as reviewed');
  }

  return (
    <PlaceCardList
      query={queue}
      errorTitle="The replies didn’t load"
      renderCard={({ id, text, reason, createdAt }) => (
        <Card>
          <View style={styles.heading}>
            <Pill icon={Flag} tone="red" label={REPLY_FAULT_LABELS[reason]} />
            <Text variant="meta" color="meta">
              {formatDay(dayOf(createdAt))}
            </Text>
          </View>
          <Text selectable variant="lead">
            {text}
          </Text>
          <Text variant="meta" color="meta">
            The assistant wrote this. If it is at fault, copy it for the app’s
            operator first.
          </Text>
          <Button
            variant="outline"
            label="Mark as reviewed"
            isDisabled={!isOnline}
            onPress={() => markReviewed(id)}
          />
        </Card>
      )}
      empty={
        <EmptyState
          icon={ShieldCheck}
          title="No reported replies"
          hint="Replies of the assistant that members report will wait here."
          action={{ label: 'Check again', onPress: queue.refetch }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
