import type { Day } from '../../calendar/days';
import {
  SPORT_LABELS,
  type ProfileDetails,
  type Sport,
} from '../../profile/profile';
import type { Objective } from './objective';

/** What a member trains for. The profile holds it, and each cycle keeps its own copy. */
export type Goal = Pick<
  ProfileDetails,
  'goal' | 'goalSport' | 'sports' | 'targetDate' | 'objective' | 'start'
>;

/** The part of a goal that the objective's form fills in. */
export type Aim = Pick<Goal, 'objective' | 'start'>;

export function goalOf({
  goal,
  goalSport,
  sports,
  targetDate,
  objective,
  start,
}: Goal): Goal {
  return { goal, goalSport, sports, targetDate, objective, start };
}

export function hasPassed(
  { targetDate }: Pick<Goal, 'targetDate'>,
  day: Day,
): boolean {
  return targetDate !== undefined && targetDate < day;
}

/** What a plan is for from this day on. A goal whose date has passed leaves only its sport. */
export function goalAhead(profile: Goal, day: Day): Goal {
  if (hasPassed(profile, day)) {
    const goal = `${SPORT_LABELS[profile.goalSport]} fitness`;
    return {
      ...goalOf(profile),
      goal,
      targetDate: undefined,
      objective: undefined,
    };
  }
  const goalSport = leadingSport(profile);
  return {
    ...goalOf(profile),
    goalSport,
    sports: [...new Set([...profile.sports, goalSport])],
  };
}

export function kindFor(sport: Sport | undefined): Objective['kind'] {
  if (sport === 'climbing') {
    return 'climb';
  }
  return sport === 'trailRunning' ? 'run' : 'walk';
}

export function sportDayName({ goalSport }: Pick<Goal, 'goalSport'>): string {
  return goalSport === 'climbing' ? 'climbing day' : 'long day';
}

const SPORT_OF_KIND: Record<Objective['kind'], Sport> = {
  climb: 'climbing',
  run: 'trailRunning',
  walk: 'hiking',
};

/** An objective says more exactly than the goal's sport what to train for. */
function leadingSport({ objective, goalSport, sports }: Goal): Sport {
  if (!objective) {
    return goalSport;
  }
  const own = [goalSport, ...sports].find(
    sport => kindFor(sport) === objective.kind,
  );
  return own ?? SPORT_OF_KIND[objective.kind];
}
