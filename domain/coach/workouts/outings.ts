import type { Axis } from '../assessment/scoring';
import { isHardPhase } from '../plan/weeks';
import { isAllowed, type Athlete } from './athlete';
import type { Block } from './dose';
import { isRunning, type ExerciseId } from './library';
import { nameOf, outline, type Outline, type Week } from './outline';
import { easyAerobicFor, eitherOf, RUN_OF_TRAINED_LEGS_M } from './rungs';

const LONGEST_MIDWEEK_MIN = 75;
const MOST_ABOVE_USUAL = 1.25;
const MOST_ABOVE_TESTED = 1.6;

/** About this many minutes: more for the fit, and fewer for the new. */
export function minutesForFitness(
  minutes: number,
  { results }: Athlete,
): number {
  const fitness = (results.runM ?? 0) / RUN_OF_TRAINED_LEGS_M;
  return minutes * Math.min(1.1, Math.max(0.8, fitness));
}

/**
 * A midweek run or walk. It starts from the member's usual week, if that gives
 * more than `minutes`, and never from more than their longest outing. One that shares
 * its day with much other work takes only a `share` of the usual length.
 */
export function outing(
  id: ExerciseId,
  minutes: number,
  athlete: Athlete,
  share = 1,
): Block {
  const { longestMin = Infinity } = athlete;
  const tested = Math.min(minutesForFitness(minutes, athlete), longestMin);
  const usual = usualMinutes(id, athlete) * share;
  const most = Math.max(tested * MOST_ABOVE_TESTED, usual * MOST_ABOVE_USUAL);
  return {
    id,
    minutes: Math.max(tested, usual),
    mostMinutes: Math.min(LONGEST_MIDWEEK_MIN, most),
  };
}

/** Hours of hiking or climbing say nothing about how long someone can run. */
export function usualMinutes(
  id: ExerciseId,
  { goalSport, midweekMin = 0 }: Athlete,
): number {
  const isOwnSport = isRunning(id)
    ? goalSport === 'trailRunning'
    : goalSport !== 'climbing';
  return isOwnSport ? midweekMin : 0;
}

const MIDWEEK = {
  finger: { minutes: 28, share: 1 },
  core: { minutes: 20, share: 0.75 },
};

/** The run or walk of a finger or core day. It turns hilly as the goal nears. */
export function midweekOuting(
  athlete: Athlete,
  week: Week,
  axis: keyof typeof MIDWEEK,
): Outline {
  const { minutes, share } = MIDWEEK[axis];
  const easy = easyAerobicFor(athlete);
  const isRunner = athlete.goalSport === 'trailRunning';

  if (
    isRunner &&
    hasHillRepeats(week, axis) &&
    isAllowed('hillRepeats', athlete)
  ) {
    return outline(
      'hill repeats',
      outing(easy, 15, athlete, share / 3),
      'hillRepeats',
    );
  }
  const hilly = eitherOf(isRunner ? 'trailRun' : 'hillWalk', easy, athlete);
  const id = week.phase === 'specific' ? hilly : easy;
  return outline(nameOf(id).toLowerCase(), outing(id, minutes, athlete, share));
}

/** Every second week, on one day. An endurance day has the week's hard run already. */
function hasHillRepeats({ number, phase, weakest }: Week, axis: Axis): boolean {
  const days: Axis[] = ['endurance', 'finger', 'core'];
  return (
    isHardPhase(phase) &&
    number % 2 === 1 &&
    days.find(day => weakest.includes(day)) === axis
  );
}
