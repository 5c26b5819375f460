import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { periodTitle } from '../../../domain/assistant/periods';
import { isOutOfDate, periodTally } from '../../../domain/assistant/tally';
import { sortBy } from '../../../domain/lists';
import { useRecords } from '../../hooks/account/useRecords';
import { useToday } from '../../hooks/app/useToday';
import { useSummaries } from '../../hooks/assistant/useSummaries';
import { colors, space } from '../../theme';
import { Row, Tappable, Text } from '../ui';

/** The newest summary whose figures still hold. */
export function LatestSummary(): ReactNode {
  const { navigate } = useNavigation();
  const today = useToday();
  const { summaries } = useSummaries();
  const sessions = useRecords(lists => lists.sessions);
  const cycles = useRecords(lists => lists.cycles);
  const newestFirst = useMemo(
    () => sortBy(Object.values(summaries ?? {}), one => -one.createdAt),
    [summaries],
  );
  const latest = useMemo(
    () =>
      newestFirst.find(
        one => !isOutOfDate(one, periodTally(one, { sessions, cycles })),
      ),
    [newestFirst, sessions, cycles],
  );

  function openSummaries(): void {
    navigate('Tabs', { screen: 'Progress', params: { section: 'summaries' } });
  }

  if (!latest) {
    return (
      <Row
        icon={ScrollText}
        title={
          newestFirst.length > 0
            ? 'Your summary is out of date'
            : 'No summary yet'
        }
        detail="Get your week in a few sentences"
        onPress={openSummaries}
      />
    );
  }
  return (
    <Tappable onPress={openSummaries} style={styles.summary}>
      <View style={styles.heading}>
        <Text variant="title" style={styles.title}>
          {periodTitle(latest, today)}
        </Text>
        <ChevronRight size={18} color={colors.faint} />
      </View>
      <Text color="secondary" numberOfLines={3}>
        {latest.text}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, paddingVertical: 14, paddingLeft: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
