import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { PlacesProvider } from '../components/Map/PlacesProvider';
import { AccountContext } from '../hooks/account/useAccount';
import { useRuntime } from '../hooks/app/useRuntime';
import { colors } from '../theme';
import { MemberArea } from './MemberArea';
import { VisitorNavigator } from './VisitorNavigator';

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.navy,
    background: colors.page,
  },
};

export function RootNavigator(): ReactNode {
  const { membership } = useRuntime();
  const account = useStore(membership.state, state => state.account);

  // The key starts everything afresh, so nothing passes from one user to the next.
  return (
    <AccountContext key={account?.uid} value={account}>
      <ServerCache>
        <PlacesProvider>
          <NavigationContainer theme={THEME}>
            {account ? <MemberArea /> : <VisitorNavigator />}
          </NavigationContainer>
        </PlacesProvider>
      </ServerCache>
    </AccountContext>
  );
}

function ServerCache({ children }: { children: ReactNode }): ReactNode {
  const [client] = useState(createQueryClient);
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** `Server` knows when the phone is offline, and fails at once with the reason. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        networkMode: 'always',
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
