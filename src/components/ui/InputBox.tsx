import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, fonts, radius, space, textStyles } from '../../theme';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The outline of a field, also for controls that only look like one. */
export const boxLayout: ViewStyle = {
  minHeight: 46,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
  paddingHorizontal: 14,
  backgroundColor: colors.card,
  borderWidth: 1,
  borderColor: colors.fieldBorder,
  borderRadius: radius.control,
};

export function InputBox({
  hasError,
  leading,
  trailing,
  onBlur,
  style,
  ...props
}: InputBoxProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[boxLayout, isFocused && styles.focused, hasError && styles.wrong]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.meta}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.tall, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: colors.navy },
  wrong: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: textStyles.lead.fontSize,
  },
  tall: { minHeight: 84, textAlignVertical: 'top' },
});
