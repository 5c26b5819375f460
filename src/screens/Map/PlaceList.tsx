import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { listPlaces, type ListOrder } from '../../../domain/places/listing';
import { FilterButton } from '../../components/Map/FilterButton';
import { LayerToggles } from '../../components/Map/LayerToggles';
import { PlaceRow } from '../../components/Map/PlaceRow';
import { useWhyNoPlaces } from '../../components/Map/useWhyNoPlaces';
import { RowsSkeleton } from '../../components/skeletons/RowsSkeleton';
import {
  bodyLayout,
  Button,
  Divider,
  EmptyState,
  OfflineBanner,
  Screen,
  Segmented,
  Text,
  TopBar,
} from '../../components/ui';
import { useFilters } from '../../hooks/map/useFilters';
import { useLocation } from '../../hooks/map/useLocation';
import {
  useNearbyPlaces,
  type NearbyPlaces,
} from '../../hooks/map/useNearbyPlaces';
import { useOpenMap, useOrigin } from '../../hooks/map/useOrigin';
import { useSeeker } from '../../hooks/map/useSeeker';
import type { ScreenProps } from '../../routes';
import { colors, space } from '../../theme';

const ORDERS: { value: ListOrder; label: string }[] = [
  { value: 'distance', label: 'Nearest' },
  { value: 'saves', label: 'Most saved' },
  { value: 'suggested', label: 'For you' },
];
const MOST_PAGES = 4;

export function PlaceList({
  navigation,
  route,
}: ScreenProps<'PlaceList'>): ReactNode {
  const workoutId = route.params?.workoutId;
  const { bottom } = useSafeAreaInsets();
  const [order, setOrder] = useState<ListOrder>(
    workoutId ? 'suggested' : 'distance',
  );
  const [pages, setPages] = useState(1);
  const [filters] = useFilters();
  const seeker = useSeeker(workoutId);
  const { fix } = useLocation();
  const mapOrigin = useOrigin();
  // A workout is done where the user is, wherever the map was left.
  const origin = workoutId && fix ? fix : mapOrigin;
  const nearby = useNearbyPlaces(origin, filters, pages);
  const rows = useMemo(
    () => (origin ? listPlaces(nearby.places, order, origin, seeker) : []),
    [nearby.places, order, origin, seeker],
  );
  useOpenMap();

  const footer = (
    <View style={[styles.footer, { paddingBottom: bottom + space.gutter }]}>
      {(nearby.hasMore || nearby.isLoading) && pages < MOST_PAGES && (
        <Button
          variant="outline"
          label="Look further"
          isBusy={nearby.isLoading}
          onPress={() => setPages(pages + 1)}
        />
      )}
      <Text variant="meta" color="meta" align="center">
        Distances are from {origin === fix ? 'you' : 'the map’s centre'}, in a
        straight line. Move the map to list other places.
      </Text>
    </View>
  );

  return (
    <Screen style={styles.screen}>
      <TopBar title="Places" exit="back" action={<FilterButton />}>
        <View style={styles.controls}>
          <Segmented options={ORDERS} value={order} onChange={setOrder} />
          <LayerToggles />
        </View>
      </TopBar>
      <OfflineBanner meaning="These places are kept on this phone." />
      {rows.length === 0 ? (
        <NoRows nearby={nearby} isLoading={!origin || nearby.isLoading} />
      ) : (
        <FlatList
          key={order}
          data={rows}
          keyExtractor={({ place }) => place.id}
          renderItem={({ item: { place, note } }) => (
            <PlaceRow
              place={place}
              from={origin}
              note={note}
              onPress={() =>
                navigation.navigate('PlaceDetail', { placeId: place.id })
              }
            />
          )}
          ItemSeparatorComponent={Divider}
          ListFooterComponent={footer}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

function NoRows(props: {
  nearby: NearbyPlaces;
  isLoading: boolean;
}): ReactNode {
  const why = useWhyNoPlaces(props.nearby);
  return (
    <View style={bodyLayout}>
      {props.isLoading ? <RowsSkeleton rows={6} /> : <EmptyState {...why} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.card },
  controls: { gap: space.xs, marginBottom: -space.sm },
  list: { paddingHorizontal: space.gutter },
  footer: { gap: space.md, paddingTop: space.md },
});
