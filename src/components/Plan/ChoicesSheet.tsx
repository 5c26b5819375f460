import { useState, type ReactNode } from 'react';
import { toggled } from '../../../domain/lists';
import { Button, Chip, ChipGroup, Sheet, Text } from '../ui';

interface Props<Value> {
  title: string;
  hint: string;
  options: { value: Value; label: string }[];
  initial: Value[];
  /** How many must be chosen, where that is fixed. */
  count?: number;
  onSave: (chosen: Value[]) => void;
  onClose: () => void;
}

export function ChoicesSheet<Value>({
  title,
  hint,
  options,
  initial,
  count,
  onSave,
  onClose,
}: Props<Value>): ReactNode {
  const [chosen, setChosen] = useState(initial);
  const isChanged = options.some(
    ({ value }) => chosen.includes(value) !== initial.includes(value),
  );
  const isComplete = count === undefined || chosen.length === count;

  function save(): void {
    onClose();
    onSave(chosen);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label="Save"
          isDisabled={!isChanged || !isComplete}
          onPress={save}
        />
      }
    >
      <Text color="secondary">{hint}</Text>
      <ChipGroup>
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            isSelected={chosen.includes(value)}
            onPress={() => setChosen(toggled(chosen, value))}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
