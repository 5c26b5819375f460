import { HttpsError } from 'firebase-functions/v2/https';
import { figuresOf, type Figures } from '../../../domain/assistant/figures';
import {
  cyclePeriod,
  outerBounds,
  sessionsIn,
  weekPeriod,
} from '../../../domain/assistant/periods';
import type { Period } from '../../../domain/assistant/summary';
import type { Calendar } from '../../../domain/assistant/timeZone';
import { addDays, DAYS_IN_WEEK, type Day } from '../../../domain/calendar/days';
import type { Profile } from '../../../domain/profile/profile';
import { formatPercent } from '../../../domain/units/format';
import { readRecords, recordIn, recordsOf } from '../records';
import { readWorkouts } from './training';

export interface PeriodFacts {
  period: Period;
  isOver: boolean;
  figures?: Figures;
  weekBefore?: Figures;
  cycle?: { state: string; workoutsDone: string; intensity: string };
}

export async function weekFacts(
  profile: Profile,
  monday: Day,
  calendar: Calendar,
): Promise<PeriodFacts> {
  const period = weekPeriod(monday);
  const [figures, weekBefore] = await Promise.all([
    readFigures(profile, period, calendar),
    readFigures(profile, weekPeriod(addDays(monday, -DAYS_IN_WEEK)), calendar),
  ]);
  const isOver = calendar(Date.now()) > period.periodEnd;
  return { period, isOver, figures, weekBefore };
}

export async function cycleFacts(
  profile: Profile,
  cycleId: string,
  calendar: Calendar,
): Promise<PeriodFacts> {
  const cycle = recordIn(
    'cycles',
    await recordsOf(profile.id, 'cycles').doc(cycleId).get(),
  );
  if (!cycle) {
    throw new HttpsError('not-found', 'That cycle hasn’t synced yet.');
  }
  const period = cyclePeriod(cycle, calendar(Date.now()), calendar);
  const [figures, workouts] = await Promise.all([
    readFigures(profile, period, calendar),
    readWorkouts(profile.id, cycle),
  ]);
  const done = workouts.filter(workout => workout.state === 'done');
  return {
    period,
    isOver: cycle.endedAt !== undefined,
    figures,
    cycle: {
      state: cycle.state,
      workoutsDone: `${done.length} of ${workouts.length}`,
      intensity: formatPercent(cycle.intensityFactor),
    },
  };
}

async function readFigures(
  profile: Profile,
  period: Period,
  calendar: Calendar,
): Promise<Figures | undefined> {
  const { from, until } = outerBounds(period);
  const nearby = await readRecords(profile.id, 'sessions', all =>
    all.where('startedAt', '>=', from).where('startedAt', '<', until),
  );
  return figuresOf(sessionsIn(period, nearby, calendar), profile.units);
}
