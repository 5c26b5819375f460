import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { formatNumber } from '../../../domain/units/format';
import { Field } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

/** What ties a field to its react-hook-form value. */
export interface FormFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface Props<Values extends FieldValues>
  extends FormFieldProps<Values>, InputBoxProps {
  /** Shows a count. Longer text is kept, and the form's schema refuses it. */
  limit?: number;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  limit,
  ...inputProps
}: Props<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const text: string = field.value ?? '';
  const count =
    limit && text
      ? `${formatNumber(text.length)} of ${formatNumber(limit)}`
      : undefined;

  return (
    <Field
      label={label}
      aside={count ?? (isOptional ? 'Optional' : undefined)}
      hint={hint}
      error={fieldState.error?.message}
    >
      <InputBox
        ref={field.ref}
        aria-label={label}
        value={text}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}
