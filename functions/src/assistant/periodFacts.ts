import { HttpsError } from 'firebase-functions/v2/https';
import { figuresOf } from '../../../domain/assistant/figures';
import {
  cyclePeriod,
  outerBounds,
  weekPeriod,
} from '../../../domain/assistant/periods';
import type { Period } from '../../../domain/assistant/summary';
import {
  cycleTally,
  weekTally,
  type Tally,
} from '../../../domain/assistant/tally';
import { calendarIn } from '../../../domain/assistant/timeZone';
import { addDays, DAYS_IN_WEEK, type Day } from '../../../domain/calendar/days';
import { formatPercent } from '../../../domain/units/format';
import { recordIn, recordsOf } from '../records';
import { aimFacts, readinessFacts } from './objectiveFacts';
import { readCycle, readSessions, type Asker } from './training';

export interface PeriodFacts {
  period: Period;
  tally?: Tally;
  /** All that the provider is sent besides the period's dates and figures. */
  background: object;
}

export async function weekFacts(
  asker: Asker,
  monday: Day,
): Promise<PeriodFacts> {
  const { profile, today } = asker;
  const period = weekPeriod(monday);
  const weekBefore = weekPeriod(addDays(monday, -DAYS_IN_WEEK));
  const sessions = await readSessions(asker, all =>
    all
      .where('startedAt', '>=', outerBounds(weekBefore).from)
      .where('startedAt', '<', outerBounds(period).until),
  );
  const tallyBefore = weekTally(weekBefore, sessions);
  return {
    period,
    tally: weekTally(period, sessions),
    background: {
      goal: profile.goal,
      isOver: today > period.periodEnd,
      weekBefore: tallyBefore && figuresOf(tallyBefore, profile.units),
    },
  };
}

export async function cycleFacts(
  asker: Asker,
  cycleId: string,
): Promise<PeriodFacts> {
  const { profile, today, timeZone } = asker;
  const cycle = recordIn(
    'cycles',
    await recordsOf(profile.id, 'cycles').doc(cycleId).get(),
  );
  if (!cycle) {
    throw new HttpsError('not-found', 'That cycle hasn’t synced yet.');
  }
  const period = cyclePeriod(cycle, today, calendarIn(timeZone));
  const { plan, sessions } = await readCycle(
    { ...asker, today: period.periodEnd },
    cycle,
  );
  const done = plan.workouts.filter(workout => workout.state === 'done');
  return {
    period,
    tally: cycleTally(cycle, sessions),
    background: {
      ...aimFacts(cycle, profile),
      readiness: readinessFacts(plan, profile),
      isOver: cycle.endedAt !== undefined,
      cycle: {
        state: cycle.state,
        workoutsDone: `${done.length} of ${plan.workouts.length}`,
        intensity: formatPercent(cycle.intensityFactor),
      },
    },
  };
}
