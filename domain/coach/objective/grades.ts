import { maxBy } from '../../lists';
import {
  gradeRank,
  gradesOf,
  kindOfGrade,
  type Grade,
} from '../../units/grades';
import type { Plan } from '../plan/plan';
import { weeksUntil } from '../plan/weeks';
import { onRock } from './objective';

/** A climber's grade against the one that they aim for. */
export interface GradeStanding {
  /** The present grade, or a harder one logged lately. */
  hardest: Grade;
  target: Grade;
  /** From 0 to 1, along the last grades before the target. */
  share: number;
  /** How many more weeks the remaining grades would usually take. */
  weeksShort: number;
}

/** A rough guide for a half grade, such as 7a to 7a+. */
const WEEKS_FOR_A_STEP = 6;
const STEPS_SHOWN = 6;

export function gradeStandingOf({
  cycle,
  logged,
}: Plan): GradeStanding | undefined {
  const climb = onRock(cycle.objective);
  const target = climb?.targetGrade;
  if (!climb || !target) {
    return undefined;
  }
  const climbed = logged
    .flatMap(({ session }) => session.hardestGrade ?? [])
    .filter(grade => kindOfGrade(grade) === kindOfGrade(target));
  const hardest = maxBy([climb.grade, ...climbed], gradeRank) ?? climb.grade;
  const stepsLeft = stepsBetween(hardest, target);

  const { startDate, targetDate, weeks, weeksBefore = 0 } = cycle;
  const roadWeeks =
    weeksBefore + (targetDate ? weeksUntil(startDate, targetDate) : weeks);
  return {
    hardest,
    target,
    share: 1 - stepsLeft / Math.max(STEPS_SHOWN, stepsLeft + 1),
    weeksShort: Math.max(0, stepsLeft * WEEKS_FOR_A_STEP - roadWeeks),
  };
}

function stepsBetween(from: Grade, to: Grade): number {
  return gradesOf(kindOfGrade(to), 'french').filter(
    grade =>
      gradeRank(grade) > gradeRank(from) && gradeRank(grade) <= gradeRank(to),
  ).length;
}
