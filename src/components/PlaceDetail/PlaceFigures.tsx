import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatElevation } from '../../../domain/places/elevation';
import type { Place } from '../../../domain/places/place';
import { formatMinutes, formatQuantity } from '../../../domain/units/format';
import { useUnits } from '../../hooks/profile/useUnits';
import { colors, space, TOUCH_TARGET } from '../../theme';
import { Card, Text } from '../ui';

export function PlaceFigures({ place }: { place: Place }): ReactNode {
  const { elevationM, isElevationEstimate, difficulty } = place;
  const { walkInMin, walkInAscentM } = place.facts ?? {};
  const units = useUnits();
  const figures = {
    Elevation:
      elevationM !== undefined &&
      formatElevation(elevationM, isElevationEstimate, units),
    'Walk-in': walkInMin !== undefined && formatMinutes(walkInMin),
    Ascent:
      walkInAscentM !== undefined &&
      formatQuantity(walkInAscentM, 'elevationM', units),
    Difficulty: difficulty !== undefined && `${difficulty} of 5`,
  };

  return (
    <Card style={styles.figures}>
      {Object.entries(figures).map(([label, value], index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.line} />}
          <View accessible style={styles.figure}>
            <Text
              variant={value ? 'title' : 'body'}
              color={value ? 'text' : 'meta'}
              align="center"
            >
              {value || 'Unknown'}
            </Text>
            <Text variant="meta" color="meta" align="center">
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    gap: 0,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
  },
  figure: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  line: { width: 1, marginVertical: space.xs, backgroundColor: colors.border },
});
