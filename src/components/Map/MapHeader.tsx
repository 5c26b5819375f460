import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { countFilters } from '../../../domain/places/filters';
import { useOptionalAccount } from '../../hooks/account/useAccount';
import { useMapState, useMapStores } from '../../hooks/map/useMapStores';
import { useSurvey } from '../../hooks/map/useSurvey';
import { colors, floating, radius, space } from '../../theme';
import { Chip, IconButton, OfflineBanner, Pill, SearchLink } from '../ui';
import { FilterButton } from './FilterButton';
import { LayerToggles } from './LayerToggles';

export function MapHeader(): ReactNode {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { state } = useMapStores();
  const isMember = useOptionalAccount() !== undefined;

  function search(): void {
    navigation.navigate('Search', { near: state.getState().viewport?.centre });
  }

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
        <SearchLink
          placeholder="Search places or towns"
          onPress={search}
          style={styles.search}
        />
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
  const { survey, hasFailed, refetch } = useSurvey();
  const hasFilters = useMapState(({ filters }) => countFilters(filters) > 0);
  if (hasFailed) {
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
  if (!survey || survey.isComplete || (survey.counts && !hasFilters)) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.hint}>
      <Pill
        tone="blue"
        icon={ZoomIn}
        label={survey.counts ? 'Zoom in to filter' : 'Zoom in for every place'}
      />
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
  search: { ...floating, borderWidth: 0, borderRadius: radius.tile },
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
