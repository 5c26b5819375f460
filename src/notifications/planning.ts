import { remindersFor } from '../../domain/coach/plan/reminders';
import type { RuntimeServices } from '../services';
import type { Unsubscribe } from '../services/core';
import type { PlannedNotification } from '../services/phone';
import { readStored, watchStored } from '../storage/stored';
import type { Account } from '../stores/account';
import { currentPlan } from '../stores/plan';
import { toNotification } from './reminders';

/** Keeps the phone's pending reminders in step with the plan. A visitor has none. */
export function keepRemindersPlanned(
  { notifications, onForeground }: RuntimeServices,
  account: Account | undefined,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  // One action can write several records, and a save should not wait for this.
  function planSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      // If the phone refuses, coming back to the app tries again.
      notifications
        .replace('reminders', account ? upcomingFor(account) : [])
        .catch(() => {});
    });
  }

  const stops = account
    ? [
        account.records.lists.subscribe(planSoon),
        watchStored(account.storage, 'reminders', planSoon),
        // The permission or the time zone may have changed meanwhile.
        onForeground(planSoon),
      ]
    : [];
  planSoon();
  return () => {
    clearTimeout(timer);
    stops.forEach(stop => stop());
  };
}

function upcomingFor(account: Account): PlannedNotification[] {
  const choice = readStored(account.storage, 'reminders');
  const plan = choice?.isOn && currentPlan(account);
  return plan
    ? remindersFor(plan, choice.time, account.now()).map(toNotification)
    : [];
}
