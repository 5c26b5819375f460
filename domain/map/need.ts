import { daysBetween, type Day } from '../calendar/days';
import { formatShortDay, formatWeekday } from '../calendar/format';
import type { Gait } from '../coach/objective/objective';
import type { ScheduledWorkout } from '../coach/plan/plan';
import { terrainsOf, type Terrain } from '../coach/workouts/terrain';
import type { Grade } from '../units/grades';

export interface LongDayNeed {
  gait: Gait;
  minutes: number;
  ascentM: number;
}

interface GradeRange {
  easiest: Grade;
  hardest: Grade;
}

/** What a workout asks of a place. The first of the three that it has decides. */
export interface Need {
  /** "Saturday", or "today". */
  when: string;
  longDay?: LongDayNeed;
  grades?: GradeRange;
  terrains: Terrain[];
}

const DAYS_IN_WEEK = 7;

export function needOf(workout: ScheduledWorkout, today: Day): Need {
  const main = workout.exercises.filter(({ part }) => part === 'main');
  return {
    when: nameDay(workout.date, today),
    longDay: workout.longDay,
    grades: main.find(({ grades }) => grades)?.grades,
    terrains: terrainsOf(workout),
  };
}

export function isWithinAWeek(day: Day, today: Day): boolean {
  return daysBetween(today, day) < DAYS_IN_WEEK;
}

/** A missed workout would be done today. */
function nameDay(day: Day, today: Day): string {
  if (day <= today) {
    return 'today';
  }
  return isWithinAWeek(day, today) ? formatWeekday(day) : formatShortDay(day);
}
