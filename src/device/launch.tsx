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
  function Root(): ReactNode {
    const [services, setServices] = useState<Services>();
    const [failure, setFailure] = useState<Error>();

    useEffect(() => {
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

  // Android can mount the root again in one process. The services are made once.
  const loading = loadServices();
  SplashScreen.preventAutoHideAsync();
  registerRootComponent(Root);
}
