import { addDays, DAYS_IN_WEEK, type Day } from '../../calendar/days';
import { sumBy } from '../../lists';
import type { Gait } from '../objective/objective';
import { calendarEasings, shareLeft } from '../plan/easing';
import type { PlanFacts } from '../plan/facts';
import type { Logged } from '../plan/history';
import type { Plan } from '../plan/plan';
import { composeWorkout } from '../workouts/compose';
import { minutesOnFoot } from '../workouts/sessionType';
import { inStepsOf } from './growth';
import type { DaySize } from './limits';
import { buildsOn, dayOnFoot, largestOf, stillHolding } from './outings';
import type { Course } from './sizing';

/** Easy time beside the three workouts, which the member spends as they like. */
export interface OwnTime {
  minutes: number;
  loggedMin: number;
}

const WEEKS_LOOKED_AT = 4;
const LONGEST_MIDWEEK_MIN = 75;
const MOST_OF_LONG_DAY = 0.75;
const LEAST_OWN_MIN = 20;

/** The minutes on foot in an average week of the four before a day. */
export function weeklyMinutes(
  logged: Logged[],
  gait: Gait,
  before: Day,
): number {
  const days = weeksBefore(logged, gait, before).flat();
  return Math.round(sumBy(days, ({ minutes }) => minutes) / WEEKS_LOOKED_AT);
}

/** The member's week beside its long day, and how much of that one midweek workout takes. */
export function usualWeekOf(
  { cycle, logged }: PlanFacts,
  { usual, limits }: Course,
): { besideLongDayMin: number; midweekMin: number } | undefined {
  // What the member said at the start of a road holds for all of it.
  const said = cycle.weeksBefore
    ? cycle.start
    : stillHolding(cycle.start, cycle.startDate);
  const byLogbook = sumBy(
    weeksBefore(logged, limits.gait, cycle.startDate),
    week => sumBy(week, ({ minutes }) => minutes) - largestOf(week).minutes,
  );
  const besideLongDayMin = Math.max(
    byLogbook / WEEKS_LOOKED_AT,
    (said?.weeklyMin ?? 0) - (said?.longestMin ?? usual.minutes),
  );
  if (besideLongDayMin === 0) {
    return undefined;
  }
  const midweekMin = Math.min(
    besideLongDayMin / 2,
    usual.minutes * MOST_OF_LONG_DAY,
    LONGEST_MIDWEEK_MIN,
  );
  return { besideLongDayMin, midweekMin: Math.round(midweekMin) };
}

/** For each week, what three workouts leave of the usual one, scaled by a deload or a taper. */
export function ownTimeIn(
  plan: Plan,
  weeks: { week: number; first: Day; last: Day }[],
): OwnTime[] {
  const { cycle, road, logged } = plan;
  const usual = road && usualWeekOf(plan, road);
  const left = usual ? usual.besideLongDayMin - midweekMinutesOnFoot(plan) : 0;
  if (!road || left < LEAST_OWN_MIN) {
    return [];
  }
  const own = logged.filter(({ session }) => !session.workoutId);

  return weeks.map(({ week, first, last }) => {
    const days = Array.from({ length: DAYS_IN_WEEK }, (_, index) =>
      addDays(first, index),
    );
    const shares = sumBy(days, day =>
      shareLeft(calendarEasings({ week, day: 1 }, day, cycle)),
    );
    return {
      minutes: inStepsOf(5, (left * shares) / DAYS_IN_WEEK),
      loggedMin: sumBy(
        daysOnFoot(own, road.limits.gait, first, last),
        ({ minutes }) => minutes,
      ),
    };
  });
}

function weeksBefore(logged: Logged[], gait: Gait, before: Day): DaySize[][] {
  return Array.from({ length: WEEKS_LOOKED_AT }, (_, index) => {
    const first = addDays(before, -(index + 1) * DAYS_IN_WEEK);
    return daysOnFoot(logged, gait, first, addDays(first, DAYS_IN_WEEK - 1));
  });
}

function daysOnFoot(
  logged: Logged[],
  gait: Gait,
  first: Day,
  last: Day,
): DaySize[] {
  return logged
    .filter(
      ({ date, session }) =>
        date >= first && date <= last && buildsOn(gait, session),
    )
    .map(dayOnFoot);
}

/** What the first two slots hold at their usual dose. */
function midweekMinutesOnFoot({ athlete }: Plan): number {
  const load = { share: 1, isDeload: false };
  const exercises = [1, 2].flatMap(
    day =>
      composeWorkout(athlete, { week: 1, phase: 'base', day, load }).exercises,
  );
  return minutesOnFoot(exercises);
}
