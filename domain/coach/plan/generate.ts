import {
  addDays,
  dayOf,
  DAYS_IN_WEEK,
  type Instant,
} from '../../calendar/days';
import { maxBy } from '../../lists';
import type { ProfileDetails } from '../../profile/profile';
import type { Assessment } from '../assessment/assessment';
import { TESTS } from '../assessment/fitnessTests';
import { EQUIPMENT, type Cycle, type Equipment } from './cycle';
import { defaultTrainingDays, layOut } from './schedule';
import { cycleWeeks, WORKOUTS_IN_WEEK } from './weeks';

export interface CycleRequest {
  id: string;
  now: Instant;
  profile: Pick<ProfileDetails, 'goal' | 'goalSport' | 'sports' | 'targetDate'>;
  assessment: Assessment;
  earlierCycles: readonly Cycle[];
}

/** A new cycle. `readPlan` gives its workouts. */
export function generateCycle({
  id,
  now,
  profile,
  assessment,
  earlierCycles,
}: CycleRequest): Cycle {
  const today = dayOf(now);
  const startDate =
    dayOf(assessment.takenAt) === today ? addDays(today, 1) : today;
  const targetDate =
    profile.targetDate && profile.targetDate >= startDate
      ? profile.targetDate
      : undefined;
  const weeks = cycleWeeks(startDate, targetDate);

  const last = maxBy(earlierCycles, cycle => cycle.createdAt);
  const hasChosenDays = earlierCycles.some(({ changes }) =>
    changes.some(({ kind }) => kind === 'days'),
  );
  const trainingDays =
    last && hasChosenDays ? last.trainingDays : defaultTrainingDays(startDate);

  return {
    id,
    createdAt: now,
    state: 'active',
    goal: profile.goal,
    goalSport: profile.goalSport,
    sports: profile.sports,
    targetDate,
    level: assessment.level,
    results: assessment.results,
    startDate,
    weeks,
    intensityFactor: 1,
    equipment: equipmentAtHand(assessment, last),
    trainingDays,
    schedule: layOut(startDate, weeks * WORKOUTS_IN_WEEK, {
      trainingDays,
      targetDate,
    }),
    nextReassessment: addDays(startDate, weeks * DAYS_IN_WEEK),
    changes: [],
  };
}

/** What the tests used, and what the last cycle had. */
function equipmentAtHand(
  { tested }: Assessment,
  last: Cycle | undefined,
): Equipment[] {
  return EQUIPMENT.filter(
    item =>
      last?.equipment.includes(item) ||
      tested.some(test => TESTS[test].equipment === item),
  );
}
