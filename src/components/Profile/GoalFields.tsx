import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { ReactNode } from 'react';
import { addDays, dayOf, startOfDay } from '../../../domain/calendar/days';
import { MAX_GOAL_LENGTH } from '../../../domain/profile/profile';
import { useToday } from '../../hooks/app/useToday';
import { DateField, TextField } from '../ui';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
}

export function GoalField<Values extends FieldValues>(
  props: Props<Values>,
): ReactNode {
  return (
    <TextField
      {...props}
      label="Your goal"
      placeholder="A first alpine ridge, a week of hut to hut…"
      limit={MAX_GOAL_LENGTH}
      multiline
      submitBehavior="blurAndSubmit"
    />
  );
}

export function TargetDateField<Values extends FieldValues>(
  props: Props<Values>,
): ReactNode {
  const today = useToday();
  const { field } = useController(props);
  return (
    <DateField
      label="Target date"
      hint="Your plan builds up to this day."
      mode="date"
      value={field.value ? startOfDay(field.value) : undefined}
      earliest={startOfDay(addDays(today, 1))}
      onChange={picked => field.onChange(dayOf(picked))}
      onClear={() => field.onChange(null)}
    />
  );
}
