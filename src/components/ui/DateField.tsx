import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { dayOf, yearOf, type Instant } from '../../../domain/calendar/days';
import {
  formatDay,
  formatDayWithYear,
  formatTime,
} from '../../../domain/calendar/format';
import { useServices } from '../../hooks/app/useServices';
import { PickerField, type PickerFieldProps } from './PickerField';

interface Props extends Omit<PickerFieldProps, 'text' | 'icon' | 'onOpen'> {
  mode: 'date' | 'time';
  value: Instant | undefined;
  onChange: (picked: Instant) => void;
  earliest?: Instant;
  latest?: Instant;
}

/** A date or a time of day, chosen with the phone's own picker. */
export function DateField({
  mode,
  value,
  onChange,
  earliest,
  latest,
  ...fieldProps
}: Props): ReactNode {
  const { DatePicker, now } = useServices();
  const [isPicking, setIsPicking] = useState(false);

  function describe(instant: Instant): string {
    if (mode === 'time') {
      return formatTime(instant);
    }
    const day = dayOf(instant);
    const isThisYear = yearOf(day) === yearOf(dayOf(now()));
    return isThisYear ? formatDay(day) : formatDayWithYear(day);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        text={value === undefined ? undefined : describe(value)}
        icon={mode === 'date' ? Calendar : Clock}
        onOpen={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          title={fieldProps.label}
          mode={mode}
          value={value ?? earliest ?? now()}
          earliest={earliest}
          latest={latest}
          onPick={picked => {
            setIsPicking(false);
            onChange(picked);
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
