import { amountsOf } from '../../../domain/assistant/figures';
import { totalsOf } from '../../../domain/assistant/tally';
import { calendarIn } from '../../../domain/assistant/timeZone';
import { formatWeekday } from '../../../domain/calendar/format';
import type { Plan } from '../../../domain/coach/plan/plan';
import { describeDose } from '../../../domain/coach/workouts/describeDose';
import { sessionDay } from '../../../domain/logbook/localTime';
import { sportOf } from '../../../domain/logbook/session';
import { conditionOf } from '../../../domain/profile/condition';
import { formatGrade, gradeScaleOf } from '../../../domain/units/grades';
import { type Asker, type Training } from './training';

/**
 * All that the provider is sent besides the conversation. Each field is named, so
 * that a new one in a record is never sent unnoticed.
 */
export function trainingContext(
  { profile, healthCheck, timeZone, today }: Asker,
  { assessment, plan, sessions }: Training,
): object {
  return {
    today: `${formatWeekday(today)} ${today}`,
    profile: {
      age: conditionOf(profile, healthCheck, today).age,
      sports: profile.sports,
      goal: profile.goal,
      targetDate: profile.targetDate,
      units: profile.units,
    },
    healthCheck: healthCheck?.status,
    assessment: assessment && {
      date: calendarIn(timeZone)(assessment.takenAt),
      results: assessment.results,
      scoresOutOf100: assessment.axisScores,
      levelOutOf5: assessment.level,
    },
    cycle: plan && describePlan(plan),
    sessions: sessions.map(session => ({
      date: sessionDay(session),
      sport: sportOf(session),
      workout: session.workoutTitle,
      place: session.placeName,
      ...amountsOf(totalsOf([session]), profile.units),
      hardestGrade:
        session.hardestGrade &&
        formatGrade(session.hardestGrade, gradeScaleOf(profile)),
      effortOutOf10: session.rpe,
      notes: session.notes,
    })),
  };
}

function describePlan({ cycle, workouts, next }: Plan): object {
  return {
    state: cycle.state,
    intensityPercent: Math.round(cycle.intensityFactor * 100),
    equipment: cycle.equipment,
    reassessment: cycle.nextReassessment,
    workouts: workouts.map(({ week, title, state, date, easings, rpe }) =>
      state === 'planned'
        ? { week, title, date, easedFor: easings }
        : { week, title, state, effortOutOf10: rpe },
    ),
    nextWorkout: next?.exercises.map(
      exercise => `${exercise.name}: ${describeDose(exercise)}`,
    ),
  };
}
