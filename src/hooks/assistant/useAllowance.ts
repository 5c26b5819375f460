import { useEffect, useReducer } from 'react';
import { countLeft, type AllowanceKind } from '../../../domain/allowance';
import type { Instant } from '../../../domain/calendar/days';
import { usageKey } from '../../stores/assistant';
import { useAccount } from '../account/useAccount';
import { useOnForeground } from '../app/useOnForeground';
import { useStoredValue } from '../app/useStoredValue';

export interface Allowance {
  kind: AllowanceKind;
  left: number;
  resetsAt: Instant;
}

/** What the server last said is left today. It is absent until it has said. */
export function useAllowance(kind: AllowanceKind): Allowance | undefined {
  const { storage, now } = useAccount();
  const [usage] = useStoredValue(storage, usageKey(kind));
  const [, recount] = useReducer((count: number) => count + 1, 0);
  const resetsAt = usage?.resetsAt ?? 0;

  useOnForeground(recount);
  useEffect(() => {
    const timer = setTimeout(recount, Math.max(0, resetsAt - now()));
    return () => clearTimeout(timer);
  }, [resetsAt, now]);

  return usage && { kind, left: countLeft(kind, usage, now()), resetsAt };
}
