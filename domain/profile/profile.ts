import { array, mixed, object, string, type ObjectSchema } from 'yup';
import type { Day, Instant } from '../calendar/days';
import type { Objective, StartingPoint } from '../coach/objective/objective';
import type { ExercisePreferences } from '../coach/workouts/preferences';
import type { GradeScale } from '../units/grades';
import { measureSchema, type Measure } from '../units/measure';
import type { Units } from '../units/quantities';

export const SPORTS = [
  'climbing',
  'hiking',
  'trailRunning',
  'mountaineering',
  'bivouac',
] as const;
export type Sport = (typeof SPORTS)[number];

export const SPORT_LABELS: Record<Sport, string> = {
  climbing: 'Climbing',
  hiking: 'Hiking',
  trailRunning: 'Trail running',
  mountaineering: 'Mountaineering',
  bivouac: 'Bivouac',
};

/** What the member fills in. */
export interface ProfileDetails {
  displayName: string;
  birthYear: number;
  sports: Sport[];
  goal: string;
  /** The one of `sports` that the goal is for. It leads the plan. */
  goalSport: Sport;
  targetDate?: Day;
  objective?: Objective;
  start?: StartingPoint;
}

export interface Profile extends ProfileDetails, ExercisePreferences {
  /** The member's uid. */
  id: string;
  units: Units;
  gradeScale?: GradeScale;
  createdAt: Instant;
  /** When the member agreed to send training data to the language model. */
  assistantConsentAt?: Instant;
  /** Which wording they agreed to. That of release 1.0.0 had no number. */
  assistantConsentVersion?: number;
  /** When they accepted the community rules, with their first place. */
  rulesAcceptedAt?: Instant;
}

export const MAX_NAME_LENGTH = 60;
export const MAX_GOAL_LENGTH = 140;
const YOUNGEST_AGE = 13;
const OLDEST_AGE = 110;

export function birthYearMeasure(thisYear: number): Measure {
  return {
    quantity: 'year',
    min: thisYear - OLDEST_AGE,
    max: thisYear - YOUNGEST_AGE,
  };
}

export const goalSchema = string()
  .trim()
  .required('Say what you are training for.')
  .max(MAX_GOAL_LENGTH, `Keep it to ${MAX_GOAL_LENGTH} characters.`);

export function profileSchema(thisYear: number): ObjectSchema<ProfileDetails> {
  return object({
    displayName: string()
      .trim()
      .required('Enter the name that others will see.')
      .max(MAX_NAME_LENGTH, `Keep it to ${MAX_NAME_LENGTH} characters.`),
    birthYear: measureSchema(birthYearMeasure(thisYear)).required(),
    sports: array(string().oneOf(SPORTS).required())
      .required()
      .min(1, 'Choose at least one sport.'),
    goal: goalSchema,
    goalSport: string()
      .oneOf(SPORTS)
      .required('Choose the sport that your goal is for.'),
    targetDate: string().transform((day: Day | null) => day ?? undefined),
    // These two come from the objective's own form, which has checked them.
    objective: mixed<Objective>().transform(given => given ?? undefined),
    start: mixed<StartingPoint>().transform(given => given ?? undefined),
  });
}
