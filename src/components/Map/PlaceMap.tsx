import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Marker } from '../../../domain/places/clusters';
import { byDistance } from '../../../domain/places/nearest';
import { useMapState, useMapStores } from '../../hooks/map/useMapStores';
import { useMarkers } from '../../hooks/map/useMarkers';
import { useFilteredPlaces } from '../../hooks/map/useNearbyPlaces';
import { Sheet } from '../ui';
import { MapCanvas } from './MapCanvas';
import { ClusterPin, PlacePin, UserDot } from './Pins';
import { PlaceRow } from './PlaceRow';

/** The map with its pins and clusters. */
export function PlaceMap(): ReactNode {
  const { state } = useMapStores();
  const [sharedPoint, setSharedPoint] = useState<Marker>();

  const openCluster = useCallback(
    (cluster: Marker) => {
      const { lat, lng, zoomTo } = cluster;
      if (zoomTo === undefined) {
        setSharedPoint(cluster);
      } else {
        state.setState({ camera: { centre: { lat, lng }, zoom: zoomTo } });
      }
    },
    [state],
  );

  return (
    <>
      <MapCanvas>
        <UserDot />
        <Markers onOpenCluster={openCluster} />
      </MapCanvas>
      {sharedPoint && (
        <SharedPointSheet
          cluster={sharedPoint}
          onClose={() => setSharedPoint(undefined)}
        />
      )}
    </>
  );
}

function Markers({
  onOpenCluster,
}: {
  onOpenCluster: (cluster: Marker) => void;
}): ReactNode {
  return useMarkers().map(marker =>
    marker.place ? (
      <PlacePin key={marker.place.id} place={marker.place} />
    ) : (
      <ClusterPin
        key={`${marker.count}@${marker.lat},${marker.lng}`}
        {...marker}
        onPress={onOpenCluster}
      />
    ),
  );
}

function SharedPointSheet({
  cluster,
  onClose,
}: {
  cluster: Marker;
  onClose: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const shown = useFilteredPlaces(useMapState(state => state.filters));
  const places = byDistance(shown, cluster).slice(0, cluster.count);

  return (
    <Sheet title="Places at this point" onClose={onClose}>
      <View>
        {places.map(place => (
          <PlaceRow
            key={place.id}
            place={place}
            onPress={() => {
              onClose();
              navigation.navigate('PlaceDetail', { placeId: place.id });
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
