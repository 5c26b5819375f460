import { dayOf, type Day } from '../../calendar/days';
import { maxBy } from '../../lists';
import type { Session } from '../../logbook/session';
import type { Condition } from '../../profile/condition';
import { estimateMinutes } from '../player/steps';
import type { Athlete } from '../workouts/athlete';
import { composeWorkout } from '../workouts/compose';
import type { Load } from '../workouts/dose';
import type { Workout } from '../workouts/workout';
import { isOpen, type Cycle } from './cycle';
import {
  calendarEasings,
  isComeback,
  isHardOnFingers,
  loadOf,
  needsFingerRest,
  type Easing,
} from './easing';
import { phaseOf, WORKOUTS_IN_WEEK } from './weeks';

export interface ScheduledWorkout extends Workout {
  /** The day that it is planned for, or that it was done on. */
  date: Day;
  minutes: number;
  easings: Easing[];
}

/** A cycle as it stands today. */
export interface Plan {
  cycle: Cycle;
  athlete: Athlete;
  today: Day;
  workouts: ScheduledWorkout[];
  /** The first planned workout from today on, or else the first missed one. */
  next?: ScheduledWorkout;
}

export interface History {
  workouts: readonly Workout[];
  sessions: readonly Session[];
}

type Appointment = Pick<
  ScheduledWorkout,
  'id' | 'cycleId' | 'week' | 'day' | 'date'
>;

const NEAR_TARGET: Easing[] = ['taper', 'eve', 'afterTarget'];

/**
 * Finished workouts are given as they were stored. Planned ones are written
 * afresh from the cycle, so a change to the plan never has to touch them.
 */
export function readPlan(
  cycle: Cycle,
  history: History | readonly Workout[],
  condition: Condition,
  today: Day,
): Plan {
  const { results, equipment, sports, goalSport } = cycle;
  const athlete = { ...condition, results, equipment, sports, goalSport };
  const stored = 'workouts' in history ? history.workouts : history;
  const finished = stored.filter(
    ({ cycleId, state }) => cycleId === cycle.id && state !== 'planned',
  );
  const plan: Plan = { cycle, athlete, today, workouts: [] };

  for (const appointment of appointmentsOf(cycle)) {
    const workout = finished.find(({ id }) => id === appointment.id);
    plan.workouts.push(
      workout ? asFinished(workout, appointment) : asPlanned(plan, appointment),
    );
  }

  const planned = plan.workouts.filter(({ state }) => state === 'planned');
  const upcoming = planned.find(({ date }) => date >= today) ?? planned[0];
  const next = upcoming && ifPlayedNext(plan, upcoming);
  const workouts = plan.workouts.map(workout =>
    workout.id === next?.id ? next : workout,
  );
  return { ...plan, workouts, next };
}

/** The same plan, after a change to its cycle. */
export function rereadPlan(plan: Plan, cycle: Cycle): Plan {
  return readPlan(cycle, plan.workouts, plan.athlete, plan.today);
}

/** Whichever workout is played first after time off is lighter, unless it is light already. */
export function ifPlayedNext(
  plan: Plan,
  workout: ScheduledWorkout,
): ScheduledWorkout {
  const done = plan.workouts.filter(({ state }) => state === 'done');
  const lastTrainedOn =
    maxBy(done, ({ finishedAt = 0 }) => finishedAt)?.date ??
    plan.cycle.startDate;

  const canBeEased =
    workout.state === 'planned' &&
    isOpen(plan.cycle) &&
    workout.easings.every(easing => easing === 'fingers');

  return canBeEased && isComeback(lastTrainedOn, plan.today)
    ? composePlanned(plan, workout, [...workout.easings, 'comeback'])
    : workout;
}

export function withEasyFingers(
  plan: Plan,
  workout: ScheduledWorkout,
): ScheduledWorkout {
  return composePlanned(plan, workout, [...workout.easings, 'fingers']);
}

/** Whether playing it today would load fingers that have not yet recovered. */
export function isTooSoonForFingers(
  plan: Plan,
  workout: ScheduledWorkout,
): boolean {
  const done = plan.workouts.filter(({ state }) => state === 'done');
  return (
    isHardOnFingers(workout) &&
    needsFingerRest(hardFingerDays(done), plan.today)
  );
}

export function loadOfWorkout(
  { cycle }: Plan,
  workout: Pick<ScheduledWorkout, 'week' | 'easings'>,
): Load {
  return loadOf(workout.week, cycle.intensityFactor, workout.easings);
}

/** The workout without what the plan works out when it is read. */
export function toRecord(workout: Workout): Workout {
  const { id, cycleId, week, day, title, focus, exercises, state } = workout;
  return { id, cycleId, week, day, title, focus, exercises, state };
}

function appointmentsOf(cycle: Cycle): Appointment[] {
  return cycle.schedule.map((date, index) => {
    const week = Math.floor(index / WORKOUTS_IN_WEEK) + 1;
    const day = (index % WORKOUTS_IN_WEEK) + 1;
    return {
      id: `${cycle.id}-${week}-${day}`,
      cycleId: cycle.id,
      week,
      day,
      date,
    };
  });
}

function asFinished(
  workout: Workout,
  appointment: Appointment,
): ScheduledWorkout {
  const date = workout.finishedAt
    ? dayOf(workout.finishedAt)
    : appointment.date;
  return {
    ...workout,
    date,
    minutes: estimateMinutes(workout.exercises),
    easings: [],
  };
}

function asPlanned(
  planSoFar: Plan,
  appointment: Appointment,
): ScheduledWorkout {
  const { cycle, today } = planSoFar;
  // A missed workout can only be played from today on, perhaps in the taper.
  const playedOn =
    isOpen(cycle) && appointment.date < today ? today : appointment.date;
  const workout = composePlanned(
    planSoFar,
    appointment,
    calendarEasings(appointment.week, playedOn, cycle),
  );
  const isTooSoon =
    isHardOnFingers(workout) &&
    needsFingerRest(hardFingerDays(planSoFar.workouts), appointment.date);
  return isTooSoon ? withEasyFingers(planSoFar, workout) : workout;
}

function composePlanned(
  plan: Plan,
  appointment: Appointment,
  easings: Easing[],
): ScheduledWorkout {
  const { week, day } = appointment;
  const load = loadOfWorkout(plan, { week, easings });
  const isNearTarget = easings.some(easing => NEAR_TARGET.includes(easing));
  const content = composeWorkout(plan.athlete, {
    week,
    day,
    phase: isNearTarget ? 'taper' : phaseOf(week, plan.cycle),
    load,
    easings,
  });
  const minutes = estimateMinutes(content.exercises);
  return { ...appointment, ...content, state: 'planned', minutes, easings };
}

function hardFingerDays(workouts: ScheduledWorkout[]): Day[] {
  return workouts
    .filter(workout => workout.state !== 'skipped' && isHardOnFingers(workout))
    .map(({ date }) => date);
}
