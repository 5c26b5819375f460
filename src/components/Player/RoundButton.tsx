import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, TOUCH_TARGET } from '../../theme';
import { Tappable, Text } from '../ui';

interface Props {
  label: string;
  /** An icon, or a few characters. */
  face: LucideIcon | string;
  isMain?: boolean;
  isSmall?: boolean;
  isRepeatable?: boolean;
  onPress: () => void;
}

/** A control that a gloved thumb can hit. */
export function RoundButton({
  label,
  face: Face,
  isMain,
  isSmall,
  isRepeatable,
  onPress,
}: Props): ReactNode {
  return (
    <Tappable
      aria-label={label}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, isMain && styles.main, isSmall && styles.small]}
    >
      {typeof Face === 'string' ? (
        <Text variant="control" color="white" maxFontSizeMultiplier={1.2}>
          {Face}
        </Text>
      ) : (
        <Face
          size={isMain ? 32 : 22}
          color={isMain ? colors.navy : colors.white}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fillOnNavy,
    borderRadius: radius.pill,
  },
  small: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  main: { width: 78, height: 78, backgroundColor: colors.orange },
});
