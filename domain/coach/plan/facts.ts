import { addDays, type Day } from '../../calendar/days';
import type { Condition } from '../../profile/condition';
import { onRock } from '../objective/objective';
import { RECENT_DAYS } from '../road/outings';
import type { Athlete } from '../workouts/athlete';
import { pastSetsOf } from '../workouts/pastSets';
import { isOpen, type Cycle } from './cycle';
import {
  latestPlayed,
  loggedBetween,
  playsOf,
  type History,
  type Logged,
  type Play,
} from './history';

/** All that a cycle's workouts are worked out from. */
export interface PlanFacts {
  cycle: Cycle;
  athlete: Athlete;
  today: Day;
  history: History;
  plays: Play[];
  /** The sessions from 30 days before the cycle up to today, or up to its end. */
  logged: Logged[];
}

export function factsOf(
  cycle: Cycle,
  history: History,
  condition: Condition,
  today: Day,
): PlanFacts {
  const { results, equipment, sports, goalSport } = cycle;
  const climb = onRock(cycle.objective);
  const athlete: Athlete = {
    ...condition,
    results,
    equipment,
    sports,
    goalSport,
    climbing: climb && { present: climb.grade, target: climb.targetGrade },
    pastSets: pastSetsOf(latestPlayed(history), cycle.id),
  };
  const isOver = !isOpen(cycle) && cycle.nextReassessment < today;
  const logged = loggedBetween(
    history,
    addDays(cycle.startDate, -RECENT_DAYS),
    isOver ? cycle.nextReassessment : today,
  );
  const plays = playsOf(history, cycle.id);
  return { cycle, athlete, today, history, plays, logged };
}
