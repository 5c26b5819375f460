import type {
  ClimbingObjective,
  FootObjective,
} from '../coach/objective/objective';
import { thereAndBackMin } from '../map/planFit';
import type { Place } from './place';
import { isCrag } from './tags';

/** What "Train for this" can tell the objective's form. The member fills in the rest. */
export function asObjective(
  place: Place,
): Partial<FootObjective> | Partial<ClimbingObjective> {
  const { facts = {} } = place;
  return isCrag(place)
    ? { kind: 'climb', targetGrade: facts.hardestGrade }
    : {
        kind: 'walk',
        ascentM: facts.walkInAscentM,
        minutes: thereAndBackMin(facts) || undefined,
      };
}
