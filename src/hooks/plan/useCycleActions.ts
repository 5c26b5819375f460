import type { Day } from '../../../domain/calendar/days';
import { formatDay } from '../../../domain/calendar/format';
import type {
  Equipment,
  SlotChoices,
  TrainingDays,
} from '../../../domain/coach/plan/cycle';
import type { ScheduledWorkout } from '../../../domain/coach/plan/plan';
import type { Workout } from '../../../domain/coach/workouts/workout';
import { formatCount } from '../../../domain/units/format';
import {
  chooseForWorkout,
  endCycle,
  followGoal,
  moveWorkout,
  pauseCycle,
  pauseForIllness,
  resumeCycle,
  setEquipment,
  setTrainingDays,
  shiftCycle,
  shiftCycleAfterIllness,
} from '../../stores/cycles';
import {
  countSession,
  reopenWorkout,
  skipWorkouts,
  uncountSession,
} from '../../stores/workouts';
import { useAccount } from '../account/useAccount';
import { useFeedback } from '../app/useFeedback';
import { useServices } from '../app/useServices';

export interface CycleActions {
  pause(): void;
  pauseForIllness(): void;
  resume(): void;
  shift(): void;
  shiftAfterIllness(): void;
  followGoal(): void;
  abandon(): Promise<void>;
  chooseDays(days: TrainingDays): void;
  chooseEquipment(equipment: Equipment[]): void;
  skip(workouts: Workout[]): void;
  putBack(workout: Workout): void;
  move(workout: ScheduledWorkout, day: Day): void;
  /** A choice that is left out stays as it was. */
  choose(workout: Workout, choices: SlotChoices): void;
  count(sessionId: string, workoutId: string): void;
  uncount(sessionId: string): void;
}

/** What a member can do to the open cycle, each with its toast. */
export function useCycleActions(): CycleActions {
  const account = useAccount();
  const { succeeded } = useFeedback();
  const { confirm } = useServices();

  return {
    pause() {
      pauseCycle(account);
      succeeded('Cycle paused');
    },
    pauseForIllness() {
      pauseForIllness(account);
      succeeded('Paused. Get well soon');
    },
    resume() {
      resumeCycle(account);
      succeeded('Cycle resumed');
    },
    shift() {
      shiftCycle(account);
      succeeded('Your plan picks up where you left it');
    },
    shiftAfterIllness() {
      shiftCycleAfterIllness(account);
      succeeded('Your plan brings you back gently');
    },
    followGoal() {
      followGoal(account);
      succeeded('Plan updated');
    },
    async abandon() {
      const isSure = await confirm({
        title: 'Abandon this cycle?',
        message:
          'It can’t be resumed. The sessions that you did stay in your history.',
        confirmLabel: 'Abandon',
        cancelLabel: 'Keep it',
        isDestructive: true,
      });
      if (isSure) {
        endCycle(account, 'abandoned');
        succeeded('Cycle abandoned');
      }
    },
    chooseDays({ trainingDays, longDay }) {
      setTrainingDays(account, trainingDays, longDay);
      succeeded('Training days saved');
    },
    chooseEquipment(equipment) {
      setEquipment(account, equipment);
      succeeded('Equipment saved');
    },
    skip(workouts) {
      skipWorkouts(account, workouts);
      succeeded(`${formatCount(workouts.length, 'workout')} skipped`);
    },
    putBack(workout) {
      reopenWorkout(account, workout.id);
      succeeded('Back in your plan');
    },
    move(workout, day) {
      moveWorkout(account, workout, day);
      succeeded(`Moved to ${formatDay(day)}`);
    },
    choose(workout, choices) {
      chooseForWorkout(account, workout, choices);
      succeeded('Workout changed');
    },
    count(sessionId, workoutId) {
      countSession(account, sessionId, workoutId);
      succeeded('Counted in your plan');
    },
    uncount(sessionId) {
      uncountSession(account, sessionId);
      succeeded('The workout is back in your plan');
    },
  };
}
