import {
  idsOf,
  longDaysOf,
  mainWork,
  secondsOfWork,
  weekOf,
  withOuting,
} from '../../../__tests__/support/plans';
import { WITH_OBJECTIVES } from '../../../dev/samplePlans';
import { samplePlan, workoutsToTarget } from '../../../dev/simulatePlans';
import { formatWeekday } from '../../calendar/format';
import { gradeStandingOf } from '../objective/grades';
import { EXERCISES } from '../workouts/library';
import { minutesOnFoot } from '../workouts/sessionType';
import { describeShortfall } from './describe';
import { largestOf } from './outings';
import { readinessOf } from './readiness';

const lived = sample => workoutsToTarget(samplePlan(sample));
const minutesOf = workouts =>
  longDaysOf(workouts).map(({ minutes }) => minutes);

describe('the trail runner, 16 weeks from 50 km', () => {
  const plan = samplePlan(WITH_OBJECTIVES.ultraRunner);
  const workouts = workoutsToTarget(plan);

  it('grows evenly from 100 minutes to four hours, across two cycles', () => {
    expect(minutesOf(workouts).slice(0, 15)).toEqual([
      108, 117, 127, 89, 138, 149, 161, 113, 174, 189, 205, 144, 222, 240, 90,
    ]);
  });

  it('peaks at 60% of the race’s ascent', () => {
    expect(largestOf(longDaysOf(workouts)).ascentM).toBe(1800);
  });

  it('is shown that whole road on the first day', () => {
    expect(minutesOf(plan.road.days)).toEqual(minutesOf(workouts));
  });

  it('is on course', () => {
    expect(readinessOf(plan).isOnCourse).toBe(true);
  });

  it('runs long on the same weekday in both cycles', () => {
    const days = workouts
      .filter(({ longDay }) => longDay)
      .map(({ date }) => formatWeekday(date));

    expect(new Set(days)).toEqual(new Set(['Saturday']));
  });

  it('does not go back to week 1’s doses in the second cycle', () => {
    const [first, second] = workouts.filter(
      ({ week, day }) => week === 1 && day === 1,
    );

    expect(secondsOfWork([second])).toBeGreaterThan(
      secondsOfWork([first]) * 1.1,
    );
  });

  it('has a midweek run of over an hour from the start', () => {
    expect(minutesOnFoot(workouts[1].exercises)).toBeGreaterThan(60);
  });
});

describe('the same race in six weeks, from 50 minutes', () => {
  const sample = WITH_OBJECTIVES.hurriedRunner;

  it('is not hurried', () => {
    expect(minutesOf(lived(sample)).slice(0, 5)).toEqual([55, 60, 66, 46, 33]);
  });

  it('says what it reaches, and how many more weeks would do', () => {
    expect(
      describeShortfall(readinessOf(samplePlan(sample)), 'metric'),
    ).toMatch(
      /^The plan reaches 1 h 06, 300 m, which is not enough.* \d+ more weeks/,
    );
  });

  it('is on course once it is given those weeks', () => {
    const { weeksShort } = readinessOf(samplePlan(sample));

    const later = samplePlan({
      ...sample,
      daysToTarget: sample.daysToTarget + weeksShort * 7,
    });

    expect(readinessOf(later).isOnCourse).toBe(true);
  });
});

describe('the mountaineer, 12 weeks from a summit', () => {
  const days = longDaysOf(lived(WITH_OBJECTIVES.summiteer));

  it('starts just above three hours and 600 m', () => {
    expect(days[0]).toEqual({
      gait: 'walk',
      minutes: 200,
      ascentM: 660,
      packKg: 2,
    });
  });

  it('peaks two weeks out, at seven hours with the full pack', () => {
    expect(days[9]).toEqual({
      gait: 'walk',
      minutes: 420,
      ascentM: 1050,
      packKg: 8,
    });
  });

  it('only loosens the legs on the day before', () => {
    expect(days[11]).toEqual({
      gait: 'walk',
      minutes: 25,
      ascentM: 0,
      packKg: 0,
    });
  });
});

describe('the hiker of 58 with an advisory', () => {
  const { objective } = WITH_OBJECTIVES.carefulHiker;
  const workouts = lived({
    ...WITH_OBJECTIVES.carefulHiker,
    objective: { ...objective, packKg: 7 },
  });

  it('grows by a tenth at most', () => {
    expect(minutesOf(workouts).slice(0, 3)).toEqual([66, 72, 79]);
  });

  it('never carries a load', () => {
    expect(mainWork(workouts).filter(({ addedKg }) => addedKg)).toEqual([]);
  });
});

describe('the climber, from 7a to 7b', () => {
  const plan = samplePlan(WITH_OBJECTIVES.wallClimber);

  it('climbs for volume, then at the limit, then on the target', () => {
    expect([1, 5, 9].map(week => weekOf(plan, week)[2].title)).toEqual([
      'Climbing mileage',
      'Limit bouldering',
      'Attempts at your target',
    ]);
  });

  it('runs or walks once a week at most', () => {
    const weeks = plan.workouts
      .filter(({ exercises }) => minutesOnFoot(exercises) > 0)
      .map(({ week }) => week);

    expect(weeks).toEqual([...new Set(weeks)]);
  });

  it('has the target within reach', () => {
    expect(gradeStandingOf(plan)).toMatchObject({
      hardest: '7a',
      target: '7b',
      weeksShort: 0,
    });
  });

  it('moves up with a harder route in the logbook', () => {
    const climbed = withOuting(plan, '2027-01-05', {
      type: 'climb',
      durationMin: 90,
      hardestGrade: '7a+',
    });

    expect(gradeStandingOf(climbed).hardest).toBe('7a+');
  });
});

it('asks nothing but a bar of the new climber', () => {
  const needed = idsOf(lived(WITH_OBJECTIVES.newClimber)).flatMap(
    id => EXERCISES[id].equipment ?? [],
  );

  expect(new Set(needed)).toEqual(new Set(['bar']));
});
