import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { periodTitle } from '../../../domain/assistant/periods';
import { maxBy } from '../../../domain/lists';
import { useToday } from '../../hooks/app/useToday';
import { useSummaries } from '../../hooks/assistant/useSummaries';
import { colors, space } from '../../theme';
import { Row, Tappable, Text } from '../ui';

export function LatestSummary(): ReactNode {
  const { navigate } = useNavigation();
  const today = useToday();
  const { summaries = {} } = useSummaries();
  const latest = maxBy(Object.values(summaries), ({ createdAt }) => createdAt);

  function openSummaries(): void {
    navigate('Tabs', { screen: 'Progress', params: { section: 'summaries' } });
  }

  if (!latest) {
    return (
      <Row
        icon={ScrollText}
        title="No summary yet"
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
