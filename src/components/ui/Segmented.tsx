import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="control"
                color={isSelected ? 'text' : 'secondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.fill,
    borderRadius: radius.control,
  },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: space.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: space.sm },
  selected: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
});
