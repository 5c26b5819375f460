import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';
import type { Routes } from '../routes';
import { OfflineAreas } from '../screens/Map/OfflineAreas';
import { PlaceList } from '../screens/Map/PlaceList';
import { PlaceDetail } from '../screens/Places/PlaceDetail';
import { SearchScreen } from '../screens/Search/SearchScreen';

export const Stack = createNativeStackNavigator<Routes>();

/** Each screen draws its own `TopBar`. */
export const NO_HEADER: NativeStackNavigationOptions = { headerShown: false };

interface LayoutProps {
  children: ReactElement;
  navigation: { canGoBack(): boolean; goBack(): void };
}

export function withCrashBoundary({
  children,
  navigation,
}: LayoutProps): ReactElement {
  return (
    <CrashBoundary
      onGoBack={navigation.canGoBack() ? navigation.goBack : undefined}
    >
      {children}
    </CrashBoundary>
  );
}

export const screensForEveryone = (
  <>
    <Stack.Screen name="PlaceDetail" component={PlaceDetail} />
    <Stack.Screen name="PlaceList" component={PlaceList} />
    <Stack.Screen name="OfflineAreas" component={OfflineAreas} />
    <Stack.Screen
      name="Search"
      component={SearchScreen}
      options={{ animation: 'fade' }}
    />
  </>
);
