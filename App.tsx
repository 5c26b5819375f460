import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/CrashBoundary';
import { Toasts } from './src/components/ui';
import { RuntimeContext, type AppRuntime } from './src/hooks/app/useRuntime';
import { RootNavigator } from './src/navigators/RootNavigator';
import { startRuntime } from './src/runtime/runtime';
import type { Services } from './src/services';

export default function App({ services }: { services: Services }): ReactNode {
  const [runtime, setRuntime] = useState<AppRuntime>();

  useEffect(() => {
    const started = startRuntime(services);
    setRuntime({ ...started, services });
    return started.stop;
  }, [services]);

  return (
    runtime && (
      <RuntimeContext value={runtime}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar barStyle="dark-content" />
              <CrashBoundary>
                <RootNavigator />
              </CrashBoundary>
              <Toasts />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </RuntimeContext>
    )
  );
}
