import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { memo, type ReactNode } from 'react';
import { startOfDay } from '../../../domain/calendar/days';
import { sessionDay } from '../../../domain/logbook/localTime';
import { sessionTitle, type Session } from '../../../domain/logbook/session';
import {
  formatMinutes,
  formatQuantity,
  unbroken,
} from '../../../domain/units/format';
import { formatGrade, type GradeScale } from '../../../domain/units/grades';
import type { Units } from '../../../domain/units/quantities';
import { useGradeScale } from '../../hooks/logbook/useGradeScale';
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
    const scale = useGradeScale();
    const day = format(
      startOfDay(sessionDay(session)),
      isUnderMonth ? 'EEE d' : 'd MMM yyyy',
    );

    return (
      <Row
        icon={SESSION_ICONS[session.type]}
        title={sessionTitle(session)}
        detail={[day, ...figuresOf(session, units, scale).map(unbroken)].join(
          ' · ',
        )}
        trailing={<SyncSign session={session} />}
        onPress={() => navigate('SessionDetail', { sessionId: session.id })}
      />
    );
  },
);

function figuresOf(
  session: Session,
  units: Units,
  scale: GradeScale,
): string[] {
  const { durationMin, distanceKm, elevationGainM, hardestGrade, rpe } =
    session;
  const figures = [formatMinutes(durationMin)];
  if (hardestGrade) {
    figures.push(formatGrade(hardestGrade, scale));
  }
  if (distanceKm) {
    figures.push(formatQuantity(distanceKm, 'distanceKm', units));
  }
  if (elevationGainM) {
    figures.push(formatQuantity(elevationGainM, 'elevationM', units));
  }
  if (rpe === undefined) {
    return [...figures, 'Not rated'];
  }
  return figures.length > 1 ? figures : [...figures, `effort ${rpe}`];
}
