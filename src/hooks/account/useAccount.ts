import type { Account } from '../../stores/account';
import { useWorkspace } from '../app/useWorkspace';

/** For screens that visitors see too. */
export function useOptionalAccount(): Account | undefined {
  return useWorkspace().account;
}

export function useAccount(): Account {
  const account = useOptionalAccount();
  if (!account) {
    throw new Error('useAccount must be used on a screen for members.');
  }
  return account;
}
