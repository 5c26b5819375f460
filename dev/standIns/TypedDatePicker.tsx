import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactNode } from 'react';
import { Button, InputBox, Sheet } from '../../src/components/ui';
import type { DatePickerProps } from '../../src/services/phone';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Takes the date or the time as text, where the phone shows its own picker. */
export function TypedDatePicker({
  title,
  mode,
  value,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  const [text, setText] = useState(() => format(value, PATTERNS[mode]));
  const picked = parse(text, PATTERNS[mode], value).getTime();

  return (
    <Sheet title={title} onClose={onCancel}>
      <InputBox aria-label="Picker" value={text} onChangeText={setText} />
      <Button
        label="Done"
        isDisabled={Number.isNaN(picked)}
        onPress={() => onPick(picked)}
      />
    </Sheet>
  );
}
