import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  DIFFICULTY_WORDS,
  type PlaceDetails,
} from '../../../domain/places/details';
import { Chip, ChipGroup, Field } from '../ui';

export function DifficultyField(): ReactNode {
  const { field, fieldState } = useController<PlaceDetails, 'difficulty'>({
    name: 'difficulty',
  });
  return (
    <Field
      label="Difficulty"
      hint="Count the way there too."
      error={fieldState.error?.message}
    >
      <ChipGroup>
        {DIFFICULTY_WORDS.map((word, index) => (
          <Chip
            key={word}
            label={`${index + 1} · ${word}`}
            isSelected={field.value === index + 1}
            onPress={() => field.onChange(index + 1)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
