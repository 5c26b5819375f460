import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import {
  DISTANCE,
  DURATION,
  ELEVATION_GAIN,
} from '../../../domain/logbook/session';
import {
  dayAtTime,
  type SessionDetails,
} from '../../../domain/logbook/sessionDetails';
import { useServices } from '../../hooks/useRuntime';
import { Card, Columns, DateField, NumberField } from '../ui';

/** When a session was, and how long, how far and how high it went. */
export function FigureFields({
  control,
}: {
  control: Control<SessionDetails>;
}): ReactNode {
  const { now } = useServices();
  const { field: start, fieldState } = useController({
    control,
    name: 'startedAt',
  });

  return (
    <Card>
      <Columns>
        <DateField
          label="Date"
          mode="date"
          value={start.value}
          latest={now()}
          onChange={day => start.onChange(dayAtTime(day, start.value))}
        />
        <DateField
          label="Start"
          mode="time"
          value={start.value}
          error={fieldState.error?.message}
          onChange={time => start.onChange(dayAtTime(start.value, time))}
        />
      </Columns>
      <NumberField
        control={control}
        name="durationMin"
        label="Duration"
        hint="In minutes, or as 3:30 for hours."
        measure={DURATION}
      />
      <Columns>
        <NumberField
          control={control}
          name="distanceKm"
          label="Distance"
          measure={DISTANCE}
          isOptional
        />
        <NumberField
          control={control}
          name="elevationGainM"
          label="Elevation gain"
          measure={ELEVATION_GAIN}
          isOptional
        />
      </Columns>
    </Card>
  );
}
