import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { boxLayout } from './InputBox';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface PickerFieldProps {
  label: string;
  /** The choice in words, or nothing while there is none. */
  text: string | undefined;
  placeholder?: string;
  hint?: string;
  error?: string;
  icon: LucideIcon;
  onOpen: () => void;
  onClear?: () => void;
}

/** A field that opens a picker or a sheet in place of the keyboard. */
export function PickerField({
  label,
  text,
  placeholder = 'Optional',
  hint,
  error,
  icon: Icon,
  onOpen,
  onClear,
}: PickerFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <Tappable
          aria-label={`${label}: ${text ?? placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            onOpen();
          }}
          style={[boxLayout, styles.box, error !== undefined && styles.wrong]}
        >
          <Text
            variant="lead"
            color={text ? 'text' : 'meta'}
            style={styles.words}
          >
            {text ?? placeholder}
          </Text>
          <Icon size={18} color={colors.meta} />
        </Tappable>
        {onClear && text !== undefined && (
          <IconButton
            icon={X}
            label={`Clear ${label.toLowerCase()}`}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  box: { flex: 1, paddingVertical: space.sm },
  wrong: { borderColor: colors.danger },
  words: { flex: 1 },
});
