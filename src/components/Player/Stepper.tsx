import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortPhone } from '../../hooks/player/useIsShortPhone';
import { Text } from '../ui';
import { RoundButton } from './RoundButton';

interface Props {
  label: string;
  value: string;
  onStep: (steps: 1 | -1) => void;
}

export function Stepper({ label, value, onStep }: Props): ReactNode {
  const isShort = useIsShortPhone();
  return (
    <View style={styles.row}>
      <Text color="onNavy" style={styles.label}>
        {label}
      </Text>
      <RoundButton
        isRepeatable
        isSmall={isShort}
        label={`${label}: less`}
        face={Minus}
        onPress={() => onStep(-1)}
      />
      <Text
        aria-live="polite"
        variant="header"
        color="white"
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.value}
      >
        {value}
      </Text>
      <RoundButton
        isRepeatable
        isSmall={isShort}
        label={`${label}: more`}
        face={Plus}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  value: { minWidth: 88, fontVariant: ['tabular-nums'] },
});
