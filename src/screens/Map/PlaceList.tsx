import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPlaces, type ListOrder } from '../../../domain/map/listing';
import { FilterButton } from '../../components/Map/FilterButton';
import { LayerToggles } from '../../components/Map/LayerToggles';
import { NearestList } from '../../components/Map/NearestList';
import { useWhyNoPlaces } from '../../components/Map/useWhyNoPlaces';
import { OfflineBanner, Screen, Segmented, TopBar } from '../../components/ui';
import { useFilters } from '../../hooks/map/useFilters';
import { useNearbyPlaces } from '../../hooks/map/useNearbyPlaces';
import { useOrigin } from '../../hooks/map/useOrigin';
import { useSeeker } from '../../hooks/map/useSeeker';
import { colors, space } from '../../theme';

const ORDERS: { value: ListOrder; label: string }[] = [
  { value: 'distance', label: 'Nearest' },
  { value: 'saves', label: 'Most saved' },
  { value: 'suggested', label: 'For you' },
];

export function PlaceList(): ReactNode {
  const [order, setOrder] = useState<ListOrder>('distance');
  const [filters] = useFilters();
  const seeker = useSeeker();
  const origin = useOrigin();
  const nearby = useNearbyPlaces(origin, filters);
  const whyEmpty = useWhyNoPlaces(nearby);
  const rows = useMemo(
    () => (origin ? listPlaces(nearby.places, order, origin, seeker) : []),
    [nearby.places, order, origin, seeker],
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
      <NearestList
        key={order}
        rows={rows}
        origin={origin}
        nearest={nearby}
        whyEmpty={whyEmpty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.card },
  controls: { gap: space.xs, marginBottom: -space.sm },
});
