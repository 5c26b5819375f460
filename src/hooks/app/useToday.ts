import { useCallback, useEffect, useState } from 'react';
import { dayOf, type Day } from '../../../domain/calendar/days';
import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';

const CHECK_INTERVAL_MS = 60_000;

/** The user's calendar day. It renders again only when the day changes. */
export function useToday(): Day {
  const { now } = useServices();
  const [today, setToday] = useState(() => dayOf(now()));
  const check = useCallback(() => setToday(dayOf(now())), [now]);

  useOnForeground(check);
  useEffect(() => {
    const timer = setInterval(check, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [check]);

  return today;
}
