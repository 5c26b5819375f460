import { formatDayWithYear } from '../../calendar/format';
import { SPORT_LABELS, type Sport } from '../../profile/profile';
import { AXIS_LABELS, focusAxes, scoreAssessment } from '../assessment/scoring';
import { sportDayName } from '../objective/goal';
import { isVeteran, mayBeMinor, type Athlete } from '../workouts/athlete';
import type { Cycle } from './cycle';
import type { Plan } from './plan';
import { cyclesUntil, weeksUntil } from './weeks';

export interface Reason {
  topic: 'scores' | 'sport' | 'target' | 'safety';
  title: string;
  detail: string;
}

const SPORT_APPROACHES: Record<Sport, string> = {
  climbing:
    'Easy mileage comes first, then harder climbing, and then attempts at your target.',
  hiking:
    'The long day builds time on your feet, and legs are readied for the way down.',
  trailRunning:
    'The long run grows by a tenth at most, and strength goes to the legs.',
  mountaineering:
    'The long day is a steady climb, and legs are readied for the descent.',
  bivouac: 'The long day is a steady climb, to ready you for carrying a camp.',
};

/** Why the plan is as it is, in the user's terms. */
export function reasonsFor({ cycle, athlete }: Plan): Reason[] {
  const { axisScores } = scoreAssessment(cycle.results);
  const weakest = focusAxes(axisScores)
    .map(axis => `${AXIS_LABELS[axis].toLowerCase()} (${axisScores[axis]})`)
    .join(' and ');

  return [
    {
      topic: 'scores',
      title: `Built for level ${cycle.level}`,
      detail: `Your lowest scores were ${weakest}, so each gets a workout a week. The third is your ${sportDayName(cycle)}.`,
    },
    {
      topic: 'sport',
      title: `${SPORT_LABELS[cycle.goalSport]} leads`,
      detail: SPORT_APPROACHES[cycle.goalSport],
    },
    { topic: 'target', ...aboutTarget(cycle) },
    ...precautions(athlete),
  ];
}

function aboutTarget({
  startDate,
  targetDate,
  weeks,
  weeksBefore,
}: Cycle): Omit<Reason, 'topic'> {
  if (!targetDate) {
    return {
      title: `${weeks} weeks, with no target date`,
      detail: 'The work grows each week, and every fourth week is lighter.',
    };
  }
  const target = formatDayWithYear(targetDate);
  const cycles = cyclesUntil(startDate, targetDate);
  if (cycles > 1) {
    return {
      title: weeksBefore
        ? `${cycles} more cycles to ${target}`
        : `The first of ${cycles} cycles to ${target}`,
      detail: `Your target is ${weeksUntil(startDate, targetDate)} weeks from the start. The next cycle carries on from this one, after a reassessment.`,
    };
  }
  return {
    title: `Aimed at ${target}`,
    detail: 'The seven days before it are halved, and its own days are free.',
  };
}

function precautions(athlete: Athlete): Reason[] {
  const notes = [
    athlete.hasAdvisory &&
      'Your health check leaves out intervals, hill repeats and added load.',
    mayBeMinor(athlete) &&
      'Small edges and added load wait until you are over 18.',
    isVeteran(athlete) && 'Warm-ups and rests are a little longer.',
  ].filter(Boolean);

  return notes.length > 0
    ? [{ topic: 'safety', title: 'On the safe side', detail: notes.join(' ') }]
    : [];
}
