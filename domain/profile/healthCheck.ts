import { array, boolean, object, type ObjectSchema } from 'yup';
import type { Instant } from '../calendar/days';
import { maxBy } from '../lists';
import { measureSchema, type Measure } from '../units/measure';

export const HEALTH_QUESTIONS = [
  'Have you been diagnosed with a heart problem or high blood pressure?',
  'Does your chest ever hurt or tighten, at rest or when you exert yourself?',
  'In the past year, have you fainted or been dizzy enough to lose your footing?',
  'Do you live with another long-term illness, such as asthma or diabetes?',
  'Are you on regular medication for a long-term condition?',
  'Is there a bone, joint or tendon problem that training could aggravate?',
  'Have you been advised to limit exercise, for pregnancy or any other reason?',
];

/** The place of the question about bones, joints and tendons. */
export const JOINT_QUESTION = 5;

export type HealthStatus = 'clear' | 'advisory';

export interface HealthAnswers {
  /** One for each of `HEALTH_QUESTIONS`; true is "yes". */
  answers: boolean[];
  restingHr?: number;
  weightKg?: number;
}

export interface HealthCheck extends HealthAnswers {
  id: string;
  status: HealthStatus;
  /** Always later than the check before, whatever the clock says. */
  createdAt: Instant;
}

export const RESTING_HR: Measure = { quantity: 'heartRate', min: 30, max: 220 };
export const WEIGHT: Measure = { quantity: 'weightKg', min: 30, max: 250 };

export const healthAnswersSchema: ObjectSchema<HealthAnswers> = object({
  answers: array(boolean().required('Answer yes or no.'))
    .required()
    .length(HEALTH_QUESTIONS.length),
  restingHr: measureSchema(RESTING_HR),
  weightKg: measureSchema(WEIGHT),
});

export function healthStatus(answers: readonly boolean[]): HealthStatus {
  return answers.includes(true) ? 'advisory' : 'clear';
}

export function latestHealthCheck(
  checks: readonly HealthCheck[],
): HealthCheck | undefined {
  return maxBy(checks, ({ createdAt }) => createdAt);
}
