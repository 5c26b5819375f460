import isEqual from 'fast-deep-equal';
import {
  number,
  object,
  string,
  type NumberSchema,
  type ObjectSchema,
} from 'yup';
import type { Day } from '../../calendar/days';
import { goalSchema, type Sport } from '../../profile/profile';
import { gradeRank, kindOfGrade } from '../../units/grades';
import { measureSchema } from '../../units/measure';
import { durationReadings } from '../../units/readDuration';
import {
  DAY_ASCENT,
  DAY_DISTANCE,
  DAY_TIME,
  DAYS_IN_A_ROW,
  LONGEST_TIME,
  onFoot,
  onRock,
  PACK,
  USUAL_WEEK,
  type ClimbingObjective,
  type FootObjective,
  type Objective,
  type StartingPoint,
} from './objective';

type Numbers = Partial<Omit<FootObjective, 'kind'>>;
type Grades = Partial<Omit<ClimbingObjective, 'kind'>>;

/** The fields of the objective's form. With no `kind` there is no objective. */
export interface ObjectiveAnswers
  extends Numbers, Grades, Omit<StartingPoint, 'saidOn'> {
  kind?: Objective['kind'];
  /** Asked only where the form also names a new goal. */
  goal?: string;
  targetDate?: Day;
}

/** An emptied field holds null. */
const optionalText = string().transform(text => text ?? undefined);

/** A field that the chosen kind hides is not judged. */
function whenOnFoot(schema: NumberSchema): NumberSchema {
  return schema.when('kind', ([kind]) =>
    kind === 'run' || kind === 'walk'
      ? schema
      : number().transform(() => undefined),
  );
}

function unlessClimbing(schema: NumberSchema): NumberSchema {
  return schema.when('kind', ([kind]) =>
    kind === 'climb' ? number().transform(() => undefined) : schema,
  );
}

export const objectiveAnswersSchema: ObjectSchema<ObjectiveAnswers> = object({
  kind: optionalText.oneOf(['run', 'walk', 'climb'] as const),
  goal: goalSchema.optional(),
  targetDate: optionalText,
  distanceKm: whenOnFoot(measureSchema(DAY_DISTANCE).required()),
  ascentM: whenOnFoot(measureSchema(DAY_ASCENT)),
  packKg: whenOnFoot(measureSchema(PACK)),
  days: whenOnFoot(measureSchema(DAYS_IN_A_ROW)),
  minutes: whenOnFoot(measureSchema(DAY_TIME)),
  grade: optionalText.when('kind', {
    is: 'climb',
    then: grade => grade.required('Choose the grade that you climb now.'),
  }),
  targetGrade: optionalText.test(
    'isNoEasier',
    'Choose your present grade or a harder one.',
    (target, { parent: { kind, grade } }) =>
      kind !== 'climb' ||
      !target ||
      !grade ||
      gradeRank(target) >= gradeRank(grade),
  ),
  longestMin: unlessClimbing(measureSchema(LONGEST_TIME)),
  longestAscentM: unlessClimbing(measureSchema(DAY_ASCENT)),
  weeklyMin: unlessClimbing(measureSchema(USUAL_WEEK)),
});

export function objectiveFrom(
  answers: ObjectiveAnswers,
): Objective | undefined {
  const {
    kind,
    grade,
    targetGrade,
    distanceKm,
    ascentM = 0,
    packKg = 0,
    days = 1,
    minutes,
  } = answers;
  if (kind === 'climb') {
    return grade
      ? { kind, grade, ...(targetGrade && { targetGrade }) }
      : undefined;
  }
  return kind && distanceKm
    ? { kind, distanceKm, ascentM, packKg, days, ...(minutes && { minutes }) }
    : undefined;
}

/** A place or a route file gives part of an objective. The present one fills in what still applies. */
export function withSuggested(
  present: Objective | undefined,
  suggested: ObjectiveAnswers,
  sport: Sport | undefined,
): ObjectiveAnswers {
  if (suggested.kind === 'climb') {
    const grade = onRock(present)?.grade;
    const isComparable =
      grade &&
      kindOfGrade(grade) === kindOfGrade(suggested.targetGrade ?? grade);
    return isComparable ? { grade, ...suggested } : suggested;
  }
  const { kind = sport === 'trailRunning' ? 'run' : 'walk', packKg } =
    onFoot(present) ?? {};
  return { kind, packKg, ...suggested };
}

/** Figures that the member left as they were shown are not said anew. */
export function startFrom(
  answers: ObjectiveAnswers,
  shown: ObjectiveAnswers,
  today: Day,
): StartingPoint | undefined {
  const figures = figuresOf(answers);
  return isEqual(figures, figuresOf(shown))
    ? undefined
    : { saidOn: today, ...figures };
}

export function figuresOf({
  longestMin,
  longestAscentM,
  weeklyMin,
}: ObjectiveAnswers): Omit<StartingPoint, 'saidOn'> {
  return { longestMin, longestAscentM, weeklyMin };
}

/** The minutes in "3", "2,5", "3:15", "3h15" or "100 min". Anything else gives NaN. */
export function readHours(text: string): number {
  const [seconds = NaN] = [
    ...durationReadings(text),
    ...durationReadings(`${text}h`),
  ];
  return Math.round(seconds / 60);
}
