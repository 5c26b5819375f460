import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { countFilters } from '../../../domain/map/filters';
import { useOptionalAccount } from '../../hooks/account/useAccount';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useMapState } from '../../hooks/map/useMapStores';
import { useSurvey } from '../../hooks/map/useSurvey';
import { colors, floating, radius, space } from '../../theme';
import { Chip, IconButton, OfflineBanner, Pill } from '../ui';
import { FilterButton } from './FilterButton';
import { LayerToggles } from './LayerToggles';
import { MapSearchBar } from './MapSearchBar';

export function MapHeader(): ReactNode {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isMember = useOptionalAccount() !== undefined;

  return (
    <View style={[styles.header, { paddingTop: top + space.sm }]}>
      <View style={styles.bar}>
        {!isMember && (
          <View style={styles.tile}>
            <IconButton
              icon={ChevronLeft}
              label="Back"
              onPress={navigation.goBack}
            />
          </View>
        )}
        <MapSearchBar />
        {isMember && (
          <View style={styles.tile}>
            <IconButton
              icon={Bookmark}
              label="Saved places"
              onPress={() => navigation.navigate('SavedPlaces')}
            />
          </View>
        )}
        <FilterButton style={styles.tile} />
      </View>
      <LayerToggles />
      <View style={styles.banner}>
        <OfflineBanner
          meaning={
            isMember
              ? 'Adding a place needs a connection.'
              : 'These places are kept on this phone.'
          }
        />
      </View>
      <ViewHint />
    </View>
  );
}

function ViewHint(): ReactNode {
  const { found, isLoading, error, refetch } = useSurvey();
  const isOnline = useIsOnline();
  const hasFilters = useMapState(({ filters }) => countFilters(filters) > 0);
  if (error && isOnline) {
    return (
      <View style={styles.retry}>
        <Chip
          role="button"
          icon={RotateCw}
          label="This area didn’t load. Retry"
          onPress={() => refetch()}
        />
      </View>
    );
  }
  if (isLoading || !hasFilters || found.counts.length === 0) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.hint}>
      <Pill tone="blue" icon={ZoomIn} label="Zoom in for every match" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 6,
    paddingHorizontal: space.gutter,
    pointerEvents: 'box-none',
  },
  bar: { flexDirection: 'row', gap: space.sm },
  tile: {
    ...floating,
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderRadius: radius.tile,
  },
  banner: { borderRadius: radius.control, overflow: 'hidden' },
  retry: { alignSelf: 'center' },
  hint: { ...floating, alignSelf: 'center', borderRadius: radius.pill },
});
