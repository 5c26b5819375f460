import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  DIFFICULTY_WORDS,
  type PlaceDetails,
} from '../../../domain/places/details';
import { colors, radius, TOUCH_TARGET } from '../../theme';
import { Field, Tappable, Text } from '../ui';

export function DifficultyField(): ReactNode {
  const { field, fieldState } = useController<PlaceDetails, 'difficulty'>({
    name: 'difficulty',
  });

  return (
    <Field
      label="Difficulty"
      aside={
        field.value ? DIFFICULTY_WORDS[field.value - 1] : 'From easy to expert'
      }
      hint="Rate the way there as well as the place."
      error={fieldState.error?.message}
    >
      <View role="radiogroup" style={styles.scale}>
        {DIFFICULTY_WORDS.map((word, index) => {
          const difficulty = index + 1;
          const isChosen = difficulty === field.value;
          return (
            <Tappable
              key={word}
              role="radio"
              aria-label={`${difficulty}, ${word}`}
              aria-checked={isChosen}
              onPress={() => field.onChange(difficulty)}
              style={[styles.step, isChosen && styles.chosen]}
            >
              <Text variant="title" color={isChosen ? 'white' : 'secondary'}>
                {difficulty}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: 6 },
  step: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.navy },
});
