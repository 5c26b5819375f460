import { addDays } from '../../calendar/days';
import type { Plan } from '../plan/plan';
import { daysFromTarget } from '../plan/target';
import { weeksToHold } from '../plan/weeks';
import { stepsToReach } from './growth';
import type { DaySize } from './limits';
import { largestOf, outingsBefore } from './outings';
import type { Road } from './road';
import { baseOf, scaled } from './sizing';

/** Fitness for an objective on foot. It says nothing of whether the objective is safe. */
export interface Readiness {
  /** The most in a day, over the last 30 days. */
  done: DaySize;
  prepares: DaySize;
  /** The most that the plan gets to before the target. */
  reaches: DaySize;
  isOnCourse: boolean;
  /** How many more weeks would do. Zero where only an easing holds the plan back. */
  weeksShort: number;
}

/** Rounding aside. */
const NEAR_ENOUGH = 0.97;

export function readinessOf({
  road,
  cycle,
  today,
}: Plan): Readiness | undefined {
  const prepares = road?.prepares;
  if (!road || !prepares) {
    return undefined;
  }
  const done = largestOf(outingsBefore(road.outings, addDays(today, 1), cycle));
  const ahead = road.days.filter(
    ({ standing, date }) =>
      standing === 'ahead' && daysFromTarget(cycle, date) < 0,
  );
  const reaches = largestOf([done, ...ahead.map(({ longDay }) => longDay)]);

  const enough = scaled(prepares, NEAR_ENOUGH);
  const isOnCourse =
    reaches.minutes >= enough.minutes &&
    reaches.ascentM >= enough.ascentM &&
    reaches.packKg >= enough.packKg;
  const atFull = scaled(reaches, 1 / Math.min(1, cycle.intensityFactor));
  return {
    done,
    prepares,
    reaches,
    isOnCourse,
    weeksShort: weeksToGrow(road, atFull, enough),
  };
}

function weeksToGrow(road: Road, reached: DaySize, goal: DaySize): number {
  const { time, ascent, pack, mostAscentAnHour, mayCarry } = road.limits;
  const from = baseOf(road, [reached]);
  return weeksToHold(
    Math.max(
      stepsToReach(from.minutes, goal.minutes, time),
      mostAscentAnHour > 0
        ? stepsToReach(from.ascentM, goal.ascentM, ascent)
        : 0,
      mayCarry ? stepsToReach(from.packKg, goal.packKg, pack) : 0,
    ),
  );
}
