import {
  addDays,
  daysBetween,
  DAYS_IN_WEEK,
  type Day,
} from '../../calendar/days';
import { sortBy } from '../../lists';
import type { Workout } from '../workouts/workout';
import { choicesOf, type Cycle } from './cycle';
import { isTargetDay } from './target';
import { WORKOUTS_IN_WEEK } from './weeks';

/** A workout's place in a cycle. Slots 1 and 2 train the weakest axes. */
export type Slot = Pick<Workout, 'week' | 'day'>;

/** The slot of the sport itself: the long day, or the climbing day. */
export const SPORT_SLOT = 3;

export interface Appointment extends Slot {
  id: string;
  cycleId: string;
  date: Day;
}

export function workoutIdOf({
  cycleId,
  week,
  day,
}: Slot & { cycleId: string }): string {
  return `${cycleId}-${week}-${day}`;
}

export function cycleIdOf(workoutId: string): string {
  return workoutId.replace(/-\d+-\d$/, '');
}

export function slotsOf(weeks: number): Slot[] {
  return Array.from({ length: weeks * WORKOUTS_IN_WEEK }, (_, index) => ({
    week: Math.floor(index / WORKOUTS_IN_WEEK) + 1,
    day: (index % WORKOUTS_IN_WEEK) + 1,
  }));
}

export function placeInSchedule({ week, day }: Slot): number {
  return (week - 1) * WORKOUTS_IN_WEEK + day - 1;
}

/** The day that the schedule gives a slot, before any move by the member. */
export function scheduledDay(cycle: Cycle, slot: Slot): Day {
  return cycle.schedule[placeInSchedule(slot)] ?? cycle.nextReassessment;
}

/**
 * Every slot with its date, in date order. Those still to do have a day each and
 * none of the target's, whatever two phones have merged.
 */
export function appointmentsOf(
  cycle: Cycle,
  isToDo: (workoutId: string) => boolean,
): Appointment[] {
  const asked = slotsOf(cycle.weeks).map(slot => {
    const id = workoutIdOf({ ...slot, cycleId: cycle.id });
    const scheduled = scheduledDay(cycle, slot);
    const move = choicesOf(cycle, id)?.move;
    const date = move?.from === scheduled ? move.to : scheduled;
    return { ...slot, id, cycleId: cycle.id, date };
  });

  const taken = new Set<Day>();
  const spread = inDateOrder(asked).map(appointment => {
    if (!isToDo(appointment.id)) {
      return appointment;
    }
    let { date } = appointment;
    while (taken.has(date) || isTargetDay(cycle, date)) {
      date = addDays(date, 1);
    }
    taken.add(date);
    return { ...appointment, date };
  });
  return inDateOrder(spread);
}

/** A week begins on the cycle's own weekday, unless the week before has run on past it. */
export function firstDayOfWeek(cycle: Cycle, week: number): Day {
  const { startDate } = cycle;
  const [firstWorkout = startDate] = daysOfWeek(cycle, week);
  const lastBefore = daysOfWeek(cycle, week - 1).at(-1);
  if (!lastBefore) {
    return startDate;
  }
  const daysIn = daysBetween(startDate, firstWorkout) % DAYS_IN_WEEK;
  return laterOf(addDays(firstWorkout, -daysIn), addDays(lastBefore, 1));
}

export function inDateOrder<Item extends { date: Day }>(
  items: readonly Item[],
): Item[] {
  return sortBy(items, ({ date }) => Date.parse(date));
}

export function laterOf(one: Day, other: Day): Day {
  return one > other ? one : other;
}

export function earlierOf(one: Day, other: Day): Day {
  return one < other ? one : other;
}

function daysOfWeek({ schedule }: Cycle, week: number): Day[] {
  return schedule
    .filter((_, index) => Math.floor(index / WORKOUTS_IN_WEEK) + 1 === week)
    .sort();
}
