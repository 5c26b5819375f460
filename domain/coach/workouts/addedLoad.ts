import { toStored, unitOf, type Units } from '../../units/quantities';
import type { Athlete } from './athlete';
import { EXERCISES, type ExerciseId } from './library';
import type { WorkoutExercise } from './workoutExercise';

const SHOWN_STEP: Record<Units, number> = { metric: 1, imperial: 2.5 };
const STEPS_SHED = 2;

/** The load so many steps of 1 kg or 2.5 lb away, as a round number in those units. */
export function stepLoad(kg: number, steps: number, units: Units): number {
  const unit = unitOf('weightKg', units);
  const step = SHOWN_STEP[units];
  const count = Math.max(0, Math.round(kg / unit.size / step) + steps);
  return toStored(count * step, unit);
}

/** An added load starts from last time's, and follows how that went. */
export function addedLoadFor(
  id: ExerciseId,
  { equipment, pastSets, units = 'metric' }: Athlete,
  mayRise: boolean,
): Pick<WorkoutExercise, 'addedKg' | 'adjustment'> {
  const { load } = EXERCISES[id];
  const hasLoad = equipment.includes('weights') || equipment.includes('pack');
  if (!load || !hasLoad) {
    return {};
  }
  const { lastSets, verdict } = pastSets?.[id] ?? {};
  const lastKg = lastSets?.at(-1)?.addedKg;
  if (lastKg === undefined) {
    return { addedKg: stepLoad(load.startKg, 0, units) };
  }
  if (verdict === 'comfortable' && mayRise && lastKg < load.mostKg) {
    return { addedKg: stepLoad(lastKg, 1, units), adjustment: 'moreLoad' };
  }
  if (verdict === 'shortAgain' && lastKg > 0) {
    return {
      addedKg: stepLoad(lastKg, -STEPS_SHED, units),
      adjustment: 'lessLoad',
    };
  }
  return { addedKg: stepLoad(lastKg, 0, units), adjustment: 'sameLoad' };
}
