import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '../../../domain/calendar/days';
import {
  formatDayWithYear,
  formatShortWeekday,
  formatTime,
} from '../../../domain/calendar/format';
import { effortWord } from '../../../domain/logbook/effort';
import { sessionTitle, type Session } from '../../../domain/logbook/session';
import { formatMinutes, formatQuantity } from '../../../domain/units/format';
import { useUnits } from '../../hooks/profile/useUnits';
import { space } from '../../theme';
import { RidgeCard, Text } from '../ui';

/** What a session was, when, and its figures. */
export function SessionHeadline({ session }: { session: Session }): ReactNode {
  const units = useUnits();
  const { startedAt, durationMin, distanceKm, elevationGainM, rpe } = session;
  const day = dayOf(startedAt);

  return (
    <RidgeCard>
      <Text variant="overline" color="orangeOnNavy">
        {formatShortWeekday(day)} {formatDayWithYear(day)} ·{' '}
        {formatTime(startedAt)}
      </Text>
      <Text role="heading" variant="hero" color="white">
        {sessionTitle(session)}
      </Text>
      <View style={styles.figures}>
        <Figure label="Duration" value={formatMinutes(durationMin)} />
        <Figure label="Effort (RPE)" value={`${rpe} · ${effortWord(rpe)}`} />
        {distanceKm !== undefined && (
          <Figure
            label="Distance"
            value={formatQuantity(distanceKm, 'distanceKm', units)}
          />
        )}
        {elevationGainM !== undefined && (
          <Figure
            label="Elevation gain"
            value={formatQuantity(elevationGainM, 'elevationM', units)}
          />
        )}
      </View>
    </RidgeCard>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <Text variant="meta" color="onNavy">
        {label}
      </Text>
      <Text variant="header" color="white">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { width: '50%', paddingTop: space.md },
});
