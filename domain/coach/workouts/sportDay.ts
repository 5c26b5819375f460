import type { Sport } from '../../profile/profile';
import type { Axis } from '../assessment/scoring';
import type { Phase } from '../plan/weeks';
import { isAllowed, type Athlete } from './athlete';
import type { Block } from './dose';
import { demands } from './library';
import { brief, nameOf, outline, type Outline } from './outline';
import {
  canRun,
  coreFor,
  easyAerobicFor,
  eitherOf,
  gripFor,
  outing,
  pullsFor,
} from './rungs';

/** The week's third workout. It keeps up the other axes, in the form of a sport. */
export function sportDay(
  athlete: Athlete,
  phase: Phase,
  week: number,
  focus: Axis[],
): Outline {
  const { title, blocks } = sportWork(athlete, phase, week, focus);
  // Hard finger work follows the warm-up, on fresh fingers. The rest comes last.
  const kept = upkeep(athlete, focus);
  const before = kept.filter(({ id }) => demands(id, 'hardFingers'));
  const after = kept.filter(block => !before.includes(block));
  return outline(title, ...before, ...blocks, ...after);
}

function sportWork(
  athlete: Athlete,
  phase: Phase,
  week: number,
  focus: Axis[],
): Outline {
  const sport = sportOfWeek(athlete, phase, week);
  if (sport === 'climbing') {
    return climbingDay(athlete, phase, focus);
  }
  return sport === 'trailRunning'
    ? runningDay(athlete, phase, week, focus)
    : walkingDay(athlete, phase, sport);
}

/** Other sports take every second week, until the goal is near. */
function sportOfWeek(
  { sports, goalSport }: Athlete,
  phase: Phase,
  week: number,
): Sport {
  const others = sports.filter(sport => sport !== goalSport);
  if (phase === 'specific' || phase === 'taper' || week % 2 === 1) {
    return goalSport;
  }
  return others[(week / 2 - 1) % others.length] ?? goalSport;
}

function upkeep(athlete: Athlete, focus: Axis[]): Block[] {
  const work = [
    { axis: 'finger', id: gripFor(athlete) },
    { axis: 'strength', id: pullsFor(athlete)[0] },
    { axis: 'core', id: coreFor(athlete)[0] },
  ] as const;
  return work
    .filter(({ axis }) => !focus.includes(axis))
    .map(({ id }) => brief(id));
}

function climbingDay(athlete: Athlete, phase: Phase, focus: Axis[]): Outline {
  const climbing =
    phase === 'specific'
      ? eitherOf('routeLaps', 'easyTraverse', athlete)
      : 'easyTraverse';
  const title =
    phase === 'specific' ? 'Climbing endurance' : 'Climbing mileage';

  const hasAerobicDay =
    focus.includes('endurance') || focus.includes('recovery');
  const aerobic = hasAerobicDay
    ? []
    : [outing(easyAerobicFor(athlete), 20, athlete)];
  return outline(title, climbing, ...aerobic);
}

function runningDay(
  athlete: Athlete,
  phase: Phase,
  week: number,
  focus: Axis[],
): Outline {
  if (!canRun(athlete)) {
    const walk = phase === 'base' ? 'briskWalk' : 'hillWalk';
    return outline('Time on your feet', outing(walk, 20, athlete), 'runWalk');
  }
  const trail = eitherOf('trailRun', 'easyRun', athlete);
  if (phase === 'taper') {
    return outline('Short trail run', outing(trail, 36, athlete));
  }
  // One hard run a week is enough, and an endurance day already has it.
  const isHard =
    week % 2 === 1 &&
    !focus.includes('endurance') &&
    isAllowed('hillRepeats', athlete);
  if (phase === 'specific') {
    return isHard
      ? outline(
          'Trail run with hill repeats',
          outing(trail, 32, athlete),
          'hillRepeats',
        )
      : outline('Long trail run', outing(trail, 46, athlete));
  }
  return phase === 'build' && isHard
    ? outline(
        'Run with long intervals',
        outing('easyRun', 26, athlete),
        'longIntervals',
      )
    : outline('Long easy run', outing('easyRun', 46, athlete));
}

function walkingDay(athlete: Athlete, phase: Phase, sport: Sport): Outline {
  // Mountaineers and bivouackers carry more, so they take the pack sooner.
  const takesPack =
    phase === 'specific' || (phase === 'build' && sport !== 'hiking');
  const unloaded =
    phase === 'base' && sport === 'hiking' ? 'briskWalk' : 'hillWalk';
  const walk = takesPack ? eitherOf('packUphill', unloaded, athlete) : unloaded;
  return outline(
    walk === 'briskWalk' ? 'Long walk' : nameOf(walk),
    outing(walk, 44, athlete),
  );
}
