import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { sumBy } from '../../../domain/lists';
import { formatCount } from '../../../domain/units/format';
import { HomeSkeleton } from '../../components/skeletons/HomeSkeleton';
import { Button, EmptyState, Footer, Screen } from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { useRecords } from '../../hooks/account/useRecords';
import { useRuntime } from '../../hooks/app/useRuntime';

/** Shown on a new phone, until the server has said what the account holds. */
export function FirstSync(): ReactNode {
  const { membership } = useRuntime();
  const { sync } = useAccount();
  const failure = useStore(sync.status, status => status.failure);
  const loaded = useRecords(lists =>
    sumBy(Object.values(lists), list => list.length),
  );
  const { top } = useSafeAreaInsets();
  const soFar = `${formatCount(loaded, 'record')} so far.`;

  if (failure) {
    return (
      <Screen style={{ paddingTop: top }}>
        <EmptyState
          icon={CloudOff}
          title="Your training hasn’t loaded"
          hint={
            loaded > 0
              ? `${soFar} It will carry on from there. ${failure}`
              : failure
          }
          action={{ label: 'Retry', onPress: sync.run }}
        />
        <Footer>
          <Button
            variant="quiet"
            label="Sign out"
            onPress={membership.signOut}
          />
        </Footer>
      </Screen>
    );
  }
  return (
    <Screen style={{ paddingTop: top }}>
      {loaded > 0 ? (
        <EmptyState
          icon={CloudDownload}
          title="Loading your training"
          hint={soFar}
        />
      ) : (
        <HomeSkeleton />
      )}
    </Screen>
  );
}
