import { after, aPlan, withOuting } from '../../../__tests__/support/plans';
import { WITH_OBJECTIVES } from '../../../dev/samplePlans';
import { samplePlan } from '../../../dev/simulatePlans';
import { atTimeOfDay } from '../../calendar/days';
import { asPlannedBefore, detailsAsPlanned, workoutFitting } from './counting';
import { pausePlan } from './reschedule';

// Monday: legs and a run. Wednesday: grip and an easy run. Saturday 9 January: the long run.
const runner = samplePlan(WITH_OBJECTIVES.ultraRunner);

function fitOf(day, outing, plan = runner) {
  const logged = withOuting(plan, day, outing);
  return workoutFitting(logged, logged.history.sessions.at(-1))?.date;
}

it('offers a mountain day as that day’s long run', () => {
  expect(fitOf('2027-01-09', { type: 'hike', durationMin: 360, rpe: 9 })).toBe(
    '2027-01-09',
  );
});

it('offers a run as the one that was missed the day before', () => {
  expect(fitOf('2027-01-07', { type: 'run', durationMin: 70 })).toBe(
    '2027-01-06',
  );
});

it('offers nothing more than three days away', () => {
  expect(
    fitOf('2027-01-05', { type: 'hike', durationMin: 360 }),
  ).toBeUndefined();
});

it('offers nothing for another kind of outing', () => {
  expect(
    fitOf('2027-01-09', { type: 'climb', durationMin: 120 }),
  ).toBeUndefined();
});

it('does not offer a stroll as a long day', () => {
  expect(
    fitOf('2027-01-09', { type: 'hike', durationMin: 20 }),
  ).toBeUndefined();
});

it('does not offer a ride as a strength workout', () => {
  const ride = {
    type: 'training',
    sportName: 'Ride',
    durationMin: 40,
    distanceKm: 18,
  };

  expect(fitOf('2027-01-04', ride, aPlan())).toBeUndefined();
});

it('offers nothing while the cycle is paused', () => {
  expect(
    fitOf(
      '2027-01-09',
      { type: 'run', durationMin: 110 },
      after(pausePlan, runner, false),
    ),
  ).toBeUndefined();
});

it('keeps what was planned before the outing itself eased it', () => {
  const plan = withOuting(runner, '2027-01-09', {
    id: 'big',
    type: 'hike',
    durationMin: 360,
    rpe: 9,
  });

  expect(asPlannedBefore(plan, 'big', plan.next.id).minutes).toBe(108);
});

it('fills in a start that lets the outing end by now', () => {
  const now = atTimeOfDay('2027-01-09', { hours: 10, minutes: 0 });

  expect(detailsAsPlanned(runner.workouts[2], now)).toEqual({
    type: 'run',
    startedAt: now - 108 * 60_000,
    durationMin: 108,
    elevationGainM: expect.any(Number),
  });
});

it('offers a climb as the circuit of a climber with no wall', () => {
  const climber = samplePlan(WITH_OBJECTIVES.newClimber);

  expect(fitOf('2027-01-08', { type: 'climb', durationMin: 90 }, climber)).toBe(
    '2027-01-08',
  );
});
