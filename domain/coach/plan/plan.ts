import { addDays, type Day } from '../../calendar/days';
import type { Condition } from '../../profile/condition';
import { estimateMinutes } from '../player/steps';
import { readRoad, type Road } from '../road/road';
import { usualWeekOf } from '../road/usualWeek';
import { composeWorkout } from '../workouts/compose';
import type { Load } from '../workouts/dose';
import type { Workout } from '../workouts/workout';
import type { Cycle, SlotChoices } from './cycle';
import { EASINGS, loadOf, type Easing } from './easing';
import { factsOf, type PlanFacts } from './facts';
import { asDone, finishesOf, skipsOf } from './finished';
import type { History } from './history';
import { openSlotsOf, withWayBack } from './openSlots';
import { isAhead } from './progress';
import { isHardOnFingers, needsFingerRest, wayBack } from './recovery';
import { appointmentsOf, inDateOrder, laterOf, workoutIdOf } from './slots';
import { firstDayForTests } from './target';
import { phaseOf } from './weeks';

export interface ScheduledWorkout extends Workout {
  /** The day that it is planned for, or that it was done on. */
  date: Day;
  /** The estimate or, once it is done, how long it took. */
  minutes: number;
  easings: Easing[];
  choices?: SlotChoices;
}

/** A cycle as it stands today. */
export interface Plan extends PlanFacts {
  /** In date order. */
  workouts: ScheduledWorkout[];
  /** The first planned workout from today on. */
  next?: ScheduledWorkout;
  /** The long days up to the target. A climber has none. */
  road?: Road;
  reassessOn: Day;
}

type Unwritten = Omit<ScheduledWorkout, 'title' | 'exercises' | 'minutes'>;

/**
 * Finished workouts are given as they were stored. The others are written afresh
 * from the cycle, so a change to the plan never has to touch them.
 */
export function readPlan(
  cycle: Cycle,
  history: History,
  condition: Condition,
  today: Day,
): Plan {
  const known = factsOf(cycle, history, condition, today);
  const finishes = finishesOf(known);
  const skipped = new Set(skipsOf(known).map(workoutIdOf));
  const appointments = appointmentsOf(
    cycle,
    id => !finishes.has(id) && !skipped.has(id),
  );

  const done = appointments.flatMap(appointment => {
    const finish = finishes.get(appointment.id);
    return finish ? asDone(known, appointment, finish) : [];
  });
  const open = openSlotsOf(
    known,
    appointments.filter(({ id }) => !finishes.has(id)),
    skipped,
  );
  const road = readRoad(known, done, open);
  const midweekMin = road && usualWeekOf(known, road)?.midweekMin;
  const longestMin = cycle.start?.longestMin ? road?.usual.minutes : undefined;
  const athlete = { ...known.athlete, midweekMin, longestMin };
  const facts = { ...known, athlete };

  const written = [...done];
  for (const slot of open) {
    const longDay = road?.days.find(
      ({ workoutId }) => workoutId === slot.id,
    )?.longDay;
    written.push(
      sparingFingers(facts, written, compose(facts, { ...slot, longDay })),
    );
  }
  const workouts = inDateOrder(written);
  const ahead = workouts.filter(workout => isAhead(facts, workout));
  const afterLast = addDays(ahead.at(-1)?.date ?? cycle.startDate, 1);
  const reassessOn = firstDayForTests(
    cycle,
    laterOf(cycle.nextReassessment, afterLast),
  );
  return { ...facts, workouts, next: ahead[0], road, reassessOn };
}

/** The same plan, after a change to its cycle. */
export function rereadPlan(plan: Plan, cycle: Cycle): Plan {
  return readPlan(cycle, plan.history, plan.athlete, plan.today);
}

/** Whichever workout is played first after illness or time off is the light one. */
export function ifPlayedNext(
  plan: Plan,
  workout: ScheduledWorkout,
): ScheduledWorkout {
  const [easing] = plan.cycle.state === 'active' ? wayBack(plan) : [];
  const isAsPlanned =
    !easing ||
    workout.state !== 'planned' ||
    workout.longDay ||
    workout.easings.includes(easing);
  return isAsPlanned
    ? workout
    : compose(plan, {
        ...workout,
        easings: withWayBack(workout.easings, easing),
      });
}

export function withEasyFingers(
  plan: PlanFacts,
  workout: ScheduledWorkout,
): ScheduledWorkout {
  return compose(plan, {
    ...workout,
    easings: [...workout.easings, 'fingers'],
  });
}

/** Whether playing it today would load fingers that have not yet recovered. */
export function isTooSoonForFingers(
  plan: Plan,
  workout: ScheduledWorkout,
): boolean {
  const done = plan.workouts.filter(({ state }) => state === 'done');
  return (
    isHardOnFingers(workout) && needsFingerRest(done, plan.logged, plan.today)
  );
}

export function loadOfWorkout(
  { cycle }: PlanFacts,
  { week, easings }: Pick<ScheduledWorkout, 'week' | 'easings'>,
): Load {
  return loadOf(cycle, week, easings);
}

function sparingFingers(
  facts: PlanFacts,
  others: ScheduledWorkout[],
  workout: ScheduledWorkout,
): ScheduledWorkout {
  if (!isAhead(facts, workout) || !isHardOnFingers(workout)) {
    return workout;
  }
  const trained = others.filter(
    other => other.state === 'done' || isAhead(facts, other),
  );
  return needsFingerRest(trained, facts.logged, workout.date)
    ? withEasyFingers(facts, workout)
    : workout;
}

function compose(facts: PlanFacts, slot: Unwritten): ScheduledWorkout {
  const { cycle, athlete } = facts;
  const { week, day, easings, longDay, choices } = slot;
  const isEasy = easings.some(easing => EASINGS[easing].takesEasyRungs);
  const content = composeWorkout(athlete, {
    week,
    day,
    phase: isEasy || easings.includes('taper') ? 'taper' : phaseOf(week, cycle),
    load: loadOfWorkout(facts, slot),
    isEasy,
    restsFingers: easings.includes('fingers'),
    longDay,
    choices,
  });
  return {
    ...slot,
    ...content,
    minutes: longDay?.minutes ?? estimateMinutes(content.exercises),
    intensityFactor: cycle.intensityFactor,
  };
}
