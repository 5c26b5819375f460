import type { ReactNode } from 'react';
import { formatRelativeDay } from '../../../domain/calendar/format';
import { daysToMoveTo } from '../../../domain/coach/plan/reschedule';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { Chip, ChipGroup, Sheet, Text } from '../ui';
import type { WorkoutProps } from './workoutProps';

export function MoveSheet({
  plan,
  workout,
  onClose,
}: WorkoutProps & { onClose: () => void }): ReactNode {
  const actions = useCycleActions();
  const days = daysToMoveTo(plan, workout);

  return (
    <Sheet title="Move to another day" onClose={onClose}>
      <Text color="secondary">
        {days.length > 0
          ? 'These days are free. Your other workouts stay where they are.'
          : 'No day within a week of it is free. You can skip it instead.'}
      </Text>
      <ChipGroup>
        {days.map(day => (
          <Chip
            key={day}
            role="button"
            label={formatRelativeDay(day, plan.today)}
            onPress={() => {
              onClose();
              actions.move(workout, day);
            }}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
