import { amountsOf } from '../../../domain/assistant/figures';
import { totalsOf } from '../../../domain/assistant/tally';
import { calendarIn } from '../../../domain/assistant/timeZone';
import { formatWeekday } from '../../../domain/calendar/format';
import type { Easing } from '../../../domain/coach/plan/easing';
import type { Plan, ScheduledWorkout } from '../../../domain/coach/plan/plan';
import { measuresOf } from '../../../domain/coach/road/describe';
import {
  describeDose,
  describeTarget,
} from '../../../domain/coach/workouts/describeDose';
import { sessionDay } from '../../../domain/logbook/localTime';
import { sportOf } from '../../../domain/logbook/session';
import { conditionOf } from '../../../domain/profile/condition';
import type { Profile } from '../../../domain/profile/profile';
import { formatGrade, gradeScaleOf } from '../../../domain/units/grades';
import { aimFacts, readinessFacts } from './objectiveFacts';
import type { Asker, Training } from './training';

/** That a member was ill is health data, so the provider hears only of time off. */
const AFTER_ILLNESS: Easing[] = ['firstAfterIllness', 'secondAfterIllness'];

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
      ...aimFacts(profile, profile),
      units: profile.units,
    },
    healthCheck: healthCheck?.status,
    assessment: assessment && {
      date: calendarIn(timeZone)(assessment.takenAt),
      results: assessment.results,
      scoresOutOf100: assessment.axisScores,
      levelOutOf5: assessment.level,
    },
    cycle: plan && describePlan(plan, profile),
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

function describePlan(plan: Plan, profile: Profile): object {
  const { cycle, workouts, next, reassessOn } = plan;
  return {
    state: cycle.state,
    // The member may have changed the profile, and not yet the plan.
    builtFor: aimFacts(cycle, profile),
    readiness: readinessFacts(plan, profile),
    intensityPercent: Math.round(cycle.intensityFactor * 100),
    equipment: cycle.equipment,
    reassessment: reassessOn,
    workouts: workouts.map(workout => describeWorkout(workout, profile)),
    nextWorkout: next?.exercises.map(exercise => ({
      name: exercise.name,
      dose: describeDose(exercise),
      aim: describeTarget(exercise, profile.units, gradeScaleOf(profile)),
    })),
  };
}

function describeWorkout(
  { week, title, state, date, easings, longDay, rpe }: ScheduledWorkout,
  { units }: Profile,
): object {
  if (state !== 'planned') {
    return { week, title, state, effortOutOf10: rpe };
  }
  return {
    week,
    title,
    date,
    longDay: longDay && measuresOf(longDay, units),
    easedFor: easings.map(easing =>
      AFTER_ILLNESS.includes(easing) ? 'comeback' : easing,
    ),
  };
}
