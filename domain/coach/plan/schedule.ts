import { addDays, daysBetween, weekdayOf, type Day } from '../../calendar/days';
import { sortBy } from '../../lists';
import type { Cycle, TrainingDays } from './cycle';
import { placeInSchedule, SPORT_SLOT, type Slot } from './slots';
import { firstDayForTests, isJustAfterTarget, isTargetDay } from './target';
import { WORKOUTS_IN_WEEK } from './weeks';

const MOST_REST_BEFORE_TESTS = 5;

/** A cycle that names no long day has it where its third slots fall. */
export function daysOf({
  trainingDays,
  longDay,
  schedule,
}: Cycle): TrainingDays {
  if (longDay && trainingDays.includes(longDay)) {
    return { trainingDays, longDay };
  }
  const inSchedule = schedule
    .filter((_, index) => index % WORKOUTS_IN_WEEK === SPORT_SLOT - 1)
    .map(weekdayOf)
    .filter(weekday => trainingDays.includes(weekday));
  return {
    trainingDays,
    longDay: inSchedule.at(-1) ?? Math.max(...trainingDays),
  };
}

/**
 * Gives these slots the training days from `from` on, one week after another. The
 * target's own days stay free.
 */
export function layOut(cycle: Cycle, slots: Slot[], from: Day): Day[] {
  const { trainingDays, longDay } = daysOf(cycle);
  const schedule = cycle.schedule.slice(0, cycle.weeks * WORKOUTS_IN_WEEK);
  let waiting = sortBy(slots, placeInSchedule);

  for (let date = from; waiting.length > 0; date = addDays(date, 1)) {
    const weekday = weekdayOf(date);
    if (!trainingDays.includes(weekday) || isTargetDay(cycle, date)) {
      continue;
    }
    const ofWeek = firstWeekOf(waiting);
    const fitting = ofWeek.find(
      ({ day }) => (day === SPORT_SLOT) === (weekday === longDay),
    );
    // After the target all is short, so a workout that it displaced takes any day.
    const slot = isJustAfterTarget(cycle, date)
      ? (fitting ?? ofWeek[0])
      : fitting;
    if (slot) {
      schedule[placeInSchedule(slot)] = date;
      waiting = waiting.filter(other => other !== slot);
    }
  }
  return schedule;
}

/** Moves these slots. The reassessment keeps its distance from the last workout. */
export function layOutAgain(cycle: Cycle, slots: Slot[], from: Day): Cycle {
  const schedule = layOut(cycle, slots, from);
  const lastOf = (days: Day[]): Day => [...days].sort().at(-1) ?? from;
  const rest = daysBetween(lastOf(cycle.schedule), cycle.nextReassessment);
  const endDate = addDays(
    lastOf(schedule),
    Math.min(MOST_REST_BEFORE_TESTS, Math.max(1, rest)),
  );
  return {
    ...cycle,
    schedule,
    laidOutOn: from,
    nextReassessment: firstDayForTests(cycle, endDate),
  };
}

function firstWeekOf(slots: Slot[]): Slot[] {
  return slots.filter(({ week }) => week === slots[0]?.week);
}
