import { useState, type ReactNode } from 'react';
import { WEEKDAY_NAMES } from '../../../domain/calendar/format';
import { sportDayName } from '../../../domain/coach/objective/goal';
import type { Cycle, TrainingDays } from '../../../domain/coach/plan/cycle';
import { daysOf } from '../../../domain/coach/plan/schedule';
import { WORKOUTS_IN_WEEK } from '../../../domain/coach/plan/weeks';
import { toggled } from '../../../domain/lists';
import { Button, Chip, ChipGroup, Field, Sheet, Text } from '../ui';

interface Props {
  cycle: Cycle;
  onSave: (days: TrainingDays) => void;
  onClose: () => void;
}

export function DaysSheet({ cycle, onSave, onClose }: Props): ReactNode {
  const initial = daysOf(cycle);
  const [trainingDays, setTrainingDays] = useState(initial.trainingDays);
  const [wanted, setWanted] = useState(initial.longDay);
  const longDay = trainingDays.includes(wanted)
    ? wanted
    : Math.max(...trainingDays);
  const isChanged =
    longDay !== initial.longDay ||
    trainingDays.some(day => !initial.trainingDays.includes(day));

  function save(): void {
    onClose();
    onSave({ trainingDays, longDay });
  }

  return (
    <Sheet
      title="Training days"
      onClose={onClose}
      footer={
        <Button
          label="Save"
          isDisabled={!isChanged || trainingDays.length !== WORKOUTS_IN_WEEK}
          onPress={save}
        />
      }
    >
      <Text color="secondary">
        Choose three, with a rest day between them if you can.
      </Text>
      <ChipGroup>
        {WEEKDAY_NAMES.map((name, index) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            isSelected={trainingDays.includes(index + 1)}
            onPress={() => setTrainingDays(toggled(trainingDays, index + 1))}
          />
        ))}
      </ChipGroup>
      <Field label={`Your ${sportDayName(cycle)}`}>
        <ChipGroup>
          {[...trainingDays].sort().map(day => (
            <Chip
              key={day}
              label={`On ${WEEKDAY_NAMES[day - 1]}`}
              isSelected={day === longDay}
              onPress={() => setWanted(day)}
            />
          ))}
        </ChipGroup>
      </Field>
    </Sheet>
  );
}
