import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  readHours,
  type ObjectiveAnswers,
} from '../../../domain/coach/objective/answers';
import { formatClock } from '../../../domain/units/format';
import type { Measure } from '../../../domain/units/measure';
import { Field, InputBox, Text, type FormFieldProps } from '../ui';

interface Props extends FormFieldProps<ObjectiveAnswers> {
  measure: Measure;
}

/** Hours and minutes, as "3:15". The form holds minutes: null when empty, NaN when unreadable. */
export function HoursField({
  control,
  name,
  label,
  hint,
  measure,
}: Props): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [typed, setTyped] = useState('');
  const minutes = (field.value ?? null) as number | null;
  const valueOf = (text: string): number | null =>
    text.trim() === '' ? null : readHours(text);

  // The text stays as typed, unless the form's value came from somewhere else.
  const isAsTyped = Object.is(valueOf(typed), minutes);
  const given = minutes === null ? '' : formatClock(minutes);
  const advice = `Enter hours up to ${measure.max / 60}, such as 3 or 1:40.`;

  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.invalid ? advice : undefined}
    >
      <InputBox
        ref={field.ref}
        aria-label={label}
        accessibilityHint={advice}
        placeholder="Optional"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={isAsTyped ? typed : given}
        onChangeText={text => {
          setTyped(text);
          field.onChange(valueOf(text));
        }}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        trailing={<Text color="meta">h</Text>}
      />
    </Field>
  );
}
