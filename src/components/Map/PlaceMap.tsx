import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Marker } from '../../../domain/map/clusters';
import type { PlaceSummary } from '../../../domain/map/summary';
import { useMapStores } from '../../hooks/map/useMapStores';
import { useMarkers } from '../../hooks/map/useMarkers';
import { Sheet } from '../ui';
import { MapCanvas } from './MapCanvas';
import { ClusterPin, LandmarkPin, PlacePin, UserDot } from './Pins';
import { PlaceRow } from './PlaceRow';

/** The map with its pins and clusters. */
export function PlaceMap(): ReactNode {
  const { state } = useMapStores();
  const [atOnePoint, setAtOnePoint] = useState<PlaceSummary[]>();

  function openCluster({ lat, lng, zoomTo, places }: Marker): void {
    if (zoomTo === undefined) {
      setAtOnePoint(places);
    } else {
      const camera = { centre: { lat, lng }, zoom: zoomTo, isAnimated: true };
      state.setState({ camera });
    }
  }

  return (
    <>
      <MapCanvas>
        <UserDot />
        <LandmarkPin />
        <Markers onOpenCluster={openCluster} />
      </MapCanvas>
      {atOnePoint && (
        <SharedPointSheet
          places={atOnePoint}
          onClose={() => setAtOnePoint(undefined)}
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
    marker.kind ? (
      <PlacePin
        key={marker.key}
        lat={marker.lat}
        lng={marker.lng}
        kind={marker.kind}
        placeId={marker.places[0]?.id}
        name={marker.places[0]?.name}
        showsName={marker.showsName}
      />
    ) : (
      <ClusterPin
        key={marker.key}
        cluster={marker}
        onPress={() => onOpenCluster(marker)}
      />
    ),
  );
}

function SharedPointSheet({
  places,
  onClose,
}: {
  places: PlaceSummary[];
  onClose: () => void;
}): ReactNode {
  const navigation = useNavigation();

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
