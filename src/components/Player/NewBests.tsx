import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { describeSets } from '../../../domain/coach/workouts/describeSets';
import type { WorkoutExercise } from '../../../domain/coach/workouts/workoutExercise';
import { useUnits } from '../../hooks/profile/useUnits';
import { Row, RowGroup } from '../ui';

export function NewBests({
  exercises,
}: {
  exercises: WorkoutExercise[];
}): ReactNode {
  const units = useUnits();
  const rows = exercises.flatMap(({ exerciseId, name, newBest }, index) =>
    newBest ? (
      <Row
        key={index}
        icon={Trophy}
        title={`New best: ${name.toLowerCase()}`}
        detail={describeSets(exerciseId, [newBest], units)}
      />
    ) : (
      []
    ),
  );
  return rows.length > 0 && <RowGroup>{rows}</RowGroup>;
}
