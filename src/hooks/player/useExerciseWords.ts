import {
  describeDose,
  describeTarget,
  withLoad,
} from '../../../domain/coach/workouts/describeDose';
import { describeAdjustment } from '../../../domain/coach/workouts/describeSets';
import type { WorkoutExercise } from '../../../domain/coach/workouts/workoutExercise';
import { useGradeScale } from '../logbook/useGradeScale';
import { useUnits } from '../profile/useUnits';

interface ExerciseWords {
  /** "4 × 10 s on 20 mm, +6 kg", or "6 routes · 6b to 6c" */
  dose: string;
  adjustment?: string;
}

/** What an exercise asks, in the member's own units and grades. */
export function useExerciseWords(exercise: WorkoutExercise): ExerciseWords {
  const units = useUnits();
  const dose = withLoad(describeDose(exercise), exercise, units);
  const target = describeTarget(exercise, units, useGradeScale());
  return {
    dose: target ? `${dose} · ${target}` : dose,
    adjustment: describeAdjustment(exercise, units),
  };
}
