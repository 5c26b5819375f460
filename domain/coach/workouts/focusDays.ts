import type { Axis } from '../assessment/scoring';
import { isHardPhase, type Phase } from '../plan/weeks';
import type { Athlete } from './athlete';
import { isSteady } from './library';
import { brief, nameOf, outline, titleWith, type Outline } from './outline';
import {
  ankleWorkFor,
  coreFor,
  easyAerobicFor,
  eitherOf,
  gripFor,
  outing,
  pullsFor,
  pushFor,
  squatFor,
  stepUpFor,
} from './rungs';

/** The day that trains a weak axis. The goal's sport shapes what is in it. */
export const FOCUS_DAYS: Record<
  Axis,
  (athlete: Athlete, phase: Phase) => Outline
> = {
  strength: strengthDay,
  finger: fingerDay,
  core: coreDay,
  endurance: enduranceDay,
  recovery: recoveryDay,
};

function strengthDay(athlete: Athlete, phase: Phase): Outline {
  const [pull, secondPull] = pullsFor(athlete);
  const push = pushFor(athlete);
  const squat = squatFor(athlete);
  const stepUp = stepUpFor(athlete);
  const loadedStepUp = isHardPhase(phase)
    ? eitherOf('packStepUp', stepUp, athlete)
    : stepUp;
  const legs = phase === 'specific' ? 'slowStepDown' : squat;

  switch (athlete.goalSport) {
    case 'climbing':
      return outline(
        'Pull and push',
        pull,
        secondPull,
        push,
        phase === 'base' ? brief(squat) : 'footworkDrill',
      );
    case 'mountaineering':
      return outline(
        phase === 'specific'
          ? 'Pull and descent legs'
          : 'Pull and mountain legs',
        pull,
        loadedStepUp,
        legs,
        brief(secondPull),
        brief(push),
      );
    case 'trailRunning':
      return runnersStrengthDay(athlete, phase);
    case 'hiking':
    case 'bivouac':
      return outline(
        phase === 'specific' ? 'Descent legs and back' : 'Trail legs and back',
        legs,
        pull,
        loadedStepUp,
        secondPull,
        brief(ankleWorkFor(athlete)),
      );
  }
}

/** Mostly legs, with one pull. Step-downs leave legs sore, so a taper has none. */
function runnersStrengthDay(athlete: Athlete, phase: Phase): Outline {
  const pulls = pullsFor(athlete);
  const startsWithNegatives =
    phase === 'base' && pulls.includes('negativePullUp');
  const pull = startsWithNegatives ? 'negativePullUp' : pulls[0];
  const legs = [squatFor(athlete), stepUpFor(athlete)];

  return isHardPhase(phase)
    ? outline(
        'Downhill legs and a pull',
        ...legs,
        'slowStepDown',
        'calfRaise',
        pull,
      )
    : outline('Uphill legs and a pull', ...legs, 'calfRaise', pull);
}

function fingerDay(athlete: Athlete, phase: Phase): Outline {
  const grip = gripFor(athlete);
  if (athlete.goalSport === 'climbing') {
    const movement = phase === 'base' ? 'footworkDrill' : 'easyTraverse';
    return outline(
      'Fingers and footwork',
      grip,
      movement,
      brief(pushFor(athlete)),
      brief('towelWring'),
    );
  }

  const goesUphill =
    phase === 'specific' && athlete.goalSport !== 'trailRunning';
  const aerobic = goesUphill ? 'hillWalk' : easyAerobicFor(athlete);
  return outline(
    titleWith('Grip', aerobic),
    grip,
    outing(aerobic, 28, athlete),
  );
}

function coreDay(athlete: Athlete, phase: Phase): Outline {
  const core = coreFor(athlete);
  if (athlete.goalSport === 'climbing') {
    const movement = phase === 'base' ? 'footworkDrill' : 'easyTraverse';
    return outline(
      'Body tension and footwork',
      movement,
      ...core,
      brief(pushFor(athlete)),
    );
  }

  const aerobic = easyAerobicFor(athlete);
  const legs = phase === 'specific' ? 'slowStepDown' : stepUpFor(athlete);
  return outline(
    titleWith('Core', aerobic),
    ...core,
    brief(legs),
    outing(aerobic, 20, athlete),
  );
}

function enduranceDay(athlete: Athlete, phase: Phase): Outline {
  const easy = easyAerobicFor(athlete);
  const intervals = eitherOf(
    phase === 'build' ? 'longIntervals' : 'hillRepeats',
    easy,
    athlete,
  );

  if (isHardPhase(phase) && easy === 'easyRun' && !isSteady(intervals)) {
    return outline(nameOf(intervals), outing(easy, 12, athlete), intervals);
  }
  const steady =
    phase === 'specific' && easy === 'briskWalk' ? 'hillWalk' : easy;
  return outline(
    `${nameOf(steady)} and step-ups`,
    outing(steady, 32, athlete),
    brief(stepUpFor(athlete)),
  );
}

const RECOVERY_MINUTES: Record<Phase, number> = {
  base: 32,
  build: 36,
  specific: 40,
  taper: 40,
};

function recoveryDay(athlete: Athlete, phase: Phase): Outline {
  const aerobic = easyAerobicFor(athlete);
  return outline(
    `${nameOf(aerobic)} and mobility`,
    outing(aerobic, RECOVERY_MINUTES[phase], athlete),
  );
}
