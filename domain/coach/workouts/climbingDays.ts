import type { Axis } from '../assessment/scoring';
import { isHardPhase } from '../plan/weeks';
import {
  isAllowed,
  PULL_UPS_FOR_SETS,
  trainsOnWall,
  type Athlete,
} from './athlete';
import { climbingKind } from './climbingGrades';
import type { Block } from './dose';
import type { ExerciseId } from './library';
import { outing } from './outings';
import { brief, outline, titleWith, type Outline, type Week } from './outline';
import {
  coreFor,
  easyAerobicFor,
  eitherOf,
  gripFor,
  pullsFor,
  pushFor,
} from './rungs';

const WARM_UP: Block = { id: 'warmUpClimbs', mostMinutes: 20 };

const ON_THE_WALL = {
  route: {
    mileage: 'routeMileage',
    laps: 'routeLaps',
    attempts: 'routeAttempts',
  },
  boulder: {
    mileage: 'boulderMileage',
    laps: 'boulderCircuits',
    attempts: 'boulderAttempts',
  },
} satisfies Record<string, Record<string, ExerciseId>>;

/** For a climber with a wall, the days that train a weak axis in its own way. */
export const WALL_DAYS: Partial<Record<Axis, (athlete: Athlete) => Outline>> = {
  finger: athlete =>
    outline(
      'Fingers and easy mileage',
      gripFor(athlete),
      { id: 'warmUpClimbs', minutes: 10 },
      { id: ON_THE_WALL[climbingKind(athlete.climbing)].mileage, sets: 3 },
    ),
  // The week's only run or walk.
  core: athlete =>
    outline(
      titleWith('Body tension', easyAerobicFor(athlete)),
      ...coreFor(athlete),
      outing(easyAerobicFor(athlete), 20, athlete),
    ),
  endurance: athlete =>
    outline('Climbing endurance', WARM_UP, {
      id: ON_THE_WALL[climbingKind(athlete.climbing)].laps,
      sets: 4,
    }),
  recovery: athlete =>
    outline(
      'Easy climbing and mobility',
      'easyClimbing',
      brief(pushFor(athlete)),
    ),
};

/** The week's third workout: volume at first, then limit bouldering, then the target. */
export function climbingDay(athlete: Athlete, week: Week): Outline {
  if (!trainsOnWall(athlete)) {
    return dayWithoutWall(athlete, week);
  }
  // Half an hour holds many boulders, and hardly a route.
  const ownKind = climbingKind(athlete.climbing);
  const kind = week.isShortOfTime ? 'boulder' : ownKind;
  const { mileage, laps, attempts } = ON_THE_WALL[kind];
  const someMileage = { id: mileage, sets: 3 };

  if (
    week.phase === 'specific' &&
    kind === ownKind &&
    isAllowed(attempts, athlete)
  ) {
    // A route takes endurance too. A climber who is weak in it has a day of laps already.
    const endsWithLaps =
      laps === 'routeLaps' && !week.weakest.includes('endurance');
    return outline(
      'Attempts at your target',
      WARM_UP,
      endsWithLaps ? brief(mileage) : someMileage,
      attempts,
      ...(endsWithLaps ? [brief(laps)] : []),
    );
  }
  if (isHardPhase(week.phase) && isAllowed('limitBoulders', athlete)) {
    return outline('Limit bouldering', WARM_UP, 'limitBoulders', someMileage);
  }
  // A rope spares knees and a back the falls of bouldering.
  const volume = eitherOf(mileage, 'routeMileage', athlete);
  return outline('Climbing mileage', WARM_UP, volume);
}

/** What climbing asks of the body, with less of the axes that have a day of their own. */
function dayWithoutWall(athlete: Athlete, { weakest }: Week): Outline {
  const hasAerobicDay =
    weakest.includes('endurance') || weakest.includes('recovery');
  const doesSingles = (athlete.results.pullUps ?? 0) < PULL_UPS_FOR_SETS;
  const doseOf = (axis: Axis, id: ExerciseId): Block =>
    weakest.includes(axis) ? brief(id) : { id };

  return outline(
    'Climber’s circuit',
    doseOf('finger', gripFor(athlete)),
    doseOf('strength', doesSingles ? 'towelRow' : pullsFor(athlete)[0]),
    'footworkDrill',
    ...coreFor(athlete).map(id => doseOf('core', id)),
    ...(hasAerobicDay ? [] : [outing(easyAerobicFor(athlete), 20, athlete)]),
  );
}
