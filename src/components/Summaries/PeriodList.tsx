import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { DAILY_LIMITS } from '../../../domain/allowance';
import { listCycles, listWeeks } from '../../../domain/assistant/periods';
import {
  summaryIdOf,
  type SummaryScope,
} from '../../../domain/assistant/summary';
import { useRecords } from '../../hooks/account/useRecords';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useToday } from '../../hooks/app/useToday';
import { useAllowance } from '../../hooks/assistant/useAllowance';
import { useAssistantConsent } from '../../hooks/assistant/useAssistantConsent';
import type { SummariesById } from '../../stores/summaries';
import { space } from '../../theme';
import { ConsentSheet } from '../Assistant/ConsentSheet';
import { LimitNotice } from '../Assistant/LimitNotice';
import { Chip, EmptyState, Text } from '../ui';
import { SummaryCard } from './SummaryCard';

/** Each week or cycle, with its summary or the way to get one. */
export function PeriodList({
  summaries,
}: {
  summaries: SummariesById;
}): ReactNode {
  const [scope, setScope] = useState<SummaryScope>('week');
  const sessions = useRecords(lists => lists.sessions);
  const cycles = useRecords(lists => lists.cycles);
  const allowance = useAllowance('summaries');
  const consent = useAssistantConsent();
  const today = useToday();
  const canWrite = useIsOnline() && allowance?.left !== 0;
  const periods = useMemo(
    () =>
      scope === 'week'
        ? listWeeks(sessions, Object.values(summaries))
        : listCycles(cycles, today),
    [scope, sessions, summaries, cycles, today],
  );

  const header = (
    <View style={styles.header}>
      <View style={styles.choices}>
        <Chip
          label="Weeks"
          isSelected={scope === 'week'}
          onPress={() => setScope('week')}
        />
        <Chip
          label="Cycles"
          isSelected={scope === 'cycle'}
          onPress={() => setScope('cycle')}
        />
        {allowance && (
          <Text variant="meta" color="meta" align="right" style={styles.left}>
            {allowance.left} of {DAILY_LIMITS.summaries} left today
          </Text>
        )}
      </View>
      <LimitNotice allowance={allowance} />
    </View>
  );

  return (
    <>
      <FlatList
        key={scope}
        data={periods}
        keyExtractor={summaryIdOf}
        renderItem={({ item }) => (
          <SummaryCard
            period={item}
            summary={summaries[summaryIdOf(item)]}
            today={today}
            canWrite={canWrite}
            withConsent={consent.withConsent}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<NothingToSumUp scope={scope} />}
        contentContainerStyle={styles.list}
      />
      {consent.answer && <ConsentSheet onAnswer={consent.answer} />}
    </>
  );
}

function NothingToSumUp({ scope }: { scope: SummaryScope }): ReactNode {
  const { navigate } = useNavigation();
  return scope === 'week' ? (
    <EmptyState
      icon={ScrollText}
      title="No week to sum up yet"
      hint="Log a session, and the assistant can put your week into a few sentences."
      action={{
        label: 'Log a session',
        onPress: () => navigate('SessionForm'),
      }}
    />
  ) : (
    <EmptyState
      icon={ScrollText}
      title="No cycle to sum up yet"
      hint="Once a cycle is under way, the assistant can tell you how it is going."
      action={{
        label: 'Open my plan',
        onPress: () => navigate('Tabs', { screen: 'Plan' }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: space.gutter },
  header: { gap: space.md },
  choices: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  left: { flex: 1 },
});
