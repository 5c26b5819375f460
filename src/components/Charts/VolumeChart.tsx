import { useState, type ReactNode } from 'react';
import {
  SESSION_TYPE_LABELS,
  type SessionType,
} from '../../../domain/logbook/session';
import {
  newestPage,
  volumeChart,
  type VolumeView,
} from '../../../domain/logbook/volumeChart';
import { useToday } from '../../hooks/app/useToday';
import { useSessionsOfType } from '../../hooks/logbook/useSessions';
import { useUnits } from '../../hooks/profile/useUnits';
import { Chart } from './Chart';

const PERIOD_NAMES = { week: 'Weekly', month: 'Monthly' };
const AMOUNT_NAMES = {
  minutes: 'time',
  distanceKm: 'distance',
  elevationM: 'ascent',
};

interface Props extends Pick<VolumeView, 'amount' | 'period'> {
  type: SessionType | undefined;
}

export function VolumeChart({ amount, period, type }: Props): ReactNode {
  const sessions = useSessionsOfType(type);
  const units = useUnits();
  const today = useToday();
  const [turnedTo, setTurnedTo] = useState<number>();
  const page = turnedTo ?? newestPage(sessions, period, today);

  return (
    <Chart
      name={`${PERIOD_NAMES[period]} ${AMOUNT_NAMES[amount]}`}
      note={type && SESSION_TYPE_LABELS[type]}
      shape="bars"
      chart={volumeChart(sessions, { amount, period, units, today, page })}
      page={page}
      onTurn={setTurnedTo}
    />
  );
}
