import Bell from 'lucide-react-native/icons/bell';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { CommunityRulesRow } from '../../components/Places/CommunityRules';
import { ConsentRow } from '../../components/Settings/ConsentRow';
import { ProfileCard } from '../../components/Settings/ProfileCard';
import { SyncRow } from '../../components/Settings/SyncRow';
import { UnitsRow } from '../../components/Settings/UnitsRow';
import {
  OfflineBanner,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  TopBar,
} from '../../components/ui';
import { useExportData } from '../../hooks/account/useExportData';
import { usePullToSync } from '../../hooks/account/usePullToSync';
import { useRecords } from '../../hooks/account/useRecords';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useIsModerator } from '../../hooks/places/useIsModerator';
import { useHasAdvisory } from '../../hooks/profile/useHasAdvisory';
import type { ScreenProps } from '../../routes';
import { selectHasConsent } from '../../stores/profile';

export function Settings({
  navigation: { navigate },
}: ScreenProps<'Settings'>): ReactNode {
  const hasAdvisory = useHasAdvisory();
  const hasConsented = useRecords(selectHasConsent);
  const isModerator = useIsModerator();
  const { exportData, progress } = useExportData();
  const signOut = useSignOut();
  const pullToSync = usePullToSync();

  return (
    <Screen>
      <TopBar title="Settings" exit="back" />
      <OfflineBanner />
      <ScrollBody {...pullToSync}>
        <ProfileCard />
        <RowGroup title="You">
          <Row
            icon={User}
            title="Edit profile"
            onPress={() => navigate('ProfileForm')}
          />
          <Row
            icon={HeartPulse}
            title="Retake the health check"
            detail={hasAdvisory ? 'Last time: advisory' : 'Last time: clear'}
            onPress={() => navigate('HealthCheck')}
          />
          <Row
            icon={Bell}
            title="Reminders"
            onPress={() => navigate('Reminders')}
          />
          <UnitsRow />
        </RowGroup>
        <RowGroup title="Map">
          <Row
            icon={MapPinned}
            title="My places"
            onPress={() => navigate('MyPlaces')}
          />
          <Row
            icon={CloudDownload}
            title="Offline areas"
            onPress={() => navigate('OfflineAreas')}
          />
          <Row
            icon={UserX}
            title="Blocked authors"
            onPress={() => navigate('BlockedAuthors')}
          />
          <CommunityRulesRow />
          {isModerator && (
            <Row
              icon={ShieldCheck}
              title="Moderation queue"
              onPress={() => navigate('ModerationQueue')}
            />
          )}
        </RowGroup>
        <RowGroup title="Your data">
          <SyncRow />
          {hasConsented && <ConsentRow />}
          <Row
            icon={Share}
            title="Export my data"
            detail={progress ?? 'A JSON file, with your photos if you like'}
            onPress={exportData}
          />
          <Row
            icon={Info}
            title="About Ridgeward"
            onPress={() => navigate('About')}
          />
        </RowGroup>
        <RowGroup title="Account">
          <Row icon={LogOut} title="Sign out" onPress={signOut} />
          <Row
            icon={Trash}
            title="Delete account"
            isDestructive
            onPress={() => navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
