import { useCallback, useEffect } from 'react';
import type { TimeOfDay } from '../../../domain/calendar/days';
import {
  remindersFor,
  type Reminder,
} from '../../../domain/coach/plan/reminders';
import { toNotification } from '../../notifications/reminders';
import { useAccount } from '../account/useAccount';
import { useFeedback } from '../app/useFeedback';
import { useOnForeground } from '../app/useOnForeground';
import { useServices } from '../app/useServices';
import { useStoredValue } from '../app/useStoredValue';
import { usePlan } from '../plan/usePlan';

/** Chosen on each phone, since each has its own permission. */
export interface ReminderChoice {
  isOn: boolean;
  time: TimeOfDay;
}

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
  const [choice = NO_REMINDERS, setChoice] = useStoredValue<ReminderChoice>(
    storage,
    'reminders',
  );
  const upcoming = useCallback(
    () => (plan && choice.isOn ? remindersFor(plan, choice.time, now()) : []),
    [plan, choice, now],
  );
  return { choice, setChoice, upcoming };
}

/** Keeps the phone's pending reminders in step with the plan. */
export function useScheduledReminders(): void {
  const { notifications } = useServices();
  const { upcoming } = useReminders();
  const { failed } = useFeedback();

  const schedule = useCallback(() => {
    notifications
      .replace('reminders', upcoming().map(toNotification))
      .catch(failed);
  }, [notifications, upcoming, failed]);

  useEffect(schedule, [schedule]);
  // The permission or the time zone may have changed meanwhile.
  useOnForeground(schedule);
}

/** With nobody signed in, whatever ended the sign-in, nothing stays pending. */
export function useClearedReminders(): void {
  const { notifications } = useServices();
  useEffect(() => {
    notifications.replace('reminders', []);
  }, [notifications]);
}
