import type { ReactNode } from 'react';
import type { Activity } from '../../../domain/activities/activity';
import { formatDayWithYear } from '../../../domain/calendar/format';
import { sessionDay } from '../../../domain/logbook/localTime';
import { sportOf } from '../../../domain/logbook/session';
import { formatMinutes, unbroken } from '../../../domain/units/format';
import { SESSION_ICONS } from '../Logbook/sessionIcons';
import { Row } from '../ui';

interface Props {
  activity: Activity;
  trailing?: ReactNode;
}

export function ActivityRow({ activity, trailing }: Props): ReactNode {
  return (
    <Row
      icon={SESSION_ICONS[activity.type]}
      title={activity.title ?? sportOf(activity)}
      detail={`${formatDayWithYear(sessionDay(activity))} · ${unbroken(formatMinutes(activity.durationMin))}`}
      trailing={trailing}
    />
  );
}
