import type { Equipment } from '../../../domain/coach/plan/cycle';
import type { Workout } from '../../../domain/coach/workouts/workout';
import { formatCount } from '../../../domain/units/format';
import {
  endCycle,
  pauseCycle,
  resumeCycle,
  setEquipment,
  setTrainingDays,
  shiftCycle,
} from '../../stores/cycles';
import { reopenWorkout, skipWorkouts } from '../../stores/workouts';
import { useAccount } from '../account/useAccount';
import { useFeedback } from '../app/useFeedback';
import { useServices } from '../app/useServices';

export interface CycleActions {
  pause(): void;
  resume(): void;
  shift(): void;
  abandon(): Promise<void>;
  chooseDays(days: number[]): void;
  chooseEquipment(equipment: Equipment[]): void;
  skip(workouts: Workout[]): void;
  putBack(workout: Workout): void;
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
    resume() {
      resumeCycle(account);
      succeeded('Cycle resumed');
    },
    shift() {
      shiftCycle(account);
      succeeded('Your plan picks up where you left it');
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
    chooseDays(days) {
      setTrainingDays(account, days);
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
  };
}
