import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { EmptyState, Screen } from '../components/ui';
import type { Services } from '../services';

/** Keeps the launch screen up until the services are ready, then shows the app. */
export function launch(
  App: ComponentType<{ services: Services }>,
  loadServices: () => Promise<Services>,
): void {
  // Android can mount the root twice in one process, or not at all when it only
  // delivers a reminder. So the services are made once, at the first mount.
  let loading: Promise<Services> | undefined;

  function Root(): ReactNode {
    const [services, setServices] = useState<Services>();
    const [failure, setFailure] = useState<Error>();

    useEffect(() => {
      loading ??= loadServices();
      loading.then(setServices, setFailure).finally(SplashScreen.hide);
    }, []);

    if (failure) {
      return (
        <Screen>
          <EmptyState
            icon={CircleAlert}
            title="Ridgeward can’t start"
            hint={failure.message}
          />
        </Screen>
      );
    }
    return services && <App services={services} />;
  }

  SplashScreen.preventAutoHideAsync();
  registerRootComponent(Root);
}
