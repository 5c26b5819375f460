import {
  gradeRank,
  kindOfGrade,
  stepGrade,
  type Grade,
  type GradeKind,
} from '../../units/grades';
import { EXERCISES, type ExerciseId } from './library';
import type { WorkoutExercise } from './workoutExercise';

export interface ClimbingGrades {
  present: Grade;
  target?: Grade;
}

/** Our estimate: who climbs 7a routes boulders 6B+, and four route steps make three. */
const MATCHING_GRADES = { route: '7a', boulder: '6B+' };
const BOULDER_STEPS_IN_ROUTE_STEP = 0.75;

/** Routes, unless the member gave a boulder grade. */
export function climbingKind(grades: ClimbingGrades | undefined): GradeKind {
  return grades ? kindOfGrade(grades.present) : 'route';
}

export function climbsAtLeast(
  grades: ClimbingGrades | undefined,
  least: Record<GradeKind, Grade>,
): boolean {
  return (
    grades !== undefined &&
    gradeRank(grades.present) >= gradeRank(least[climbingKind(grades)])
  );
}

/** The grades to climb in an exercise, where the member's own are known. */
export function gradesFor(
  id: ExerciseId,
  own: ClimbingGrades | undefined,
): WorkoutExercise['grades'] {
  const { grades } = EXERCISES[id];
  if (!grades || !own) {
    return undefined;
  }
  if (grades === 'target') {
    const target = targetInReach(own);
    return { easiest: target, hardest: target };
  }
  const present = asKind(own.present, grades.kind ?? climbingKind(own));
  return {
    easiest: stepGrade(present, grades.easiest),
    hardest: stepGrade(present, grades.hardest),
  };
}

const MOST_STEPS_IN_CYCLE = 3;

/** A far target is approached through the grades on the way to it. */
function targetInReach({
  present,
  target = stepGrade(present, 1),
}: ClimbingGrades): Grade {
  const furthest = stepGrade(present, MOST_STEPS_IN_CYCLE);
  return gradeRank(target) > gradeRank(furthest) ? furthest : target;
}

function asKind(grade: Grade, kind: GradeKind): Grade {
  const ownKind = kindOfGrade(grade);
  if (ownKind === kind) {
    return grade;
  }
  const steps = gradeRank(grade) - gradeRank(MATCHING_GRADES[ownKind]);
  const ratio =
    kind === 'boulder'
      ? BOULDER_STEPS_IN_ROUTE_STEP
      : 1 / BOULDER_STEPS_IN_ROUTE_STEP;
  return stepGrade(MATCHING_GRADES[kind], Math.round(steps * ratio));
}
