import { useEffect, useRef, useState } from 'react';
import type { Credentials } from '../../../domain/profile/credentials';
import { describeError } from '../../api/errors';
import type { Membership } from '../../stores/membership';

export interface SignInAttempt {
  start(credentials: Credentials): Promise<void>;
  cancel(): void;
  isPending: boolean;
  problem?: string;
}

/** One try at a time. Leaving the screen cancels it. */
export function useSignInAttempt(send: Membership['signIn']): SignInAttempt {
  const pending = useRef<AbortController>(undefined);
  const [isPending, setIsPending] = useState(false);
  const [problem, setProblem] = useState<string>();

  useEffect(() => () => pending.current?.abort(), []);

  function cancel(): void {
    pending.current?.abort();
    pending.current = undefined;
    setIsPending(false);
  }

  async function start(credentials: Credentials): Promise<void> {
    if (pending.current) {
      return;
    }
    pending.current = new AbortController();
    const { signal } = pending.current;
    setIsPending(true);
    setProblem(undefined);
    try {
      await send(credentials, signal);
    } catch (error) {
      if (!signal.aborted) {
        cancel();
        setProblem(describeError(error));
      }
    }
  }

  return { start, cancel, isPending, problem };
}
