import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAction, type Action } from '../../hooks/app/useAction';
import { colors, radius, space, type ColorName } from '../../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  primary: { fill: 'navy', edge: 'navy', ink: 'white' },
  outline: { fill: 'card', edge: 'fieldBorder', ink: 'text' },
  quiet: { fill: 'clear', edge: 'clear', ink: 'navy' },
  danger: { fill: 'danger', edge: 'danger', ink: 'white' },
  accent: { fill: 'orange', edge: 'orange', ink: 'navy' },
  onNavy: { fill: 'fillOnNavy', edge: 'clear', ink: 'white' },
  quietOnNavy: { fill: 'clear', edge: 'clear', ink: 'onNavy' },
} satisfies Record<string, Record<string, ColorName>>;

interface Props {
  label: string;
  /** If it returns a promise, the button spins and ignores taps until then. */
  onPress: Action;
  variant?: keyof typeof LOOKS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isBusy = false,
}: Props): ReactNode {
  const { run, isRunning } = useAction(onPress);
  const { fill, edge, ink } = LOOKS[variant];
  const isSpinning = isBusy || isRunning;

  return (
    <Tappable
      aria-label={label}
      aria-busy={isSpinning}
      disabled={isDisabled || isSpinning}
      onPress={run}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
        isDisabled && styles.disabled,
      ]}
    >
      {isSpinning && <ActivityIndicator color={colors[ink]} />}
      {Icon && !isSpinning && <Icon size={18} color={colors[ink]} />}
      <Text variant="title" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
