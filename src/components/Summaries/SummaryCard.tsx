import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { figuresOf, type Figures } from '../../../domain/assistant/figures';
import { periodTitle, sessionsIn } from '../../../domain/assistant/periods';
import type { Period, Summary } from '../../../domain/assistant/summary';
import { dayOf, type Day } from '../../../domain/calendar/days';
import { formatDay } from '../../../domain/calendar/format';
import { useRecords } from '../../hooks/account/useRecords';
import type { AssistantConsent } from '../../hooks/assistant/useAssistantConsent';
import { useSummaryWriter } from '../../hooks/assistant/useSummaries';
import { useUnits } from '../../hooks/profile/useUnits';
import { space } from '../../theme';
import { Button, Card, Text } from '../ui';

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
  const figures = figuresOf(sessionsIn(period, sessions, dayOf), useUnits());
  const { write, isWriting } = useSummaryWriter(period);

  const button = figures && (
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
        <Text role="heading" variant="title">
          {periodTitle(period, today)}
        </Text>
        <Text variant="meta" color="meta">
          {figures ? inOneLine(figures) : 'No sessions, so nothing to sum up.'}
        </Text>
      </View>
      {summary ? (
        <View>
          <Text selectable variant="lead">
            {summary.text}
          </Text>
          <View style={styles.footer}>
            <Text variant="caption" color="meta">
              Written {formatDay(dayOf(summary.createdAt))}
            </Text>
            {button}
          </View>
        </View>
      ) : (
        button
      )}
    </Card>
  );
}

function inOneLine({ sessions, time, ascent }: Figures): string {
  const base = `${sessions} · ${time}`;
  return ascent ? `${base} · ${ascent} of ascent` : base;
}

const styles = StyleSheet.create({
  card: { marginTop: space.md },
  heading: { gap: 2 },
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
