import { object, string, type ObjectSchema } from 'yup';
import { utcDayOf, weekdayOf } from '../calendar/days';
import { idSchema } from '../ids';
import { formatNumber } from '../units/format';
import { SUMMARY_SCOPES, type SummaryScope } from './summary';
import { isTimeZone } from './timeZone';

/** How long the server may work on one request before it is stopped. */
export const REQUEST_LIMIT_SEC = 60;

export const MAX_QUESTION_LENGTH = 2000;
export const QUESTION_TOO_LONG = `Keep it to ${formatNumber(MAX_QUESTION_LENGTH)} characters.`;

export interface ChatRequest {
  /** Made on the phone, so that a retry is known for the same message. */
  id: string;
  conversationId: string;
  text: string;
  timeZone: string;
}

export interface SummaryRequest {
  scope: SummaryScope;
  /** A week's Monday, or a cycle's id. */
  periodId: string;
  timeZone: string;
}

const timeZone = string()
  .default('UTC')
  .test('known', 'This phone’s time zone isn’t known.', isTimeZone);

export const chatRequestSchema: ObjectSchema<ChatRequest> = object({
  id: idSchema(),
  conversationId: idSchema(),
  text: string()
    .trim()
    .required('Type a message first.')
    .max(MAX_QUESTION_LENGTH, QUESTION_TOO_LONG),
  timeZone,
});

export const summaryRequestSchema: ObjectSchema<SummaryRequest> = object({
  scope: string().required().oneOf(SUMMARY_SCOPES),
  periodId: idSchema().when('scope', {
    is: 'week',
    then: day => day.test('monday', 'A week starts on a Monday.', isMonday),
  }),
  timeZone,
});

function isMonday(text: string): boolean {
  return (
    /^2\d{3}-\d{2}-\d{2}$/.test(text) &&
    weekdayOf(text) === 1 &&
    // 30 February would otherwise be read as a day in March.
    utcDayOf(Date.parse(text)) === text
  );
}
