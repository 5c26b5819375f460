import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  readHours,
  type ObjectiveAnswers,
} from '../../../domain/coach/objective/answers';
import { formatClock } from '../../../domain/units/format';
import type { Measure } from '../../../domain/units/measure';
import { Field, InputBox, Text, type FormFieldProps } from '../ui';
import { useTypedNumber } from '../ui/useTypedNumber';

interface Props extends FormFieldProps<ObjectiveAnswers> {
  measure: Measure;
}

/** Hours and minutes, as "3:15". The form holds minutes. */
export function HoursField({
  control,
  name,
  label,
  hint,
  measure,
}: Props): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const minutes = { ...field, value: field.value as number | null };
  const box = useTypedNumber(minutes, readHours, formatClock);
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
        {...box}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        trailing={<Text color="meta">h</Text>}
      />
    </Field>
  );
}
