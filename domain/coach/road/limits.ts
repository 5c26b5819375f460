import { objectiveMinutes } from '../objective/estimate';
import type { FootObjective, Gait } from '../objective/objective';
import { isAllowed, type Athlete } from '../workouts/athlete';
import { longDayGait } from '../workouts/longDay';
import { inStepsOf, mostAfter, type Growth } from './growth';

/** The size of a day on foot. */
export interface DaySize {
  minutes: number;
  ascentM: number;
  packKg: number;
}

/** What one member's long day must stay within. */
export interface Limits {
  gait: Gait;
  time: Growth;
  ascent: Growth;
  pack: Growth;
  /** Zero where hills are not allowed. */
  mostAscentAnHour: number;
  mayCarry: boolean;
  mostInTaperMin: number;
  /** The most that it starts from, unless an objective asks for more. */
  mostUsualMin: number;
}

const BY_GAIT = {
  run: {
    // Frandsen et al., Br J Sports Med 2025;59:1203. The other figures are judgement.
    time: { share: 0.1, least: 1, step: 1 },
    mostAscentAnHour: 500,
    mostInTaperMin: 90,
    mostUsualMin: 120,
  },
  walk: {
    time: { share: 0.2, least: 15, step: 1 },
    mostAscentAnHour: 400,
    mostInTaperMin: 150,
    mostUsualMin: 240,
  },
};
const ASCENT_GROWTH: Growth = { share: 0.2, least: 100, step: 10 };
const PACK_GROWTH: Growth = { share: 0, least: 2, step: 1 };
const UNDER_ADVISORY = {
  time: { share: 0.1, least: 1, step: 1 },
  ascent: { share: 0.1, least: 50, step: 10 },
};

const PREPARATION = {
  run: { share: 0.6, wholeUpToMin: 120, mostMin: 240 },
  walk: { share: 0.75, wholeUpToMin: 0, mostMin: 420 },
};

/** A runner who still walks the long day grows it at a runner's rate. */
export function limitsFor(athlete: Athlete, kind: Gait): Limits {
  const own = BY_GAIT[kind];
  return {
    ...own,
    gait: longDayGait(athlete),
    ascent: ASCENT_GROWTH,
    pack: PACK_GROWTH,
    ...(athlete.hasAdvisory && UNDER_ADVISORY),
    mostAscentAnHour: isAllowed('hillWalk', athlete) ? own.mostAscentAnHour : 0,
    mayCarry: kind === 'walk' && isAllowed('packUphill', athlete),
  };
}

export function mostAfterDay(longest: DaySize, limits: Limits): DaySize {
  return {
    minutes: mostAfter(longest.minutes, limits.time),
    ascentM: mostAfter(longest.ascentM, limits.ascent),
    packKg: mostAfter(longest.packKg, limits.pack),
  };
}

/** The long day that prepares someone for an objective. */
export function dayThatPrepares(
  objective: FootObjective,
  { results }: Athlete,
): DaySize {
  const { kind, ascentM, packKg } = objective;
  const { share, wholeUpToMin, mostMin } = PREPARATION[kind];
  const whole = objectiveMinutes(objective, results);
  const enough = Math.max(whole * share, Math.min(whole, wholeUpToMin));
  const minutes = Math.max(5, inStepsOf(5, Math.min(enough, mostMin)));
  const mostAscent = (BY_GAIT[kind].mostAscentAnHour * minutes) / 60;
  return {
    minutes,
    ascentM: Math.floor(Math.min(ascentM * share, mostAscent) / 10) * 10,
    packKg: kind === 'walk' ? packKg : 0,
  };
}
