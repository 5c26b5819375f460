import type { Phase } from '../plan/weeks';
import type { Athlete } from './athlete';
import type { Block } from './dose';
import { allowedRung, choicesFrom, easyRung } from './ladders';
import { demands, isHard, type ExerciseId } from './library';

/** What makes one workout gentler than the member could manage. */
export interface Caution {
  phase: Phase;
  /** Every exercise takes an easy rung. */
  isEasy?: boolean;
  restsFingers?: boolean;
}

/** Someone who manages less of an exercise than this gains more from an easier one. */
const LEAST_USEFUL_SHARE = 0.5;

/** Steps a block down until it is allowed, within the member's reach, and right for the day. */
export function rungForToday(
  block: Block,
  athlete: Athlete,
  caution: Caution,
): Block {
  const allowed = allowedRung(block.id, athlete);
  const managed = managedRung(allowed, athlete);
  if (caution.isEasy || isTooHard(managed, caution)) {
    return { ...block, id: easyRung(managed, athlete) };
  }
  return {
    ...block,
    id: managed,
    adjustment: managed === allowed ? undefined : 'easierRung',
  };
}

export function isTooHard(
  id: ExerciseId,
  { phase, isEasy, restsFingers }: Caution,
): boolean {
  if (isEasy || phase === 'taper') {
    return isHard(id);
  }
  return Boolean(restsFingers) && demands(id, 'hardFingers');
}

function managedRung(id: ExerciseId, athlete: Athlete): ExerciseId {
  if ((athlete.pastSets?.[id]?.share ?? 1) >= LEAST_USEFUL_SHARE) {
    return id;
  }
  const [easier] = choicesFrom(id, 'easier', athlete);
  return easier ? managedRung(easier, athlete) : id;
}
