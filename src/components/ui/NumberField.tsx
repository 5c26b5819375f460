import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { KeyboardTypeOptions } from 'react-native';
import type { Measure } from '../../../domain/units/measure';
import { toShown, unitOf, type Unit } from '../../../domain/units/quantities';
import { askForRange, readNumber } from '../../../domain/units/readNumber';
import { useUnits } from '../../hooks/profile/useUnits';
import { Field } from './Field';
import { InputBox } from './InputBox';
import { Text } from './Text';
import type { FormFieldProps } from './TextField';

interface Props<Values extends FieldValues> extends FormFieldProps<Values> {
  /** Give the form's schema the same one, through `measureSchema`. */
  measure: Measure;
}

/**
 * Shows and reads the user's units. The form holds the metric value: null when
 * the field is empty, and NaN when its text cannot be read.
 */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  measure,
}: Props<Values>): ReactNode {
  const units = useUnits();
  const unit = unitOf(measure.quantity, units);
  const { field, fieldState } = useController({ control, name });
  const [typed, setTyped] = useState('');

  function valueOf(text: string): number | null {
    if (text.trim() === '') {
      return null;
    }
    const reading = readNumber(text, measure, units);
    return 'value' in reading ? reading.value : NaN;
  }

  // The text stays as typed, unless the form's value came from somewhere else.
  const value: number | null = field.value ?? null;
  const text = Object.is(valueOf(typed), value) ? typed : textOf(value, unit);
  const reading = readNumber(text, measure, units);
  const problem =
    'problem' in reading ? reading.problem : fieldState.error?.message;

  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.invalid ? problem : undefined}
    >
      <InputBox
        ref={field.ref}
        aria-label={label}
        accessibilityHint={askForRange(measure, units)}
        placeholder={isOptional ? 'Optional' : undefined}
        keyboardType={keypadFor(unit, measure)}
        autoCorrect={false}
        value={text}
        onChangeText={next => {
          setTyped(next);
          field.onChange(valueOf(next));
        }}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        trailing={<Text color="meta">{unit.symbol}</Text>}
      />
    </Field>
  );
}

function textOf(value: number | null, unit: Unit): string {
  return value === null || Number.isNaN(value)
    ? ''
    : String(toShown(value, unit));
}

function keypadFor(unit: Unit, { min }: Measure): KeyboardTypeOptions {
  if (unit.readsClock || min < 0) {
    return 'numbers-and-punctuation';
  }
  return unit.decimals > 0 ? 'decimal-pad' : 'number-pad';
}
