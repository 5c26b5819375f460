import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Text } from './Text';

interface Props {
  label: string;
  /** Beside the label: "Optional", or a count. */
  aside?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  aside,
  hint,
  error,
  children,
}: Props): ReactNode {
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text style={styles.label}>{label}</Text>
        <Text variant="meta" color="meta">
          {aside}
        </Text>
      </View>
      {children}
      {note ? (
        <Text
          aria-live="polite"
          variant="meta"
          color={error ? 'danger' : 'meta'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  label: { flex: 1 },
});
