import { weekOf, withOuting } from '../../../__tests__/support/plans';
import { WITH_OBJECTIVES } from '../../../dev/samplePlans';
import { samplePlan } from '../../../dev/simulatePlans';
import { sumBy } from '../../lists';
import { minutesOnFoot } from '../workouts/sessionType';
import { agendaOf } from './agenda';

const runner = samplePlan(WITH_OBJECTIVES.ultraRunner);
const kindsIn = week => week.entries.map(({ kind }) => kind);

it('shows the member’s own outing between the week’s workouts', () => {
  const plan = withOuting(runner, '2027-01-05', {
    type: 'climb',
    durationMin: 90,
  });

  expect(kindsIn(agendaOf(plan)[0])).toEqual([
    'workout',
    'own',
    'workout',
    'workout',
  ]);
});

it('gives the target its own row', () => {
  expect(
    kindsIn(agendaOf(samplePlan(WITH_OBJECTIVES.summiteer)).at(-1)),
  ).toContain('target');
});

it('suggests a second day’s walk in the two peak weeks of a two-day objective', () => {
  const weeks = agendaOf(samplePlan(WITH_OBJECTIVES.summiteer));

  expect(
    weeks
      .filter(week => kindsIn(week).includes('dayAfter'))
      .map(({ week }) => week),
  ).toEqual([9, 10]);
});

describe('the rest of a usual week of five hours', () => {
  const weeks = agendaOf(runner);

  it('shows as easy time of the member’s own', () => {
    const inWorkouts = sumBy(weekOf(runner, 1), ({ exercises }) =>
      minutesOnFoot(exercises),
    );

    expect(Math.abs(inWorkouts + weeks[0].ownTime.minutes - 300)).toBeLessThan(
      15,
    );
  });

  it('is smaller in a deload', () => {
    expect(weeks[3].ownTime.minutes / weeks[2].ownTime.minutes).toBeCloseTo(
      0.7,
      1,
    );
  });

  it('is filled by what the member logs', () => {
    const plan = withOuting(runner, '2027-01-05', {
      type: 'run',
      durationMin: 40,
    });

    expect(agendaOf(plan)[0].ownTime.loggedMin).toBe(40);
  });
});
