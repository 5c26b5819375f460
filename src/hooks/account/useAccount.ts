import { createContext, useContext } from 'react';
import type { Account } from '../../stores/account';

export const AccountContext = createContext<Account | undefined>(undefined);

/** For screens that visitors see too. */
export function useOptionalAccount(): Account | undefined {
  return useContext(AccountContext);
}

export function useAccount(): Account {
  const account = useOptionalAccount();
  if (!account) {
    throw new Error('useAccount must be used on a screen for members.');
  }
  return account;
}
