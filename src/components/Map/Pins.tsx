import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NAME_SIZE, type Marker } from '../../../domain/map/clusters';
import {
  PLACE_KIND_LABELS,
  type PlaceKind,
  type Position,
} from '../../../domain/places/place';
import { formatCount, formatNumber } from '../../../domain/units/format';
import { useAction } from '../../hooks/app/useAction';
import { useServices } from '../../hooks/app/useServices';
import { useLocation } from '../../hooks/map/useLocation';
import { useMapState } from '../../hooks/map/useMapStores';
import { useOpenPin } from '../../hooks/map/useOpenPin';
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

interface PinProps extends Position {
  kind: PlaceKind;
  /** Both are absent for a place that a wide view has only counted. */
  placeId?: string;
  name?: string;
  showsName?: boolean;
}

export const PlacePin = memo(
  ({ kind, placeId, name, showsName, ...at }: PinProps): ReactNode => {
    const { MapMarker } = useServices();
    const { run: open } = useAction(useOpenPin(kind, at, placeId));
    const Icon = PLACE_ICONS[kind];

    return (
      <MapMarker {...at}>
        <Named name={showsName ? name : undefined}>
          <Tappable
            aria-label={[PLACE_KIND_LABELS[kind], name]
              .filter(Boolean)
              .join(': ')}
            onPress={open}
            style={styles.target}
          >
            <View style={[styles.pin, { backgroundColor: placeColors[kind] }]}>
              <Icon size={17} color={colors.white} />
            </View>
          </Tappable>
        </Named>
      </MapMarker>
    );
  },
);

interface ClusterProps {
  cluster: Marker;
  onPress: () => void;
}

export function ClusterPin({ cluster, onPress }: ClusterProps): ReactNode {
  const { MapMarker } = useServices();
  return (
    <MapMarker lat={cluster.lat} lng={cluster.lng}>
      <Tappable
        aria-label={formatCount(cluster.count, 'place')}
        onPress={onPress}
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
}

/** The town or landmark that was chosen in Search. */
export function LandmarkPin(): ReactNode {
  const { MapMarker } = useServices();
  const landmark = useMapState(state => state.landmark);
  return (
    landmark && (
      <MapMarker lat={landmark.lat} lng={landmark.lng}>
        <Named name={landmark.name}>
          <View
            accessible
            role="img"
            aria-label={`Marked: ${landmark.name}`}
            style={[styles.user, styles.landmark]}
          />
        </Named>
      </MapMarker>
    )
  );
}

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

/** The same room is left above as the name takes below, so the pin stays on its point. */
function Named(props: { name?: string; children: ReactNode }): ReactNode {
  return (
    <View style={props.name ? styles.named : undefined}>
      {props.children}
      {props.name ? (
        <View aria-hidden style={styles.name}>
          <Text variant="label" numberOfLines={1} allowFontScaling={false}>
            {props.name}
          </Text>
        </View>
      ) : null}
    </View>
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
  landmark: { marginVertical: 2, backgroundColor: colors.navy },
  named: {
    alignItems: 'center',
    paddingTop: NAME_SIZE.height,
    pointerEvents: 'box-none',
  },
  name: {
    maxWidth: NAME_SIZE.width,
    height: NAME_SIZE.height,
    justifyContent: 'center',
    paddingHorizontal: 6,
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
