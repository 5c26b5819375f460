import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatElevation } from '../../../domain/places/elevation';
import {
  bearingDeg,
  compassPoint,
  distanceKm,
  formatDistance,
  RIGHT_HERE_KM,
} from '../../../domain/places/geometry';
import type { Place } from '../../../domain/places/place';
import { useAction } from '../../hooks/app/useAction';
import {
  useLocateOrOfferSettings,
  useLocation,
} from '../../hooks/map/useLocation';
import { useUnits } from '../../hooks/profile/useUnits';
import { colors, space, TOUCH_TARGET } from '../../theme';
import { Card, Tappable, Text } from '../ui';

export function PlaceFacts({ place }: { place: Place }): ReactNode {
  const { elevationM, isElevationEstimate = false, difficulty } = place;
  const units = useUnits();

  return (
    <Card style={styles.facts}>
      <Fact
        value={
          elevationM === undefined
            ? 'Unknown'
            : formatElevation(elevationM, isElevationEstimate, units)
        }
        label="Elevation"
      />
      <View style={styles.line} />
      <Fact
        value={difficulty ? `${difficulty} of 5` : 'Not rated'}
        label="Difficulty"
      />
      <View style={styles.line} />
      <Way place={place} />
    </Card>
  );
}

function Way({ place }: { place: Place }): ReactNode {
  const units = useUnits();
  const { fix } = useLocation();
  const { run, isRunning } = useAction(useLocateOrOfferSettings());

  if (!fix) {
    return (
      <Tappable onPress={run} style={styles.ask}>
        <Fact
          value={isRunning ? 'Locating…' : 'How far?'}
          label="Use location"
        />
      </Tappable>
    );
  }
  const km = distanceKm(fix, place);
  return km < RIGHT_HERE_KM ? (
    <Fact value="Right here" label="Distance" />
  ) : (
    <Fact
      value={formatDistance(km, units)}
      label={compassPoint(bearingDeg(fix, place)).words}
    />
  );
}

function Fact({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible style={styles.fact}>
      <Text variant="title" align="center">
        {value}
      </Text>
      <Text variant="meta" color="meta" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', gap: space.xs, padding: space.sm },
  fact: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  ask: { flex: 1, flexDirection: 'row' },
  line: { width: 1, marginVertical: space.xs, backgroundColor: colors.border },
});
