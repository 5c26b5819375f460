import { focusAxes, scoreAssessment } from '../assessment/scoring';
import type { Easing } from '../plan/easing';
import { modelWeek, type Phase } from '../plan/weeks';
import type { Athlete } from './athlete';
import { coolDownFor, warmUpFor } from './bookends';
import { prescribe, type Block, type Load } from './dose';
import { FOCUS_DAYS } from './focusDays';
import { easyRung } from './ladders';
import { demands } from './library';
import { sportDay } from './sportDay';
import type { Workout } from './workout';

export interface Slot {
  week: number;
  phase: Phase;
  day: number;
  load: Load;
  easings: Easing[];
}

/** Writes one workout. The same athlete and slot always give the same one. */
export function composeWorkout(
  athlete: Athlete,
  { week, phase, day, load, easings }: Slot,
): Pick<Workout, 'title' | 'focus' | 'exercises'> {
  const weakest = focusAxes(scoreAssessment(athlete.results).axisScores);
  const focus = weakest[day - 1];
  const { title, blocks } = focus
    ? FOCUS_DAYS[focus](athlete, phase)
    : sportDay(athlete, phase, modelWeek(week), weakest);

  const isRecovering = easings.includes('afterTarget');
  const restsFingers = easings.includes('fingers') || easings.includes('eve');
  const main = withoutRepeats(
    blocks.map(block => {
      const isEased =
        isRecovering || (restsFingers && demands(block.id, 'hardFingers'));
      return isEased ? { ...block, id: easyRung(block.id, athlete) } : block;
    }),
  );
  const ids = main.map(({ id }) => id);

  return {
    title: isRecovering ? 'Easy recovery session' : title,
    focus,
    exercises: [
      ...warmUpFor(ids, athlete),
      ...main.map(block => prescribe(block, athlete, load)),
      ...coolDownFor(ids, focus),
    ],
  };
}

/** Two exercises can step down to the same rung. */
function withoutRepeats(blocks: Block[]): Block[] {
  return blocks.filter(
    (block, index) => blocks.findIndex(({ id }) => id === block.id) === index,
  );
}
