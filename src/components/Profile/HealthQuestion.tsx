import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { HealthAnswers } from '../../../domain/profile/healthCheck';
import { space } from '../../theme';
import { Chip, Text } from '../ui';

interface Props {
  control: Control<HealthAnswers>;
  index: number;
  question: string;
  /** A follow-up, shown below the answer. */
  children?: ReactNode;
}

export function HealthQuestion({
  control,
  index,
  question,
  children,
}: Props): ReactNode {
  const { field, fieldState } = useController({
    control,
    name: `answers.${index}`,
  });

  return (
    <View>
      <View role="radiogroup" aria-label={question} style={styles.row}>
        <View style={styles.words}>
          <Text>{question}</Text>
          {fieldState.error && (
            <Text variant="meta" color="danger">
              {fieldState.error.message}
            </Text>
          )}
        </View>
        <Chip
          label="Yes"
          isSelected={field.value === true}
          onPress={() => field.onChange(true)}
        />
        <Chip
          label="No"
          isSelected={field.value === false}
          onPress={() => field.onChange(false)}
        />
      </View>
      {children && <View style={styles.followUp}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
  },
  followUp: { marginHorizontal: space.xs, paddingBottom: space.sm },
  words: { flex: 1, marginHorizontal: space.xs },
});
