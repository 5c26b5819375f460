import type { ReactNode } from 'react';
import { paceOf } from '../../../domain/logbook/duration';
import type { Session } from '../../../domain/logbook/session';
import { formatMinutes, formatQuantity } from '../../../domain/units/format';
import { formatGrade } from '../../../domain/units/grades';
import { useReader } from '../../hooks/logbook/useReader';
import { FigureStrip } from '../ui/FigureStrip';

export function SessionFigures({ session }: { session: Session }): ReactNode {
  const { units, scale } = useReader();
  const { durationMin, distanceKm, elevationGainM, hardestGrade } = session;
  const figures = Object.entries({
    Time: formatMinutes(durationMin),
    Hardest: hardestGrade && formatGrade(hardestGrade, scale),
    Distance: distanceKm && formatQuantity(distanceKm, 'distanceKm', units),
    Pace: paceOf(session, units),
    Ascent:
      elevationGainM && formatQuantity(elevationGainM, 'elevationM', units),
  }).filter(([, value]) => value);

  return <FigureStrip figures={figures} />;
}
