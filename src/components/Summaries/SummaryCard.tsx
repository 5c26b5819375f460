import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { figuresOf, type Figures } from '../../../domain/assistant/figures';
import { periodTitle } from '../../../domain/assistant/periods';
import type { Period, Summary } from '../../../domain/assistant/summary';
import { isOutOfDate, periodTally } from '../../../domain/assistant/tally';
import { dayOf, type Day } from '../../../domain/calendar/days';
import { formatDay } from '../../../domain/calendar/format';
import { useAccount } from '../../hooks/account/useAccount';
import { useRecords } from '../../hooks/account/useRecords';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useServices } from '../../hooks/app/useServices';
import type { AssistantConsent } from '../../hooks/assistant/useAssistantConsent';
import { useSummaryWriter } from '../../hooks/assistant/useSummaries';
import { useUnits } from '../../hooks/profile/useUnits';
import { removeSummary } from '../../stores/summaries';
import { space } from '../../theme';
import { Button, Card, Pill, Text } from '../ui';

interface Props {
  period: Period;
  summary?: Summary;
  today: Day;
  canWrite: boolean;
  withConsent: AssistantConsent['withConsent'];
}

export function SummaryCard({
  period,
  summary,
  today,
  canWrite,
  withConsent,
}: Props): ReactNode {
  const sessions = useRecords(lists => lists.sessions);
  const cycles = useRecords(lists => lists.cycles);
  const units = useUnits();
  const { write, isWriting } = useSummaryWriter(period);
  const tally = periodTally(period, { sessions, cycles });
  const isOld = summary !== undefined && isOutOfDate(summary, tally);

  const button = tally && (
    <Button
      variant={summary ? 'quiet' : 'outline'}
      icon={summary ? RefreshCw : Sparkles}
      label={summary ? 'Regenerate' : 'Generate summary'}
      isDisabled={!canWrite}
      isBusy={isWriting}
      onPress={() => withConsent(write)}
    />
  );

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <Text role="heading" variant="title">
            {periodTitle(period, today)}
          </Text>
          {isOld && <Pill tone="amber" label="Out of date" />}
        </View>
        <Text variant="meta" color="meta">
          {tally
            ? inOneLine(figuresOf(tally, units))
            : 'No sessions, so nothing to sum up.'}
        </Text>
      </View>
      {summary ? (
        <View>
          <Text selectable variant="lead" color={isOld ? 'meta' : 'text'}>
            {summary.text}
          </Text>
          <View style={styles.footer}>
            <Text variant="caption" color="meta">
              Written {formatDay(dayOf(summary.createdAt))}
            </Text>
            {button ?? <RemoveButton id={summary.id} />}
          </View>
        </View>
      ) : (
        button
      )}
    </Card>
  );
}

/** For a summary that has no sessions left to write it again from. */
function RemoveButton({ id }: { id: string }): ReactNode {
  const account = useAccount();
  const feedback = useFeedback();
  const { confirm } = useServices();
  const isOnline = useIsOnline();

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: 'Remove this summary?',
      message: 'It can’t be brought back.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isSure) {
      await removeSummary(account, id);
      feedback.succeeded('Summary removed');
    }
  }

  return (
    <Button
      variant="quiet"
      icon={Trash}
      label="Remove"
      isDisabled={!isOnline}
      onPress={remove}
    />
  );
}

function inOneLine({ sessions, time, ascent }: Figures): string {
  const base = `${sessions} · ${time}`;
  return ascent ? `${base} · ${ascent} of ascent` : base;
}

const styles = StyleSheet.create({
  card: { marginTop: space.md },
  heading: { gap: 2 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  footer: {
    minHeight: space.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.md,
    marginBottom: -space.md,
  },
});
