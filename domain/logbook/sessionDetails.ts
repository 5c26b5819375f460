import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import {
  number,
  object,
  string,
  type ObjectSchema,
  type TestConfig,
} from 'yup';
import { atTimeOfDay, dayOf, timeOfDay, type Instant } from '../calendar/days';
import { maxBy } from '../lists';
import { formatNumber } from '../units/format';
import { measureSchema } from '../units/measure';
import { EFFORT_WORDS } from './effort';
import {
  DISTANCE,
  DURATION,
  ELEVATION_GAIN,
  MAX_NOTES_LENGTH,
  SESSION_TYPES,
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

export function sessionSchema(latest: Instant): ObjectSchema<SessionDetails> {
  return object({
    type: string().oneOf(SESSION_TYPES).required(),
    startedAt: number()
      .required()
      .min(0, 'Choose a date from 1970 on.')
      .max(latest, 'This is in the future.'),
    durationMin: measureSchema(DURATION).required(),
    distanceKm: measureSchema(DISTANCE).test(
      atMostAnHour(FASTEST_KM_AN_HOUR, 'Too far for this duration.'),
    ),
    elevationGainM: measureSchema(ELEVATION_GAIN).test(
      atMostAnHour(FASTEST_GAIN_M_AN_HOUR, 'Too much for this duration.'),
    ),
    rpe: number().integer().min(1).max(EFFORT_WORDS.length).required(),
    notes: string()
      .trim()
      .defined()
      .max(
        MAX_NOTES_LENGTH,
        `Keep it to ${formatNumber(MAX_NOTES_LENGTH)} characters.`,
      ),
    placeId: string().transform((id: string | null) => id ?? undefined),
    placeName: string().transform((name: string | null) => name ?? undefined),
  });
}

/** The player logs workouts and the discovery session, and their type is fixed. */
export function wasPlayed(session: Session): boolean {
  return session.workoutId !== undefined || session.type === 'discovery';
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
    durationMin: USUAL_DURATION_MIN,
    rpe: USUAL_EFFORT,
    notes: '',
  };
}

/** The calendar day of one moment, at another's time of day. */
export function dayAtTime(day: Instant, time: Instant): Instant {
  return atTimeOfDay(dayOf(day), timeOfDay(time));
}

function atMostAnHour(
  limit: number,
  message: string,
): TestConfig<number | undefined> {
  return {
    message,
    test(amount, { parent: { durationMin } }) {
      return !amount || !durationMin || amount <= (limit * durationMin) / 60;
    },
  };
}
