import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../hooks/app/useRuntime';
import { WorkspaceContext } from '../hooks/app/useWorkspace';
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
  const workspace = useStore(useRuntime().workspace);
  const { account, queries } = workspace;

  // The key starts every screen afresh, so nothing passes from one user to the next.
  return (
    <WorkspaceContext key={account?.uid} value={workspace}>
      <QueryClientProvider client={queries}>
        <NavigationContainer theme={THEME}>
          {account ? <MemberArea /> : <VisitorNavigator />}
        </NavigationContainer>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
