import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAction, type Action } from '../../hooks/app/useAction';
import { colors, floating, radius, TOUCH_TARGET } from '../../theme';
import { Tappable } from './Tappable';

const INK = {
  plain: colors.text,
  onNavy: colors.white,
  filled: colors.white,
  floating: colors.text,
};

interface Props {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: Action;
  variant?: keyof typeof INK;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
  isRepeatable,
}: Props): ReactNode {
  const { run } = useAction(onPress);
  return (
    <Tappable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={run}
      style={[
        styles.button,
        variant === 'filled' && styles.filled,
        variant === 'floating' && styles.floating,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon size={22} color={INK[variant]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.navy, borderRadius: radius.tile },
  floating: {
    ...floating,
    backgroundColor: colors.card,
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.45 },
});
