import { useState, type ReactNode } from 'react';
import {
  newestWeeklyPage,
  weeklyChart,
  type WeeklyView,
} from '../../../domain/logbook/charts';
import { useRecords } from '../../hooks/account/useRecords';
import { useToday } from '../../hooks/app/useToday';
import { useUnits } from '../../hooks/profile/useUnits';
import { Chart } from './Chart';

const NAMES = { minutes: 'Weekly volume', elevationM: 'Weekly elevation' };

export function WeeklyChart({
  quantity,
}: Pick<WeeklyView, 'quantity'>): ReactNode {
  const sessions = useRecords(lists => lists.sessions);
  const units = useUnits();
  const today = useToday();
  const [turnedTo, setTurnedTo] = useState<number>();
  const page = turnedTo ?? newestWeeklyPage(sessions, today);

  return (
    <Chart
      name={NAMES[quantity]}
      shape="bars"
      chart={weeklyChart(sessions, { quantity, units, today, page })}
      page={page}
      onTurn={setTurnedTo}
    />
  );
}
