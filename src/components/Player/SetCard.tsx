import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  stepEdge,
  stepSeconds,
  type LastSet,
} from '../../../domain/coach/player/corrections';
import { stepLoad } from '../../../domain/coach/workouts/addedLoad';
import { describeSeconds } from '../../../domain/coach/workouts/describeDose';
import { EXERCISES, isOnTheMove } from '../../../domain/coach/workouts/library';
import type { SetResult } from '../../../domain/coach/workouts/workoutExercise';
import { formatQuantity } from '../../../domain/units/format';
import { useUnits } from '../../hooks/profile/useUnits';
import { colors, radius, space } from '../../theme';
import { Text } from '../ui';
import { Stepper } from './Stepper';

const REP_LABELS = {
  rep: 'Reps',
  route: 'Routes',
  boulder: 'Boulders',
  attempt: 'Attempts',
};

interface Props {
  title: string;
  lastSet: LastSet;
  onCorrect: (correction: SetResult) => void;
}

/** Corrects the set that was just done. */
export function SetCard({ title, lastSet, onCorrect }: Props): ReactNode {
  const units = useUnits();
  const { exerciseId } = lastSet.exercise;
  const { reps, seconds, addedKg, edgeMm } = lastSet.result;

  return (
    <View style={styles.card}>
      <Text variant="overline" color="orangeOnNavy">
        {title}
      </Text>
      {reps !== undefined && (
        <Stepper
          label={REP_LABELS[EXERCISES[exerciseId].climb?.noun ?? 'rep']}
          value={String(reps)}
          onStep={step => onCorrect({ reps: Math.max(0, reps + step) })}
        />
      )}
      {seconds !== undefined && (
        <Stepper
          label={isOnTheMove(exerciseId) ? 'Time' : 'Held'}
          value={describeSeconds(seconds)}
          onStep={step => onCorrect({ seconds: stepSeconds(seconds, step) })}
        />
      )}
      {addedKg !== undefined && (
        <Stepper
          label="Added"
          value={`+${formatQuantity(addedKg, 'weightKg', units)}`}
          onStep={step =>
            onCorrect({ addedKg: stepLoad(addedKg, step, units) })
          }
        />
      )}
      {edgeMm !== undefined && (
        <Stepper
          label="Edge"
          value={`${edgeMm} mm`}
          onStep={step => onCorrect({ edgeMm: stepEdge(edgeMm, step) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    backgroundColor: colors.fillOnNavy,
    borderRadius: radius.card,
  },
});
