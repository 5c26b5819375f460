import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { yearOf } from '../../../domain/calendar/days';
import type { Session } from '../../../domain/logbook/session';
import {
  formatTotal,
  totalsBetween,
  type Totals,
} from '../../../domain/logbook/totals';
import { formatNumber } from '../../../domain/units/format';
import { useReader } from '../../hooks/logbook/useReader';
import { space } from '../../theme';
import { Card, Text } from '../ui';

const LINES = [
  ['Sessions', 'sessions'],
  ['Time', 'minutes'],
  ['Distance', 'distanceKm'],
  ['Ascent', 'elevationM'],
] as const;

/** This year beside the last. */
export function YearTotals({
  sessions,
}: {
  sessions: readonly Session[];
}): ReactNode {
  const { units, today } = useReader();
  const year = yearOf(today);
  const [thisYear, lastYear] = useMemo(
    () => [totalsOf(sessions, year), totalsOf(sessions, year - 1)],
    [sessions, year],
  );

  function describe(totals: Totals, key: keyof Totals): string {
    return key === 'sessions'
      ? formatNumber(totals[key])
      : formatTotal(totals[key], key, units);
  }

  return (
    <Card>
      <View style={styles.line}>
        <Text role="heading" variant="title" style={styles.name}>
          Totals
        </Text>
        <Text variant="overline" color="meta" style={styles.total}>
          {year}
        </Text>
        <Text variant="overline" color="meta" style={styles.total}>
          {year - 1}
        </Text>
      </View>
      {LINES.map(([name, key]) => {
        const now = describe(thisYear, key);
        const before = describe(lastYear, key);
        return (
          <View
            key={key}
            accessible
            aria-label={`${name}: ${now} this year, ${before} last year`}
            style={styles.line}
          >
            <Text color="secondary" style={styles.name}>
              {name}
            </Text>
            <Text variant="title" style={styles.total}>
              {now}
            </Text>
            <Text variant="title" color="meta" style={styles.total}>
              {before}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

function totalsOf(sessions: readonly Session[], year: number): Totals {
  return totalsBetween(sessions, `${year}-01-01`, `${year}-12-31`);
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  name: { flex: 3 },
  total: { flex: 4, textAlign: 'right' },
});
