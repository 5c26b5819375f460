import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAction, type Action } from '../../hooks/app/useAction';
import { colors, space } from '../../theme';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** A photo or an emblem, in place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron that a row with `onPress` has. */
  trailing?: ReactNode;
  onPress?: Action;
  isDestructive?: boolean;
}

export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive,
}: Props): ReactNode {
  const { run, isRunning } = useAction(() => onPress?.());
  const ink = isDestructive ? 'danger' : 'text';
  const chevron = onPress && <ChevronRight size={18} color={colors.faint} />;

  const content = (
    <>
      {icon ? <IconTile icon={icon} color={colors[ink]} /> : leading}
      <View style={styles.words}>
        <Text variant="title" color={ink}>
          {title}
        </Text>
        {detail ? (
          <Text variant="meta" color="meta">
            {detail}
          </Text>
        ) : null}
      </View>
      {isRunning ? (
        <ActivityIndicator color={colors.navy} />
      ) : (
        (trailing ?? chevron)
      )}
    </>
  );

  return onPress ? (
    <Tappable onPress={run} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
});
