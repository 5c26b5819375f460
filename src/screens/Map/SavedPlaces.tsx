import { useQuery } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sortBy } from '../../../domain/lists';
import { formatCount } from '../../../domain/units/format';
import { SavedPlaceRow } from '../../components/Map/SavedPlaceRow';
import {
  Button,
  Divider,
  EmptyState,
  Footer,
  OfflineBanner,
  Screen,
  TopBar,
} from '../../components/ui';
import { useRecords } from '../../hooks/account/useRecords';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useWorkspace } from '../../hooks/app/useWorkspace';
import { useMissingPhotos } from '../../hooks/map/useMissingPhotos';
import type { ScreenProps } from '../../routes';
import { renewPlaces } from '../../stores/map/recheck';
import { colors, space } from '../../theme';

export function SavedPlaces({
  navigation,
}: ScreenProps<'SavedPlaces'>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { server, map, offlinePhotos } = useWorkspace();
  const feedback = useFeedback();
  const saves = useRecords(lists => lists.saves);
  const ids = sortBy(saves, save => -save.savedAt).map(save => save.placeId);
  const missingPhotos = useMissingPhotos(ids);
  useQuery({
    queryKey: ['savedPlaces'],
    queryFn: () => renewPlaces(server, map.cache, ids).then(() => ids),
    gcTime: 0,
  });

  function downloadPhotos(): void {
    offlinePhotos.ask(missingPhotos);
    feedback.succeeded('The photos will download on any connection');
  }

  return (
    <Screen style={styles.screen}>
      <TopBar title="Saved places" exit="back" />
      <OfflineBanner meaning="These places are kept on this phone." />
      <FlatList
        data={ids}
        keyExtractor={id => id}
        renderItem={({ item }) => <SavedPlaceRow placeId={item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={Bookmark}
            title="No saved places yet"
            hint="Save a place, and it will open where there’s no signal."
            action={{ label: 'Explore the map', onPress: navigation.goBack }}
          />
        }
        contentContainerStyle={[styles.list, { paddingBottom: bottom }]}
      />
      {missingPhotos.length > 0 && (
        <Footer>
          <Button
            variant="outline"
            icon={Download}
            label={`Download ${formatCount(missingPhotos.length, 'photo')}`}
            onPress={downloadPhotos}
          />
        </Footer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.card },
  list: { flexGrow: 1, paddingHorizontal: space.gutter },
});
