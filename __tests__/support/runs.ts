import { endStep, startRun } from '../../domain/coach/player/run';
import { withSize } from '../../domain/coach/workouts/dose';

export const at = seconds => seconds * 1000;
export const main = (id, sets, amount) =>
  withSize(id, 'main', { sets, amount });

/** Its first set starts at time 0. */
export const working = (...exercises) => endStep(startRun(exercises, 0), 0);
