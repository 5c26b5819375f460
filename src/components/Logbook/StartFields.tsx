import { addMinutes } from 'date-fns/addMinutes';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { Instant } from '../../../domain/calendar/days';
import {
  moveStart,
  onPhoneClock,
  utcOffsetAt,
} from '../../../domain/logbook/localTime';
import {
  dayAtTime,
  type SessionDetails,
} from '../../../domain/logbook/sessionDetails';
import { useServices } from '../../hooks/app/useServices';
import { Columns, DateField } from '../ui';

interface Props {
  control: Control<SessionDetails>;
  /** Then the start follows the duration, until one is picked. */
  hasJustEnded: boolean;
}

/** The day and time at which a session began, by the clock of where it happened. */
export function StartFields({ control, hasJustEnded }: Props): ReactNode {
  const { now } = useServices();
  const { field, fieldState } = useController({
    control,
    name: 'startedAt',
    rules: { deps: 'durationMin' },
  });
  const { field: offset } = useController({ control, name: 'utcOffsetMin' });
  const { value: startedAt, onChange: setStart } = field;
  const { value: utcOffsetMin, onChange: setOffset } = offset;
  const durationMin = useWatch({ control, name: 'durationMin' });
  const [end, setEnd] = useState(
    hasJustEnded ? addMinutes(startedAt, durationMin) : undefined,
  );
  const shown = onPhoneClock({ startedAt, utcOffsetMin });

  useEffect(() => {
    if (end && durationMin) {
      const start = addMinutes(end, -durationMin).getTime();
      setOffset(utcOffsetAt(start));
      setStart(start);
    }
  }, [end, durationMin, setStart, setOffset]);

  function pickStart(day: Instant, time: Instant): void {
    const moved = moveStart({ startedAt, utcOffsetMin }, dayAtTime(day, time));
    setEnd(undefined);
    setOffset(moved.utcOffsetMin);
    setStart(moved.startedAt);
  }

  return (
    <Columns>
      <DateField
        label="Date"
        mode="date"
        value={shown}
        latest={Math.max(now(), shown)}
        onChange={day => pickStart(day, shown)}
      />
      <DateField
        label="Start"
        mode="time"
        value={shown}
        error={fieldState.error?.message}
        onChange={time => pickStart(shown, time)}
      />
    </Columns>
  );
}
