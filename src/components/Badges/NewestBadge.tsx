import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  dayOf,
  daysBetween,
  DAYS_IN_WEEK,
  type Day,
} from '../../../domain/calendar/days';
import {
  formatDayWithYear,
  formatWeekday,
} from '../../../domain/calendar/format';
import { badgeGoals } from '../../../domain/logbook/badgeGoals';
import { newestBadge } from '../../../domain/logbook/badges';
import { useRecords } from '../../hooks/account/useRecords';
import { useToday } from '../../hooks/app/useToday';
import { useUnits } from '../../hooks/profile/useUnits';
import { TOUCH_TARGET } from '../../theme';
import { Row } from '../ui';
import { Emblem } from './Emblem';

export function NewestBadge(): ReactNode {
  const { navigate } = useNavigation();
  const goals = badgeGoals(useUnits());
  const today = useToday();
  const badge = useRecords(lists => newestBadge(lists.badges));

  function openBadges(): void {
    navigate('Tabs', { screen: 'Progress', params: { section: 'badges' } });
  }

  if (!badge) {
    return (
      <Row
        leading={<Emblem badge="firstSession" size={TOUCH_TARGET} isLocked />}
        title="No badges yet"
        detail="Your first session earns one."
        onPress={openBadges}
      />
    );
  }
  return (
    <Row
      leading={<Emblem badge={badge.id} size={TOUCH_TARGET} />}
      title={goals[badge.id].title}
      detail={`Newest badge · ${nameDay(dayOf(badge.earnedAt), today)}`}
      onPress={openBadges}
    />
  );
}

function nameDay(day: Day, today: Day): string {
  if (day >= today) {
    return 'Today';
  }
  const isRecent = daysBetween(day, today) < DAYS_IN_WEEK;
  return isRecent ? formatWeekday(day) : formatDayWithYear(day);
}
