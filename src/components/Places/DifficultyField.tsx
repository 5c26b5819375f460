import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  DIFFICULTY_WORDS,
  type PlaceDetails,
} from '../../../domain/places/details';
import { Field, RatingScale } from '../ui';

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
      <RatingScale
        words={DIFFICULTY_WORDS}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
