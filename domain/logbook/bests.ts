import type { Day } from '../calendar/days';
import { formatDate } from '../calendar/formatSpan';
import { maxBy } from '../lists';
import {
  formatGrade,
  gradeRank,
  kindOfGrade,
  type GradeKind,
  type GradeScale,
} from '../units/grades';
import type { Units } from '../units/quantities';
import { sessionDay } from './localTime';
import { sportOf, type Session } from './session';
import { formatTotal, type Amount } from './totals';

/** A race through the night is still a day. A week's trek is not. */
const LONGEST_DAY_MIN = 48 * 60;
/** A smaller lead would be shown as nothing. */
const LEAST_LEAD = 0.5;

export interface Reader {
  units: Units;
  scale: GradeScale;
  today: Day;
}

interface Contest {
  name: string;
  /** As in "Your longest hike yet". */
  praise: string;
  /** Absent for a grade. */
  amount?: Amount;
  /** Zero for a session that does not take part. */
  score(session: Session): number;
}

const CONTESTS: Contest[] = [
  {
    name: 'Longest day',
    praise: 'longest',
    amount: 'minutes',
    score: ({ durationMin }) =>
      durationMin <= LONGEST_DAY_MIN ? durationMin : 0,
  },
  {
    name: 'Most ascent',
    praise: 'hilliest',
    amount: 'elevationM',
    score: session => session.elevationGainM ?? 0,
  },
  {
    name: 'Most distance',
    praise: 'farthest',
    amount: 'distanceKm',
    score: session => session.distanceKm ?? 0,
  },
  {
    name: 'Hardest route',
    praise: 'hardest',
    score: session => gradeScore(session, 'route'),
  },
  {
    name: 'Hardest boulder',
    praise: 'hardest',
    score: session => gradeScore(session, 'boulder'),
  },
];

export interface Best {
  name: string;
  /** "7 h 17", or "6b+" */
  reading: string;
  session: Session;
}

/** Of equal sessions, the earliest holds the best. */
export function bestsOf(sessions: readonly Session[], reader: Reader): Best[] {
  return CONTESTS.flatMap(contest => {
    const session = winnerOf(contest, sessions);
    return session
      ? {
          name: contest.name,
          reading: readingOf(contest, session, reader),
          session,
        }
      : [];
  });
}

/** "Your longest hike yet", if the session beats all the others of its sport at something. */
export function praiseFor(
  session: Session,
  sessions: readonly Session[],
  reader: Reader,
): { title: string; detail: string } | undefined {
  const sport = sportOf(session);
  const rivals = sessions.filter(
    other => other.id !== session.id && sportOf(other) === sport,
  );
  const contests = session.hardestGrade ? [...CONTESTS].reverse() : CONTESTS;

  for (const contest of isOuting(session) || session.sportName
    ? contests
    : []) {
    const rival = winnerOf(contest, rivals);
    const lead = rival ? contest.score(session) - contest.score(rival) : 0;
    if (rival && lead >= LEAST_LEAD) {
      const day = formatDate(sessionDay(rival), reader.today);
      return {
        title: `Your ${contest.praise} ${sport.toLowerCase()} yet`,
        detail: contest.amount
          ? `${formatTotal(lead, contest.amount, reader.units)} more than on ${day}`
          : `Up from ${readingOf(contest, rival, reader)} on ${day}`,
      };
    }
  }
  return undefined;
}

/** Not a workout indoors, and not another sport, such as a ride. */
export function isOuting({ type }: Session): boolean {
  return type !== 'training' && type !== 'discovery';
}

function winnerOf(
  { score }: Contest,
  sessions: readonly Session[],
): Session | undefined {
  const top = sessions.reduce(
    (most, session) => Math.max(most, score(session)),
    0,
  );
  const level =
    top > 0 ? sessions.filter(session => score(session) === top) : [];
  return maxBy(level, session => -session.startedAt);
}

function readingOf(
  { amount, score }: Contest,
  session: Session,
  { units, scale }: Reader,
): string {
  return amount
    ? formatTotal(score(session), amount, units)
    : formatGrade(session.hardestGrade ?? '', scale);
}

function gradeScore({ hardestGrade }: Session, kind: GradeKind): number {
  return hardestGrade && kindOfGrade(hardestGrade) === kind
    ? gradeRank(hardestGrade) + 1
    : 0;
}
