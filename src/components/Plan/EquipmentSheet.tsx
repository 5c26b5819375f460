import { useState, type ReactNode } from 'react';
import {
  EQUIPMENT,
  EQUIPMENT_LABELS,
  type Equipment,
} from '../../../domain/coach/plan/cycle';
import { toggled } from '../../../domain/lists';
import { Button, Chip, ChipGroup, Sheet, Text } from '../ui';

interface Props {
  initial: Equipment[];
  onSave: (equipment: Equipment[]) => void;
  onClose: () => void;
}

export function EquipmentSheet({ initial, onSave, onClose }: Props): ReactNode {
  const [chosen, setChosen] = useState(initial);
  const isChanged = EQUIPMENT.some(
    item => chosen.includes(item) !== initial.includes(item),
  );

  function save(): void {
    onClose();
    onSave(chosen);
  }

  return (
    <Sheet
      title="Equipment"
      onClose={onClose}
      footer={<Button label="Save" isDisabled={!isChanged} onPress={save} />}
    >
      <Text color="secondary">
        Choose what you have at hand. No workout will need anything else.
      </Text>
      <ChipGroup>
        {EQUIPMENT.map(item => (
          <Chip
            key={item}
            role="checkbox"
            label={EQUIPMENT_LABELS[item]}
            isSelected={chosen.includes(item)}
            onPress={() => setChosen(toggled(chosen, item))}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
