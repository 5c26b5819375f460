import type { ReactNode } from 'react';
import { PasswordReset } from '../screens/Auth/PasswordReset';
import { SignIn } from '../screens/Auth/SignIn';
import { Welcome } from '../screens/Auth/Welcome';
import { MapScreen } from '../screens/Map/MapScreen';
import { DiscoverySession } from '../screens/Player/DiscoverySession';
import {
  NO_HEADER,
  screensForEveryone,
  Stack,
  withCrashBoundary,
} from './stack';

export function VisitorNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={NO_HEADER} screenLayout={withCrashBoundary}>
      <Stack.Screen name="Welcome" component={Welcome} />
      <Stack.Screen name="SignIn" component={SignIn} />
      <Stack.Screen name="PasswordReset" component={PasswordReset} />
      <Stack.Screen name="DiscoverySession" component={DiscoverySession} />
      <Stack.Screen name="VisitorMap" component={MapScreen} />
      {screensForEveryone}
    </Stack.Navigator>
  );
}
