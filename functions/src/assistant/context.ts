import { amountsOf } from '../../../domain/assistant/figures';
import type { ChatRequest } from '../../../domain/assistant/requests';
import { calendarIn } from '../../../domain/assistant/timeZone';
import { formatWeekday } from '../../../domain/calendar/format';
import { readPlan, type Plan } from '../../../domain/coach/plan/plan';
import { describeDose } from '../../../domain/coach/workouts/describeDose';
import { sessionTitle } from '../../../domain/logbook/session';
import { conditionOf } from '../../../domain/profile/condition';
import type { Training } from './training';

/**
 * All that the provider is sent with a question. Each field is named, so that a
 * new one in a record is never sent unnoticed.
 */
export function chatContext(training: Training, request: ChatRequest): object {
  const { profile, healthCheck, assessment, cycle, workouts } = training;
  const calendar = calendarIn(request.timeZone);
  const today = calendar(Date.now());
  const condition = conditionOf(profile, healthCheck, today);
  const plan = cycle && readPlan(cycle, workouts, condition, today);

  return {
    today: `${formatWeekday(today)} ${today}`,
    profile: {
      age: condition.age,
      sports: profile.sports,
      goal: profile.goal,
      targetDate: profile.targetDate,
      units: profile.units,
    },
    healthCheck: healthCheck?.status,
    assessment: assessment && {
      date: calendar(assessment.takenAt),
      results: assessment.results,
      scoresOutOf100: assessment.axisScores,
      levelOutOf5: assessment.level,
    },
    cycle: plan && describePlan(plan),
    sessions: training.sessions.map(session => ({
      date: calendar(session.startedAt),
      title: sessionTitle(session),
      ...amountsOf([session], profile.units),
      effortOutOf10: session.rpe,
      notes: session.notes,
    })),
    conversation: training.conversation.map(({ role, text }) => ({
      role,
      text,
    })),
    question: request.text,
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
