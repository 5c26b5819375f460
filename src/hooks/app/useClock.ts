import { useReducer } from 'react';
import type { Instant } from '../../../domain/calendar/days';
import { useServices } from './useServices';
import { useTicks } from './useTicks';

const TICK_MS = 100;

/** The time, ticking. Use it in the smallest component, since each tick renders. */
export function useClock(isTicking: boolean): Instant {
  const { now } = useServices();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useTicks(tick, isTicking ? TICK_MS : undefined);
  return now();
}
