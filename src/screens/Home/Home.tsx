import { useNavigation } from '@react-navigation/native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NewestBadge } from '../../components/Badges/NewestBadge';
import { CoachCards } from '../../components/Home/CoachCards';
import { Shortcut } from '../../components/Home/Shortcut';
import { AdvisoryBanner } from '../../components/Profile/AdvisoryBanner';
import { LatestSummary } from '../../components/Summaries/LatestSummary';
import {
  Columns,
  IconButton,
  OfflineBanner,
  RowGroup,
  Screen,
  ScrollBody,
  SearchLink,
  TopBar,
} from '../../components/ui';
import { space } from '../../theme';

export function Home(): ReactNode {
  const { navigate } = useNavigation();

  return (
    <Screen>
      <TopBar
        title="Home"
        action={
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigate('Settings')}
          />
        }
      >
        <View style={styles.tools}>
          <SearchLink
            placeholder="Places, towns, your sessions"
            onPress={() => navigate('Search')}
          />
          <IconButton
            variant="filled"
            icon={Sparkles}
            label="Assistant"
            onPress={() => navigate('Assistant')}
          />
        </View>
      </TopBar>
      <OfflineBanner />
      <ScrollBody>
        <AdvisoryBanner />
        <CoachCards shortcuts={<Shortcuts />} />
        <RowGroup>
          <LatestSummary />
          <NewestBadge />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

function Shortcuts(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Columns>
      <Shortcut
        icon={CirclePlus}
        label="Log session"
        onPress={() => navigate('SessionForm')}
      />
      <Shortcut
        icon={MapPinned}
        label="Open map"
        onPress={() => navigate('Tabs', { screen: 'Map' })}
      />
      <Shortcut
        icon={Sparkles}
        label="Ask coach"
        onPress={() => navigate('Assistant')}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
