import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { HomeSkeleton } from '../../components/skeletons/HomeSkeleton';
import { Button, EmptyState, Footer, Screen } from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { useRuntime } from '../../hooks/app/useRuntime';

/** Shown on a new phone, until the server has said what the account holds. */
export function FirstSync(): ReactNode {
  const { membership } = useRuntime();
  const { sync } = useAccount();
  const failure = useStore(sync.status, status => status.failure);
  const { top } = useSafeAreaInsets();

  return (
    <Screen style={{ paddingTop: top }}>
      {failure ? (
        <>
          <EmptyState
            icon={CloudOff}
            title="Your training hasn’t loaded"
            hint={failure}
            action={{ label: 'Retry', onPress: sync.run }}
          />
          <Footer>
            <Button
              variant="quiet"
              label="Sign out"
              onPress={membership.signOut}
            />
          </Footer>
        </>
      ) : (
        <HomeSkeleton />
      )}
    </Screen>
  );
}
