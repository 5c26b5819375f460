import { useEffect } from 'react';
import { useRuntime } from '../app/useRuntime';
import { useAccount } from './useAccount';

/** A discovery session that was just played joins the account that signs in. */
export function useKeepDiscoverySession(): void {
  const { visit } = useRuntime();
  const { records } = useAccount();

  useEffect(() => {
    const { discoverySession } = visit.getState();
    if (discoverySession) {
      records.save('sessions', discoverySession);
      visit.setState({ discoverySession: undefined });
    }
  }, [visit, records]);
}
