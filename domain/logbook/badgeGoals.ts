import type { Day } from '../calendar/days';
import { TOP_LEVEL, type Scores } from '../coach/assessment/scoring';
import type { Workout } from '../coach/workouts/workout';
import { formatNumber, formatQuantity } from '../units/format';
import { toShown, unitOf, type Units } from '../units/quantities';
import { SESSIONS_GOAL, WEEK_GAIN_GOAL_M, type BadgeKey } from './badges';
import { overallScore, TOP_SCORE } from './charts';
import type { Session } from './session';
import { totalsOfWeek } from './totals';

export interface BadgeGoal {
  title: string;
  criterion: string;
}

export function badgeGoals(units: Units): Record<BadgeKey, BadgeGoal> {
  const gain = formatQuantity(WEEK_GAIN_GOAL_M, 'elevationM', units);
  return {
    firstSession: {
      title: 'First session',
      criterion: 'Log a session or finish a workout.',
    },
    tenSessions: {
      title: `${SESSIONS_GOAL} sessions`,
      criterion: `Have ${SESSIONS_GOAL} sessions in your history.`,
    },
    firstPlace: {
      title: 'First place shared',
      criterion: 'Add a place to the community’s map.',
    },
    elevationWeek: {
      title: `${gain} in a week`,
      criterion: `Gain ${gain} from Monday to Sunday.`,
    },
    cycleCompleted: {
      title: 'Cycle completed',
      criterion: 'Train in a cycle, and end it with its reassessment.',
    },
    levelUp: {
      title: 'Level up',
      criterion: 'Reach a higher level in an assessment.',
    },
  };
}

export interface BadgeProgress {
  /** From 0 to 1. */
  share: number;
  /** "7 of 10" */
  words: string;
}

interface Standing {
  sessions: readonly Session[];
  /** Those of the open cycle. */
  workouts: readonly Workout[];
  /** The latest. */
  assessment?: Scores;
  today: Day;
  units: Units;
}

/** How near the member is to each badge, supposing that it is still locked. */
export function badgeProgress({
  sessions,
  workouts,
  assessment,
  today,
  units,
}: Standing): Record<BadgeKey, BadgeProgress> {
  const unit = unitOf('elevationM', units);
  const done = workouts.filter(workout => workout.state === 'done');
  return {
    firstSession: outOf(sessions.length, 1),
    tenSessions: outOf(sessions.length, SESSIONS_GOAL),
    firstPlace: outOf(0, 1),
    elevationWeek: outOf(
      toShown(totalsOfWeek(sessions, today).elevationM, unit),
      toShown(WEEK_GAIN_GOAL_M, unit),
      unit.symbol,
    ),
    cycleCompleted:
      workouts.length > 0
        ? outOf(done.length, workouts.length, 'workouts')
        : { share: 0, words: 'No cycle under way' },
    levelUp: levelProgress(assessment),
  };
}

function levelProgress(latest: Scores | undefined): BadgeProgress {
  if (!latest) {
    return { share: 0, words: 'Not assessed yet' };
  }
  if (latest.level === TOP_LEVEL) {
    return { share: 1, words: 'At the top level' };
  }
  const topOfLevel = (latest.level * TOP_SCORE) / TOP_LEVEL;
  return outOf(overallScore(latest), topOfLevel + 1, 'points');
}

function outOf(count: number, goal: number, noun = ''): BadgeProgress {
  return {
    share: Math.min(1, count / goal),
    words: `${formatNumber(count)} of ${formatNumber(goal)} ${noun}`.trim(),
  };
}
