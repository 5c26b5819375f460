import { useCallback } from 'react';
import {
  remindersFor,
  type Reminder,
  type ReminderChoice,
} from '../../../domain/coach/plan/reminders';
import { useAccount } from '../account/useAccount';
import { useStoredValue } from '../app/useStoredValue';
import { usePlan } from '../plan/usePlan';

const NO_REMINDERS: ReminderChoice = {
  isOn: false,
  time: { hours: 8, minutes: 0 },
};

export function useReminders(): {
  choice: ReminderChoice;
  setChoice: (choice: ReminderChoice) => void;
  /** Worked out at each call, in the time zone that the phone is in by then. */
  upcoming: () => Reminder[];
} {
  const { storage, now } = useAccount();
  const plan = usePlan();
  const [choice = NO_REMINDERS, setChoice] = useStoredValue(
    storage,
    'reminders',
  );
  const upcoming = useCallback(
    () => (plan && choice.isOn ? remindersFor(plan, choice.time, now()) : []),
    [plan, choice, now],
  );
  return { choice, setChoice, upcoming };
}
