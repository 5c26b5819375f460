import { useCallback, useState } from 'react';
import { dayOf, type Day } from '../../../domain/calendar/days';
import { useServices } from './useServices';
import { useTicks } from './useTicks';

const CHECK_INTERVAL_MS = 60_000;

/** The user's calendar day. It renders again only when the day changes. */
export function useToday(): Day {
  const { now } = useServices();
  const [today, setToday] = useState(() => dayOf(now()));
  const check = useCallback(() => setToday(dayOf(now())), [now]);

  useTicks(check, CHECK_INTERVAL_MS);

  return today;
}
