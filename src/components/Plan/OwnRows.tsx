import Footprints from 'lucide-react-native/icons/footprints';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { formatDay } from '../../../domain/calendar/format';
import type { Logged } from '../../../domain/coach/plan/history';
import type { DayAfter } from '../../../domain/coach/road/daysAfter';
import type { OwnTime } from '../../../domain/coach/road/usualWeek';
import { sessionTitle } from '../../../domain/logbook/session';
import { formatMinutes } from '../../../domain/units/format';
import { SESSION_ICONS } from '../Logbook/sessionIcons';
import { Pill, Row } from '../ui';

// The rows of a week that are not workouts: what the member does by themselves.

export function OwnOutingRow({ date, session }: Logged): ReactNode {
  const { navigate } = useNavigation();
  const details = [
    formatDay(date),
    formatMinutes(session.durationMin),
    session.rpe && `effort\u00a0${session.rpe}`,
  ];
  return (
    <Row
      icon={SESSION_ICONS[session.type]}
      title={sessionTitle(session)}
      detail={details.filter(Boolean).join(' · ')}
      trailing={<Pill label="Your own" />}
      onPress={() => navigate('SessionDetail', { sessionId: session.id })}
    />
  );
}

export function DayAfterRow({ date, minutes }: DayAfter): ReactNode {
  return (
    <Row
      icon={Footprints}
      title="A walk on tired legs"
      detail={`${formatDay(date)} · about ${formatMinutes(minutes)}, to practise days in a row`}
      trailing={<Pill label="If you can" />}
    />
  );
}

export function OwnTimeRow({ minutes, loggedMin }: OwnTime): ReactNode {
  const wanted = formatMinutes(minutes);
  return (
    <Row
      icon={Timer}
      title="Easy time of your own"
      detail={
        loggedMin > 0
          ? `${formatMinutes(loggedMin)} logged, of about ${wanted}`
          : `About ${wanted}, to keep up your usual week`
      }
      trailing={
        loggedMin >= minutes ? <Pill label="Filled" tone="green" /> : undefined
      }
    />
  );
}
