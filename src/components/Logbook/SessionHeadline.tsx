import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatShortWeekday } from '../../../domain/calendar/format';
import { formatDate } from '../../../domain/calendar/formatSpan';
import { sessionDay, sessionTime } from '../../../domain/logbook/localTime';
import {
  sessionTitle,
  sportOf,
  type Session,
} from '../../../domain/logbook/session';
import { useToday } from '../../hooks/app/useToday';
import { space } from '../../theme';
import { Headline, RidgeCard, Text } from '../ui';
import { TrackOutline } from './TrackOutline';

/** What a session was, and when. */
export function SessionHeadline({ session }: { session: Session }): ReactNode {
  const today = useToday();
  const { rpe, recording } = session;
  const day = sessionDay(session);
  const effort = rpe ? `effort ${rpe}` : 'Not rated';

  return (
    <RidgeCard style={styles.card}>
      <View style={styles.words}>
        <Headline
          overline={`${formatShortWeekday(day)} ${formatDate(day, today)} · ${sessionTime(session)}`}
          title={sessionTitle(session)}
          detail={`${sportOf(session)} · ${effort}`}
        />
        {recording && <Text color="onNavy">From your watch</Text>}
      </View>
      {recording?.outline ? <TrackOutline outline={recording.outline} /> : null}
    </RidgeCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, gap: space.md },
});
