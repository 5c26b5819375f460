import { addMinutes } from 'date-fns/addMinutes';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { Instant } from '../../../domain/calendar/days';
import {
  DISTANCE,
  DURATION,
  ELEVATION_GAIN,
} from '../../../domain/logbook/session';
import {
  dayAtTime,
  type SessionDetails,
} from '../../../domain/logbook/sessionDetails';
import { useServices } from '../../hooks/app/useServices';
import { Card, Columns, DateField, NumberField } from '../ui';

interface Props {
  control: Control<SessionDetails>;
  isNew: boolean;
}

/** When a session was, and how long, how far and how high it went. */
export function FigureFields({ control, isNew }: Props): ReactNode {
  const { now } = useServices();
  const { field, fieldState } = useController({ control, name: 'startedAt' });
  const { value: start, onChange: setStart } = field;
  const durationMin = useWatch({ control, name: 'durationMin' });
  // Until a start is picked, a new session is taken to have just ended.
  const [end, setEnd] = useState(
    isNew ? addMinutes(start, durationMin) : undefined,
  );

  useEffect(() => {
    if (end && durationMin) {
      setStart(addMinutes(end, -durationMin).getTime());
    }
  }, [end, durationMin, setStart]);

  function pickStart(day: Instant, time: Instant): void {
    setEnd(undefined);
    setStart(dayAtTime(day, time));
  }

  return (
    <Card>
      <Columns>
        <DateField
          label="Date"
          mode="date"
          value={start}
          latest={now()}
          onChange={day => pickStart(day, start)}
        />
        <DateField
          label="Start"
          mode="time"
          value={start}
          error={fieldState.error?.message}
          onChange={time => pickStart(start, time)}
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
