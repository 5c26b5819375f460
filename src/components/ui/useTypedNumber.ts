import { useState } from 'react';

interface NumberInForm {
  value: number | null | undefined;
  onChange: (value: number | null) => void;
}

/**
 * The text box's props for a number in a form, which is null while the box is empty
 * and NaN while its text cannot be read.
 */
export function useTypedNumber(
  { value = null, onChange }: NumberInForm,
  read: (text: string) => number,
  show: (value: number) => string,
): { value: string; onChangeText: (text: string) => void } {
  const [typed, setTyped] = useState('');
  const valueOf = (text: string): number | null =>
    text.trim() === '' ? null : read(text);
  const given = value === null || Number.isNaN(value) ? '' : show(value);

  return {
    // The text stays as typed, unless the form's value came from somewhere else.
    value: Object.is(valueOf(typed), value) ? typed : given,
    onChangeText(text) {
      setTyped(text);
      onChange(valueOf(text));
    },
  };
}
