import type { Axis } from '../assessment/scoring';
import { isHardPhase, type Phase } from '../plan/weeks';
import type { Athlete } from './athlete';
import { isSteady } from './library';
import { midweekOuting, outing, usualMinutes } from './outings';
import {
  brief,
  nameOf,
  outline,
  titleWith,
  type Outline,
  type Week,
} from './outline';
import {
  ankleWorkFor,
  coreFor,
  easyAerobicFor,
  eitherOf,
  gripFor,
  pullsFor,
  pushFor,
  squatFor,
  stepUpFor,
} from './rungs';

/** The day that trains a weak axis. The goal's sport shapes what is in it. */
export const FOCUS_DAYS: Record<
  Axis,
  (athlete: Athlete, week: Week) => Outline
> = {
  strength: strengthDay,
  finger: fingerDay,
  core: coreDay,
  endurance: enduranceDay,
  recovery: recoveryDay,
};

function strengthDay(athlete: Athlete, { phase }: Week): Outline {
  const [pull, secondPull] = pullsFor(athlete);
  const push = pushFor(athlete);
  const squat = squatFor(athlete);
  const stepUp = stepUpFor(athlete);
  const loadedStepUp = isHardPhase(phase)
    ? eitherOf('packStepUp', stepUp, athlete)
    : stepUp;
  const legs =
    phase === 'specific' ? eitherOf('slowStepDown', squat, athlete) : squat;

  switch (athlete.goalSport) {
    case 'climbing':
      return outline('Pull and push', pull, secondPull, push, brief(squat));
    case 'mountaineering':
      return outline(
        legs === 'slowStepDown'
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
        legs === 'slowStepDown'
          ? 'Descent legs and back'
          : 'Trail legs and back',
        legs,
        pull,
        loadedStepUp,
        secondPull,
        brief(ankleWorkFor(athlete)),
      );
  }
}

const USUAL_RUN_FOR_A_SECOND_MIN = 35;

/** Mostly legs, with one pull. Step-downs leave legs sore, so a taper has none. */
function runnersStrengthDay(athlete: Athlete, phase: Phase): Outline {
  const pulls = pullsFor(athlete);
  const startsWithNegatives =
    phase === 'base' && pulls.includes('negativePullUp');
  const pull = startsWithNegatives ? 'negativePullUp' : pulls[0];
  const stepUp = stepUpFor(athlete);
  const lowering = isHardPhase(phase)
    ? eitherOf('slowStepDown', stepUp, athlete)
    : stepUp;
  // Someone who runs most days keeps a short run on this one.
  const run = easyAerobicFor(athlete);
  const runsOften = usualMinutes(run, athlete) >= USUAL_RUN_FOR_A_SECOND_MIN;
  const legs = lowering === 'slowStepDown' ? 'Downhill legs' : 'Uphill legs';

  return outline(
    runsOften ? titleWith(legs, run) : `${legs} and a pull`,
    squatFor(athlete),
    ...(isHardPhase(phase) ? [brief(stepUp)] : []),
    lowering,
    'calfRaise',
    pull,
    ...(runsOften ? [outing(run, 20, athlete, 0.4)] : []),
  );
}

function fingerDay(athlete: Athlete, week: Week): Outline {
  const grip = gripFor(athlete);
  if (athlete.goalSport === 'climbing') {
    return outline(
      'Fingers and footwork',
      grip,
      'footworkDrill',
      eitherOf('scapularPull', 'proneRaise', athlete),
      brief(pushFor(athlete)),
      brief('towelWring'),
    );
  }
  const { title, blocks } = midweekOuting(athlete, week, 'finger');
  return outline(`Grip and ${title}`, grip, ...blocks);
}

function coreDay(athlete: Athlete, week: Week): Outline {
  const core = coreFor(athlete);
  if (athlete.goalSport === 'climbing') {
    return outline(
      'Body tension and footwork',
      'footworkDrill',
      ...core,
      brief(pushFor(athlete)),
    );
  }
  const legs = week.phase === 'specific' ? 'slowStepDown' : stepUpFor(athlete);
  const { title, blocks } = midweekOuting(athlete, week, 'core');
  return outline(`Core and ${title}`, ...core, ...blocks, brief(legs));
}

function enduranceDay(athlete: Athlete, { phase }: Week): Outline {
  const easy = easyAerobicFor(athlete);
  const intervals = eitherOf(
    phase === 'build' ? 'longIntervals' : 'hillRepeats',
    easy,
    athlete,
  );

  if (isHardPhase(phase) && easy === 'easyRun' && !isSteady(intervals)) {
    return outline(
      nameOf(intervals),
      outing(easy, 12, athlete, 0.4),
      intervals,
    );
  }
  const steady =
    phase === 'specific' && easy === 'briskWalk'
      ? eitherOf('hillWalk', easy, athlete)
      : easy;
  return outline(
    titleWith('Step-ups', steady),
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

function recoveryDay(athlete: Athlete, { phase }: Week): Outline {
  const aerobic = easyAerobicFor(athlete);
  return outline(
    `${nameOf(aerobic)} and mobility`,
    outing(aerobic, RECOVERY_MINUTES[phase], athlete),
  );
}
