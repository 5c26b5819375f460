import type { ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';

/** The page. It holds a `TopBar`, then a `ScrollBody` or a list, then a `Footer`. */
export function Screen({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.screen, style]} {...props} />;
}

export const bodyLayout: ViewStyle = {
  flexGrow: 1,
  gap: 14,
  padding: space.gutter,
};

interface BodyProps extends ScrollViewProps {
  /** With this, the body refreshes when it is pulled down. */
  onRefresh?: () => void;
  refreshing?: boolean;
}

export function ScrollBody({
  onRefresh,
  refreshing = false,
  ...props
}: BodyProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
        )
      }
      contentContainerStyle={[
        bodyLayout,
        { paddingBottom: bottom + space.gutter },
      ]}
      {...props}
    />
  );
}

/** The main actions, pinned above the home bar. */
export function Footer(props: Omit<ViewProps, 'style'>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[styles.footer, { paddingBottom: bottom + space.sm }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
