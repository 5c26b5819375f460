import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { yearOf } from '../../../domain/calendar/days';
import { formatMonth } from '../../../domain/calendar/format';
import { sessionDay } from '../../../domain/logbook/localTime';
import type { Session } from '../../../domain/logbook/session';
import type { Saved } from '../../stores/records';
import { colors, radius, space } from '../../theme';
import { Divider, Text } from '../ui';
import { SessionRow } from './SessionRow';

interface Props {
  session: Saved<Session>;
  above?: Session;
  below?: Session;
}

/** One slice of a month's card. The month's first slice carries its heading. */
export function HistoryRow({ session, above, below }: Props): ReactNode {
  const day = sessionDay(session);
  const isFirst = monthOf(above) !== monthOf(session);
  const isLast = monthOf(below) !== monthOf(session);

  return (
    <View style={styles.row}>
      {isFirst && (
        <Text role="heading" variant="overline" color="meta">
          {formatMonth(day)} {yearOf(day)}
        </Text>
      )}
      <View
        style={[styles.slice, isFirst && styles.first, isLast && styles.last]}
      >
        <SessionRow session={session} isUnderMonth />
        {!isLast && <Divider />}
      </View>
    </View>
  );
}

function monthOf(session: Session | undefined): string | undefined {
  return session && sessionDay(session).slice(0, 7);
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.gutter },
  slice: {
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: space.gutter,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
