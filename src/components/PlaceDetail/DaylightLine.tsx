import Sunset from 'lucide-react-native/icons/sunset';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeDaylight } from '../../../domain/places/daylight';
import { isNearby } from '../../../domain/places/nearest';
import type { Position } from '../../../domain/places/place';
import { useServices } from '../../hooks/app/useServices';
import { useTicks } from '../../hooks/app/useTicks';
import { useLocation } from '../../hooks/map/useLocation';
import { colors, space } from '../../theme';
import { Text } from '../ui';

const TICK_MS = 30_000;

export function DaylightLine({ place }: { place: Position }): ReactNode {
  const { now } = useServices();
  const { fix } = useLocation();
  const [time, setTime] = useState(now);
  const tick = useCallback(() => setTime(now()), [now]);

  useTicks(tick, TICK_MS);

  const isElsewhere = !fix || !isNearby(fix, place);
  return (
    <View style={styles.line}>
      <Sunset size={16} color={colors.meta} />
      <Text variant="meta" color="meta" style={styles.words}>
        {describeDaylight(place, time, isElsewhere)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
