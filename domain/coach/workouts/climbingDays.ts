import type { Axis } from '../assessment/scoring';
import { isAllowed, trainsOnWall, type Athlete } from './athlete';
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
      brief(pushFor(athlete)),
      outing(easyAerobicFor(athlete), 20, athlete),
    ),
  endurance: athlete =>
    outline('Climbing endurance', 'warmUpClimbs', {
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
  const { mileage, attempts } = ON_THE_WALL[climbingKind(athlete.climbing)];
  const someMileage = { id: mileage, sets: 3 };

  if (week.phase === 'specific' && isAllowed(attempts, athlete)) {
    return outline(
      'Attempts at your target',
      'warmUpClimbs',
      someMileage,
      attempts,
    );
  }
  if (week.phase === 'build' && isAllowed('limitBoulders', athlete)) {
    return outline(
      'Limit bouldering',
      'warmUpClimbs',
      'limitBoulders',
      someMileage,
    );
  }
  // A rope spares knees and a back the falls of bouldering.
  const volume = eitherOf(mileage, 'routeMileage', athlete);
  return outline('Climbing mileage', 'warmUpClimbs', volume);
}

/** What climbing asks of the body, without the axes that have a day of their own. */
function dayWithoutWall(athlete: Athlete, { weakest }: Week): Outline {
  const hasAerobicDay =
    weakest.includes('endurance') || weakest.includes('recovery');
  const doseOf = (axis: Axis, id: ExerciseId): Block =>
    weakest.includes(axis) ? brief(id) : { id };

  return outline(
    'Climber’s circuit',
    doseOf('finger', gripFor(athlete)),
    doseOf('strength', pullsFor(athlete)[0]),
    'footworkDrill',
    ...coreFor(athlete).map(id => doseOf('core', id)),
    ...(hasAerobicDay ? [] : [outing(easyAerobicFor(athlete), 20, athlete)]),
  );
}
