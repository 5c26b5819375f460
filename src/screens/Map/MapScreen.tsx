import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapButtons } from '../../components/Map/MapButtons';
import { MapHeader } from '../../components/Map/MapHeader';
import { PlaceMap } from '../../components/Map/PlaceMap';
import { WorthTheTrip } from '../../components/Map/WorthTheTrip';
import { Screen } from '../../components/ui';
import { useFreshLocation } from '../../hooks/map/useLocation';
import { useOpenMap } from '../../hooks/map/useOrigin';

export function MapScreen(): ReactNode {
  useOpenMap();
  useFreshLocation();

  return (
    <Screen>
      <View style={styles.map}>
        <PlaceMap />
        <MapHeader />
        <MapButtons />
      </View>
      <WorthTheTrip />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
