import { formatClock } from '../units/format';
import { unitOf, type Units } from '../units/quantities';
import { durationReadings } from '../units/readDuration';
import { readNumber } from '../units/readNumber';
import { DURATION, type Session, type SessionType } from './session';

const LIKELY_KMH: Partial<
  Record<SessionType, { slowest: number; fastest: number }>
> = {
  run: { slowest: 1, fastest: 30 },
  hike: { slowest: 0.2, fastest: 10 },
  training: { slowest: 1, fastest: 50 },
};

/** Without a distance, "9:30" is a long day and not a very short session. */
const SHORTEST_LIKELY_SEC = 600;

/** The seconds that the text probably means: none if it is no duration, two if it could be either. */
export function likelyDurations(
  typed: string,
  { type, distanceKm }: Pick<Session, 'type' | 'distanceKm'>,
): number[] {
  const readings = readingsOf(typed).filter(seconds => {
    const minutes = Math.round(seconds / 60);
    return minutes >= DURATION.min && minutes <= DURATION.max;
  });
  if (readings.length < 2 || type === 'bivouac') {
    return readings.slice(0, 1);
  }

  const speeds = LIKELY_KMH[type];
  const atLikelySpeed = readings.filter(seconds => {
    const kmh = (distanceKm ?? 0) / (seconds / 3600);
    return speeds && kmh >= speeds.slowest && kmh <= speeds.fastest;
  });
  return atLikelySpeed.length > 0
    ? atLikelySpeed
    : readings.filter(
        (seconds, index) => index === 0 || seconds >= SHORTEST_LIKELY_SEC,
      );
}

function readingsOf(typed: string): number[] {
  const readings = durationReadings(typed);
  const inMinutes = readNumber(typed, DURATION, 'metric');
  return readings.length === 0 && 'value' in inMinutes
    ? [inMinutes.value * 60]
    : readings;
}

export function secondsOf({
  durationMin,
  durationSec,
}: Pick<Session, 'durationMin' | 'durationSec'>): number {
  return durationSec ?? durationMin * 60;
}

/** "4:55 /km", for a run that has a distance. A played workout has none, since its time holds other work. */
export function paceOf(session: Session, units: Units): string | undefined {
  if (session.type !== 'run' || !session.distanceKm || session.workoutTitle) {
    return undefined;
  }
  const { size, symbol } = unitOf('distanceKm', units);
  return `${formatClock(Math.round((secondsOf(session) / session.distanceKm) * size))} /${symbol}`;
}
