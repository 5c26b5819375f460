import { sumBy } from '../../lists';
import {
  AXES,
  focusAxes,
  scoreAssessment,
  type Axis,
} from '../assessment/scoring';
import { DELOAD_SHARE, modelWeek, WORKOUTS_IN_WEEK } from '../plan/weeks';
import { workSeconds } from '../player/steps';
import { trainsOnWall, type Athlete } from './athlete';
import { coolDownFor, warmUpFor } from './bookends';
import { climbingDay, WALL_DAYS } from './climbingDays';
import { prescribe, type Block, type Load } from './dose';
import { FOCUS_DAYS } from './focusDays';
import { isClimbing, isHang, isHard, isSteady } from './library';
import { isLoggedAfterwards, longOuting, type LongDay } from './longDay';
import {
  titleAfterSwaps,
  titleWith,
  titleWithHangs,
  type Outline,
  type Week,
} from './outline';
import { inPlayingOrder } from './playingOrder';
import type { WorkoutChoices } from './preferences';
import { rungForToday, type Caution } from './rungForToday';
import { shorten } from './shorten';
import { withSwaps } from './swaps';
import { upkeepFor } from './upkeep';
import type { Workout } from './workout';
import { mainWorkOf, type WorkoutExercise } from './workoutExercise';

export interface Slot extends Caution {
  week: number;
  day: number;
  load: Load;
  /** For the third workout of every goal but a climber's. */
  longDay?: LongDay;
  choices?: WorkoutChoices;
}

type Content = Pick<Workout, 'title' | 'focus' | 'exercises'>;

/** Writes one workout. The same athlete and slot always give the same one. */
export function composeWorkout(athlete: Athlete, slot: Slot): Content {
  const { title, focus, exercises } = slot.longDay
    ? composeLongDay(athlete, slot, slot.longDay)
    : composeSession(athlete, slot);
  return { title: titleAfterSwaps(title, exercises), focus, exercises };
}

function composeLongDay(
  athlete: Athlete,
  slot: Slot,
  longDay: LongDay,
): Content {
  const isShort =
    (slot.isEasy || slot.phase === 'taper') && longDay.minutes < 60;
  const outing = longOuting(longDay, athlete);
  const name = isShort ? `Short ${longDay.gait}` : outing.name;
  const exercises = withSwaps([{ ...outing, name }], athlete, slot);
  const isDayOut = longDay.gait === 'walk' && isLoggedAfterwards({ exercises });
  return {
    title: isDayOut ? 'Long day' : (exercises[0]?.name ?? name),
    exercises,
  };
}

function composeSession(athlete: Athlete, slot: Slot): Content {
  const tested = focusAxes(scoreAssessment(athlete.results).axisScores);
  const focus = tested[slot.day - 1];
  const week = weekOf(slot, tested);
  const planned = outlineOf(athlete, week, slot.day);

  // Most needed first: a shortened workout loses its last exercises.
  const work = withoutRepeats(
    [...planned.blocks, ...upkeepFor(athlete, week, slot.day)].map(block =>
      rungForToday(block, athlete, slot),
    ),
  );
  const main = withSwaps(prescribeAll(work, athlete, slot.load), athlete, slot);

  function arrange(kept: WorkoutExercise[]): WorkoutExercise[] {
    const inOrder = inPlayingOrder(kept);
    const ids = inOrder.map(({ exerciseId }) => exerciseId);
    return [
      ...withSwaps(warmUpFor(ids, athlete), athlete, slot),
      ...inOrder,
      ...withSwaps(coolDownFor(ids, athlete, focus), athlete, slot),
    ];
  }

  const exercises = shorten(main, slot.choices?.limitMin, arrange);
  const title = slot.isEasy
    ? 'Easy recovery session'
    : titleOf(planned, mainWorkOf(exercises), athlete, week);
  return { title, focus, exercises };
}

function titleOf(
  planned: Outline,
  main: WorkoutExercise[],
  athlete: Athlete,
  week: Week,
): string {
  const [first, second] = main;
  if (first && week.isShortOfTime && main.length < planned.blocks.length) {
    return second ? titleWith(first.name, second.exerciseId) : first.name;
  }
  // A climber's hangs are the day's hardest work, whatever else it trains.
  const addsHangs =
    trainsOnWall(athlete) &&
    !week.weakest.includes('finger') &&
    main.some(({ exerciseId: id }) => isHang(id) && isHard(id));
  return addsHangs ? titleWithHangs(planned.title) : planned.title;
}

function weekOf(
  { week, phase, day, isEasy, restsFingers, choices }: Slot,
  tested: Axis[],
): Week {
  // A day that can't be hard is written as in the first weeks.
  const isGentle = isEasy || (restsFingers && day === WORKOUTS_IN_WEEK);
  return {
    number: modelWeek(week),
    phase: isGentle ? 'base' : phase,
    isShortOfTime: choices?.limitMin !== undefined,
    // With a single test taken, the second workout trains another axis.
    weakest: [...new Set([...tested, ...AXES])].slice(0, 2),
  };
}

function outlineOf(athlete: Athlete, week: Week, day: number): Outline {
  const axis = week.weakest[day - 1];
  if (!axis) {
    return climbingDay(athlete, week);
  }
  const onWall = trainsOnWall(athlete) ? WALL_DAYS[axis] : undefined;
  return (onWall ?? FOCUS_DAYS[axis])(athlete, week);
}

/** Climbs come in whole sets, so a deload's steady work makes up the difference. */
function prescribeAll(
  blocks: Block[],
  athlete: Athlete,
  load: Load,
): WorkoutExercise[] {
  const climbs = load.isDeload
    ? blocks.filter(({ id }) => isClimbing(id) && !isSteady(id))
    : [];
  const missingSec = sumBy(climbs, block => {
    const full = prescribe(block, athlete, { ...load, isDeload: false });
    return (
      workSeconds(full) * DELOAD_SHARE -
      workSeconds(prescribe(block, athlete, load))
    );
  });
  const steady = blocks.find(({ id }) => isSteady(id));
  return blocks.map(block =>
    prescribe(block, athlete, load, block === steady ? missingSec : 0),
  );
}

/** Two exercises can step down to the same rung. */
function withoutRepeats(blocks: Block[]): Block[] {
  return blocks.filter(
    (block, index) => blocks.findIndex(({ id }) => id === block.id) === index,
  );
}
