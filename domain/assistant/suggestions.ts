import type { Assessment } from '../coach/assessment/assessment';
import { AXIS_LABELS, rankAxes } from '../coach/assessment/scoring';
import type { Cycle } from '../coach/plan/cycle';

const HARD_EFFORT = 8;
const EASY_EFFORT = 4;
const MAX_SUGGESTIONS = 3;

interface TrainingState {
  goal?: string;
  assessment?: Assessment;
  cycle?: Cycle;
  nextWorkoutTitle?: string;
  /** The effort of the cycle's latest workout. */
  lastEffort?: number;
}

/** Questions to open a conversation with, the most pressing first. */
export function openingSuggestions(state: TrainingState): string[] {
  const { goal, assessment, nextWorkoutTitle } = state;
  const [weakest] = rankAxes(assessment?.axisScores ?? {});

  return [
    aboutTheLoad(state),
    weakest
      ? `How do I improve my ${AXIS_LABELS[weakest].toLowerCase()}?`
      : 'How should I prepare for my first assessment?',
    nextWorkoutTitle && `What should I focus on in “${nextWorkoutTitle}”?`,
    goal && `What does my goal, “${goal}”, ask of me?`,
    'How do I fit training around a big day out?',
  ]
    .filter(question => question !== undefined)
    .slice(0, MAX_SUGGESTIONS);
}

function aboutTheLoad({
  cycle,
  lastEffort,
}: TrainingState): string | undefined {
  if (cycle?.state === 'paused') {
    return 'How do I ease back in after my pause?';
  }
  if (lastEffort && lastEffort >= HARD_EFFORT) {
    return 'My last workout was very hard. Should I ease off?';
  }
  if (lastEffort && lastEffort <= EASY_EFFORT) {
    return 'My last workout felt easy. Can I train harder?';
  }
  return undefined;
}
