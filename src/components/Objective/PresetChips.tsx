import type { ReactNode } from 'react';
import type { Preset } from '../../../domain/coach/objective/presets';
import { Chip, ChipLine } from '../ui';

interface Props {
  presets: Preset[];
  chosen: Preset | undefined;
  onChoose: (preset: Preset) => void;
}

export function PresetChips({ presets, chosen, onChoose }: Props): ReactNode {
  return (
    <ChipLine>
      {presets.map(preset => (
        <Chip
          key={preset.label}
          label={preset.label}
          isSelected={preset === chosen}
          onPress={() => onChoose(preset)}
        />
      ))}
    </ChipLine>
  );
}
