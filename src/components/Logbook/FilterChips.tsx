import type { ReactNode } from 'react';
import { Chip, ChipLine } from '../ui';

interface Props<Option extends string> {
  /** The first chip, which chooses none of the options. */
  allLabel: string;
  options: readonly Option[];
  labels: Record<Option, string>;
  value: Option | undefined;
  onChange: (value: Option | undefined) => void;
}

export function FilterChips<Option extends string>({
  allLabel,
  options,
  labels,
  value,
  onChange,
}: Props<Option>): ReactNode {
  return (
    <ChipLine>
      {[undefined, ...options].map(option => (
        <Chip
          key={option ?? allLabel}
          label={option ? labels[option] : allLabel}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipLine>
  );
}
