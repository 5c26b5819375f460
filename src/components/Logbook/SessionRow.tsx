import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { memo, type ReactNode } from 'react';
import { sessionTitle, type Session } from '../../../domain/logbook/session';
import { formatMinutes, formatQuantity } from '../../../domain/units/format';
import type { Units } from '../../../domain/units/quantities';
import { useUnits } from '../../hooks/profile/useUnits';
import type { Saved } from '../../stores/records';
import { Row } from '../ui';
import { SESSION_ICONS } from './sessionIcons';
import { SyncSign } from './SyncSign';

interface Props {
  session: Saved<Session>;
  /** Under a heading that names the month, the day is enough. */
  isUnderMonth?: boolean;
}

/** One session in a list. Tapping it opens its details. */
export const SessionRow = memo(
  ({ session, isUnderMonth }: Props): ReactNode => {
    const { navigate } = useNavigation();
    const units = useUnits();
    const day = format(
      session.startedAt,
      isUnderMonth ? 'EEE d' : 'd MMM yyyy',
    );

    return (
      <Row
        icon={SESSION_ICONS[session.type]}
        title={sessionTitle(session)}
        detail={[day, ...figuresOf(session, units).map(withItsUnit)].join(
          ' · ',
        )}
        trailing={<SyncSign mark={session} />}
        onPress={() => navigate('SessionDetail', { sessionId: session.id })}
      />
    );
  },
);

function figuresOf(session: Session, units: Units): string[] {
  const { durationMin, distanceKm, elevationGainM, rpe } = session;
  const figures = [formatMinutes(durationMin)];
  if (distanceKm) {
    figures.push(formatQuantity(distanceKm, 'distanceKm', units));
  }
  if (elevationGainM) {
    figures.push(formatQuantity(elevationGainM, 'elevationM', units));
  }
  return figures.length > 1 ? figures : [...figures, `effort ${rpe}`];
}

/** A long line then breaks between figures, not between "840" and "m". */
function withItsUnit(figure: string): string {
  return figure.replace(/(\d) /g, '$1\u00a0');
}
