import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { badgeGoals } from '../../../domain/logbook/badgeGoals';
import type { BadgeKey } from '../../../domain/logbook/badges';
import { useAccount } from '../../hooks/account/useAccount';
import { useServices } from '../../hooks/app/useServices';
import { useStoredValue } from '../../hooks/app/useStoredValue';
import { useUnits } from '../../hooks/profile/useUnits';
import { colors, floating, radius, space } from '../../theme';
import { RidgeCard, Text } from '../ui';
import { Emblem } from './Emblem';

const SHOWN_MS = 3000;
/** Clear of the tab bar, and of a screen's pinned buttons. */
const ABOVE_BARS = 80;

/** Shows each new badge in turn. Touches pass through to the screen beneath. */
export function BadgeCelebration(): ReactNode {
  const { storage } = useAccount();
  const [waiting = [], setWaiting] = useStoredValue(
    storage,
    'badges/uncelebrated',
  );
  const [badge, ...later] = waiting;

  return (
    badge && (
      <Banner key={badge} badge={badge} onDone={() => setWaiting(later)} />
    )
  );
}

interface BannerProps {
  badge: BadgeKey;
  onDone: () => void;
}

function Banner({ badge, onDone }: BannerProps): ReactNode {
  const { vibrate } = useServices();
  const { bottom } = useSafeAreaInsets();
  const { title } = badgeGoals(useUnits())[badge];
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    vibrate('impact');
    AccessibilityInfo.announceForAccessibility(`Badge earned: ${title}`);
    const timer = setTimeout(() => finish(), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [title, vibrate]);

  return (
    <Animated.View
      entering={FadeInDown}
      exiting={FadeOut}
      style={[styles.banner, { bottom: bottom + ABOVE_BARS }]}
    >
      <RidgeCard style={styles.card}>
        <Animated.View entering={ZoomIn.delay(150)}>
          <Emblem badge={badge} size={64} />
        </Animated.View>
        <View style={styles.words}>
          <Text variant="overline" color="orangeOnNavy">
            Badge earned
          </Text>
          <Text variant="header" color="white">
            {title}
          </Text>
        </View>
      </RidgeCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...floating,
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.trackOnNavy,
  },
  words: { flex: 1, gap: 2 },
});
