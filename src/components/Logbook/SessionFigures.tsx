import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { paceOf } from '../../../domain/logbook/duration';
import type { Session } from '../../../domain/logbook/session';
import { formatMinutes, formatQuantity } from '../../../domain/units/format';
import { formatGrade } from '../../../domain/units/grades';
import { useReader } from '../../hooks/logbook/useReader';
import { colors, space } from '../../theme';
import { Card, Text } from '../ui';

export function SessionFigures({ session }: { session: Session }): ReactNode {
  const { units, scale } = useReader();
  const { durationMin, distanceKm, elevationGainM, hardestGrade } = session;
  const figures = Object.entries({
    Time: formatMinutes(durationMin),
    Hardest: hardestGrade && formatGrade(hardestGrade, scale),
    Distance: distanceKm && formatQuantity(distanceKm, 'distanceKm', units),
    Pace: paceOf(session, units),
    Ascent:
      elevationGainM && formatQuantity(elevationGainM, 'elevationM', units),
  }).filter(([, value]) => value);

  return (
    <Card style={styles.figures}>
      {figures.map(([label, value], index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.line} />}
          <View accessible style={styles.figure}>
            <Text variant="title" align="center">
              {value}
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
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  figure: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  line: { width: 1, backgroundColor: colors.border },
});
