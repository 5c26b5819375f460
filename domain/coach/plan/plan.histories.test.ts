import fc from 'fast-check';
import { between, plans, sampleOf } from '../../../__tests__/support/anyPlan';
import {
  after,
  on,
  withOuting,
  withSessions,
  withSkipped,
} from '../../../__tests__/support/plans';
import { afterPlaying } from '../../../dev/simulatePlans';
import { addDays } from '../../calendar/days';
import { goalOf } from '../objective/goal';
import { agendaOf } from './agenda';
import { changeGoal } from './changeGoal';
import { withChoices } from './cycle';
import { rereadPlan } from './plan';
import { doneCount, upcomingWorkouts } from './progress';
import {
  changeTrainingDays,
  daysToMoveTo,
  moveToDay,
  pausePlan,
  resumePlan,
  shiftAfterIllness,
  shiftPlan,
} from './reschedule';
import { isTargetDay } from './target';

const plannedOf = plan =>
  plan.workouts.filter(({ state }) => state === 'planned');
const pick = (items, number) => items[number % items.length];

/** Each takes the plan, one of its first planned workouts, and a number to choose by. */
const ACTIONS = {
  wait: (plan, _, number) => on(addDays(plan.today, 1 + (number % 9)), plan),
  play: (plan, workout, number) =>
    afterPlaying(plan, { ...workout, date: plan.today }, 1 + (number % 10)),
  skip: withSkipped,
  putBack(plan) {
    const workouts = plan.history.workouts.filter(
      ({ state }) => state !== 'skipped',
    );
    return on(plan.today, { ...plan, history: { ...plan.history, workouts } });
  },
  deleteSession(plan, _, number) {
    const { sessions } = plan.history;
    return withSessions(
      plan,
      sessions.filter(session => session !== pick(sessions, number)),
    );
  },
  logOuting: (plan, _, number) =>
    withOuting(plan, plan.today, {
      type: 'hike',
      durationMin: 30 + number * 4,
      rpe: 9,
    }),
  countOuting: (plan, { id }) =>
    withOuting(plan, plan.today, {
      type: 'run',
      durationMin: 80,
      workoutId: id,
    }),
  move: (plan, workout, number) =>
    after(
      moveToDay,
      plan,
      workout,
      pick(daysToMoveTo(plan, workout), number) ?? workout.date,
    ),
  shorten: (plan, { id }) =>
    rereadPlan(plan, withChoices(plan.cycle, id, { limitMin: 20 })),
  shift: plan => after(shiftPlan, plan),
  wasIll: plan => after(shiftAfterIllness, plan),
  pause: (plan, _, number) => after(pausePlan, plan, number % 2 === 0),
  resume: plan => after(resumePlan, plan),
  changeDays(plan, _, number) {
    const trainingDays = pick(
      [
        [1, 2, 3],
        [2, 4, 7],
        [5, 6, 7],
        [1, 4, 6],
      ],
      number,
    );
    return after(changeTrainingDays, plan, {
      trainingDays,
      longDay: pick(trainingDays, number),
    });
  },
  changeTarget: (plan, _, number) =>
    after(changeGoal, plan, {
      ...goalOf(plan.cycle),
      targetDate: addDays(plan.today, 1 + number),
    }),
};

const steps = fc.array(
  fc.tuple(
    fc.constantFrom('wait', 'wait', ...Object.keys(ACTIONS)),
    between(0, 100),
  ),
  {
    minLength: 15,
    maxLength: 25,
  },
);

function faultsOf(plan) {
  const dates = plannedOf(plan).map(({ date }) => date);
  const rows = agendaOf(plan).flatMap(({ entries }) => entries);
  const rules = {
    'planned workouts are in date order, one to a day': dates.every(
      (date, index) => index === 0 || date > dates[index - 1],
    ),
    'the rows on screen are in date order': rows.every(
      ({ date }, index) => index === 0 || date >= rows[index - 1].date,
    ),
    'every workout has a row':
      rows.filter(({ kind }) => kind === 'workout').length ===
      plan.cycle.weeks * 3,
    'the target’s days are free': !dates.some(date =>
      isTargetDay(plan.cycle, date),
    ),
    'the reassessment comes last': upcomingWorkouts(plan).every(
      ({ date }) => date < plan.reassessOn,
    ),
    'every play is done': doneCount(plan) === plan.plays.length,
    'every workout has a length': plan.workouts.every(
      ({ minutes }) => Number.isInteger(minutes) && minutes > 0,
    ),
  };
  return Object.keys(rules).filter(rule => !rules[rule]);
}

it('stays sound after every step of any history of actions', () => {
  sampleOf(fc.tuple(plans, steps), 0.25).forEach(([first, history]) => {
    let plan = first;
    for (const [action, number] of history) {
      const workout = pick(plannedOf(plan).slice(0, 5), number);
      plan = workout ? ACTIONS[action](plan, workout, number) : plan;

      expect(faultsOf(plan)).toEqual([]);
    }
  });
});
