import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from '../../hooks/app/useAction';
import { colors, space, TOUCH_TARGET } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const EXITS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

interface Props {
  title: string;
  exit?: keyof typeof EXITS;
  /** In place of going back. */
  onExit?: Action;
  /** An `IconButton` on the left, on a screen with no exit. */
  leading?: ReactNode;
  /** An `IconButton` on the right. */
  action?: ReactNode;
  isOnNavy?: boolean;
  /** A search box or tabs, under the title. */
  children?: ReactNode;
}

export function TopBar({
  title,
  exit,
  onExit,
  leading,
  action,
  isOnNavy,
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[{ paddingTop: top }, !isOnNavy && styles.white]}>
      {isOnNavy && <LightStatusBar />}
      <View style={styles.bar}>
        <View style={styles.side}>
          {leading}
          {exit && (
            <IconButton
              {...EXITS[exit]}
              variant={isOnNavy ? 'onNavy' : 'plain'}
              onPress={onExit ?? navigation.goBack}
            />
          )}
        </View>
        <Text
          role="heading"
          variant="header"
          color={isOnNavy ? 'white' : 'text'}
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.side}>{action}</View>
      </View>
      {children && <View style={styles.below}>{children}</View>}
    </View>
  );
}

/** A white clock and battery, for as long as a dark screen is in front. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar barStyle="light-content" />;
}

const styles = StyleSheet.create({
  white: { backgroundColor: colors.card },
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  side: { minWidth: TOUCH_TARGET },
  title: { flex: 1 },
  below: {
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
});
