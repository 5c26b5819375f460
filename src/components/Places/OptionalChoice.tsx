import type { ReactNode } from 'react';
import { Chip, ChipGroup, Field } from '../ui';

interface Props<Choice extends string> {
  label: string;
  hint?: string;
  choices: readonly Choice[];
  labels: Record<Choice, string>;
  value: Choice | undefined;
  onChange: (choice: Choice | undefined) => void;
}

/** One of a few answers, or none. A second tap takes an answer back. */
export function OptionalChoice<Choice extends string>({
  label,
  hint,
  choices,
  labels,
  value,
  onChange,
}: Props<Choice>): ReactNode {
  return (
    <Field label={label} hint={hint}>
      <ChipGroup>
        {choices.map(choice => (
          <Chip
            key={choice}
            label={labels[choice]}
            isSelected={choice === value}
            onPress={() => onChange(choice === value ? undefined : choice)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
