import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Chip } from '../ui';

interface Props<Option extends string> {
  /** The first chip, which chooses none of the options. */
  allLabel: string;
  options: readonly Option[];
  labels: Record<Option, string>;
  value: Option | undefined;
  onChange: (value: Option | undefined) => void;
}

/** One line of chips that scrolls sideways, out to its parent's edges. */
export function FilterChips<Option extends string>({
  allLabel,
  options,
  labels,
  value,
  onChange,
}: Props<Option>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...options].map(option => (
        <Chip
          key={option ?? allLabel}
          label={option ? labels[option] : allLabel}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, marginHorizontal: -space.gutter },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
