import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Marker } from '../../../domain/places/clusters';
import { PLACE_KIND_LABELS, type Place } from '../../../domain/places/place';
import { formatCount, formatNumber } from '../../../domain/units/format';
import { useServices } from '../../hooks/app/useServices';
import { useLocation } from '../../hooks/map/useLocation';
import {
  colors,
  floating,
  placeColors,
  radius,
  space,
  TOUCH_TARGET,
} from '../../theme';
import { Tappable, Text } from '../ui';
import { PLACE_ICONS } from './kinds';

export const PlacePin = memo(({ place }: { place: Place }): ReactNode => {
  const { MapMarker } = useServices();
  const navigation = useNavigation();
  const Icon = PLACE_ICONS[place.kind];

  return (
    <MapMarker lat={place.lat} lng={place.lng}>
      <Tappable
        aria-label={`${PLACE_KIND_LABELS[place.kind]}: ${place.name}`}
        onPress={() =>
          navigation.navigate('PlaceDetail', { placeId: place.id })
        }
        style={styles.target}
      >
        <View
          style={[styles.pin, { backgroundColor: placeColors[place.kind] }]}
        >
          <Icon size={17} color={colors.white} />
        </View>
      </Tappable>
    </MapMarker>
  );
});

interface ClusterProps extends Marker {
  onPress: (cluster: Marker) => void;
}

export const ClusterPin = memo(
  ({ onPress, ...cluster }: ClusterProps): ReactNode => {
    const { MapMarker } = useServices();
    return (
      <MapMarker lat={cluster.lat} lng={cluster.lng}>
        <Tappable
          aria-label={formatCount(cluster.count, 'place')}
          onPress={() => onPress(cluster)}
          style={styles.target}
        >
          <View style={[styles.pin, styles.cluster]}>
            <Text variant="control" color="white">
              {formatNumber(cluster.count)}
            </Text>
          </View>
        </Tappable>
      </MapMarker>
    );
  },
);

export function UserDot(): ReactNode {
  const { MapMarker } = useServices();
  const { fix } = useLocation();
  return (
    fix && (
      <MapMarker lat={fix.lat} lng={fix.lng}>
        <View
          accessible
          role="img"
          aria-label="You are here"
          style={styles.user}
        />
      </MapMarker>
    )
  );
}

const ringed = {
  ...floating,
  borderWidth: 2,
  borderColor: colors.white,
  borderRadius: radius.pill,
};

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    ...ringed,
    minWidth: 35,
    minHeight: 35,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cluster: {
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: space.sm,
    backgroundColor: colors.navy,
  },
  user: {
    ...ringed,
    width: 20,
    height: 20,
    borderWidth: 3,
    backgroundColor: colors.orange,
  },
});
