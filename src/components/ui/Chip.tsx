import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
  /** `radio` for one choice of several, `checkbox` for any number of them. */
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon: Icon,
  role = 'radio',
}: Props): ReactNode {
  const ink = isSelected ? 'white' : 'text';
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          Icon && styles.withIcon,
          isSelected && styles.selected,
        ]}
      >
        {Icon && <Icon size={15} color={colors[ink]} />}
        <Text variant="control" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    backgroundColor: colors.fill,
    borderRadius: radius.pill,
  },
  withIcon: { gap: space.xs, paddingHorizontal: 10 },
  selected: { backgroundColor: colors.navy },
  label: { flexShrink: 1 },
});
