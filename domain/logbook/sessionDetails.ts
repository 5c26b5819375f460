import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import {
  mixed,
  number,
  object,
  string,
  type ObjectSchema,
  type StringSchema,
  type TestConfig,
} from 'yup';
import { atTimeOfDay, dayOf, timeOfDay, type Instant } from '../calendar/days';
import { maxBy } from '../lists';
import { formatNumber } from '../units/format';
import { measureSchema } from '../units/measure';
import { EFFORT_WORDS } from './effort';
import { utcOffsetAt } from './localTime';
import {
  DISTANCE,
  DURATION,
  ELEVATION_GAIN,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  SESSION_TYPES,
  type Recording,
  type Session,
} from './session';

/** What the member fills in. */
export type SessionDetails = Omit<
  Session,
  'id' | 'photoIds' | 'workoutId' | 'workoutTitle'
>;

const USUAL_DURATION_MIN = 60;
const USUAL_EFFORT = 5;

// Both are well past any record on foot. They catch hours typed as minutes.
const FASTEST_KM_AN_HOUR = 50;
const FASTEST_GAIN_M_AN_HOUR = 5000;

/** A start that was rounded up can put the end a little ahead. */
const END_LEEWAY_MIN = 15;

/** `latest` is the moment by which the session must have ended. */
export function sessionSchema(latest: Instant): ObjectSchema<SessionDetails> {
  return object({
    type: string().oneOf(SESSION_TYPES).required(),
    title: optionalText().max(
      MAX_TITLE_LENGTH,
      `Keep it to ${MAX_TITLE_LENGTH} characters.`,
    ),
    sportName: optionalText(),
    startedAt: number()
      .required()
      .min(0, 'Choose a date from 1970 on.')
      .max(latest, 'This is in the future.'),
    utcOffsetMin: number(),
    durationMin: measureSchema(DURATION).required().test(endedBy(latest)),
    durationSec: number().transform(
      (seconds: number | null) => seconds ?? undefined,
    ),
    distanceKm: measureSchema(DISTANCE).test(
      atMostAnHour(FASTEST_KM_AN_HOUR, 'Too far for this duration.'),
    ),
    elevationGainM: measureSchema(ELEVATION_GAIN).test(
      atMostAnHour(FASTEST_GAIN_M_AN_HOUR, 'Too much for this duration.'),
    ),
    hardestGrade: optionalText().when('type', ([type], grade) =>
      type === 'climb' ? grade : grade.strip(),
    ),
    rpe: number().integer().min(1).max(EFFORT_WORDS.length),
    recording: mixed<Recording>(),
    notes: string()
      .trim()
      .defined()
      .max(
        MAX_NOTES_LENGTH,
        `Keep it to ${formatNumber(MAX_NOTES_LENGTH)} characters.`,
      ),
    placeId: optionalText(),
    placeName: optionalText(),
  });
}

/** Under a form's values, these make what it left empty count as emptied. */
export const NO_OPTIONAL_DETAILS = {
  title: undefined,
  durationSec: undefined,
  utcOffsetMin: undefined,
  distanceKm: undefined,
  elevationGainM: undefined,
  hardestGrade: undefined,
  rpe: undefined,
  placeId: undefined,
  placeName: undefined,
} satisfies Partial<SessionDetails>;

/** The player logs workouts and the discovery session, and their type is fixed. */
export function wasPlayed(session: Session): boolean {
  return session.workoutTitle !== undefined || session.type === 'discovery';
}

/** An hour that has just ended, of the type that was logged last. */
export function usualDetails(
  sessions: readonly Session[],
  now: Instant,
): SessionDetails {
  const logged = sessions.filter(session => !wasPlayed(session));
  const start = roundToNearestMinutes(subMinutes(now, USUAL_DURATION_MIN), {
    nearestTo: 5,
    roundingMethod: 'floor',
  });
  return {
    type: maxBy(logged, session => session.startedAt)?.type ?? 'hike',
    startedAt: start.getTime(),
    utcOffsetMin: utcOffsetAt(start.getTime()),
    durationMin: USUAL_DURATION_MIN,
    rpe: USUAL_EFFORT,
    notes: '',
  };
}

/** The calendar day of one moment, at another's time of day. */
export function dayAtTime(day: Instant, time: Instant): Instant {
  return atTimeOfDay(dayOf(day), timeOfDay(time));
}

function optionalText(): StringSchema {
  return string().transform((text: string | null) => text?.trim() || undefined);
}

function endedBy(latest: Instant): TestConfig<number> {
  return {
    message: 'This would end in the future. Check the start.',
    test(durationMin, { parent: { startedAt } }) {
      const end = addMinutes(startedAt, durationMin - END_LEEWAY_MIN);
      // A start in the future has its own message.
      return startedAt > latest || end.getTime() <= latest;
    },
  };
}

/** It leaves alone what a watch measured, which may be a ride or a day on lifts. */
function atMostAnHour(
  limit: number,
  message: string,
): TestConfig<number | undefined> {
  return {
    message,
    test(amount, { parent: { durationMin, recording } }) {
      return (
        Boolean(recording) ||
        !amount ||
        !durationMin ||
        amount <= (limit * durationMin) / 60
      );
    },
  };
}
