import type { ReactNode } from 'react';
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
import { useTypedNumber } from './useTypedNumber';

interface Props<Values extends FieldValues> extends FormFieldProps<Values> {
  /** Give the form's schema the same one, through `measureSchema`. */
  measure: Measure;
}

/** Shows and reads the user's units. The form holds the metric value. */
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
  const box = useTypedNumber(
    field,
    text => {
      const typed = readNumber(text, measure, units);
      return 'value' in typed ? typed.value : NaN;
    },
    value => String(toShown(value, unit)),
  );
  const reading = readNumber(box.value, measure, units);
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
        {...box}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        trailing={<Text color="meta">{unit.symbol}</Text>}
      />
    </Field>
  );
}

function keypadFor(unit: Unit, { min }: Measure): KeyboardTypeOptions {
  if (unit.readsClock || min < 0) {
    return 'numbers-and-punctuation';
  }
  return unit.decimals > 0 ? 'decimal-pad' : 'number-pad';
}
