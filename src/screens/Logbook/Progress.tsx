import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';
import { BadgeGrid } from '../../components/Badges/BadgeGrid';
import { History } from '../../components/Logbook/History';
import { SummaryList } from '../../components/Summaries/SummaryList';
import {
  IconButton,
  OfflineBanner,
  Screen,
  Segmented,
  TopBar,
} from '../../components/ui';
import { usePickActivityFiles } from '../../hooks/logbook/usePickActivityFiles';
import type { ProgressSection, TabRoutes } from '../../routes';

const SECTIONS: { value: ProgressSection; label: string }[] = [
  { value: 'history', label: 'History' },
  { value: 'summaries', label: 'Summaries' },
  { value: 'badges', label: 'Badges' },
];

export function Progress({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Progress'>): ReactNode {
  const { navigate } = useNavigation();
  const pickFiles = usePickActivityFiles();
  const section = route.params?.section ?? 'history';

  return (
    <Screen>
      <TopBar
        title="Progress"
        leading={
          <IconButton
            icon={Import}
            label="Import from a watch"
            onPress={pickFiles}
          />
        }
        action={
          <IconButton
            icon={Plus}
            label="Log a session"
            onPress={() => navigate('SessionForm')}
          />
        }
      >
        <Segmented
          options={SECTIONS}
          value={section}
          onChange={chosen => navigation.setParams({ section: chosen })}
        />
      </TopBar>
      {section === 'summaries' ? (
        <SummaryList />
      ) : (
        <>
          <OfflineBanner />
          {section === 'history' ? <History /> : <BadgeGrid />}
        </>
      )}
    </Screen>
  );
}
