import { SAMPLES, WITH_OBJECTIVES } from '../../../dev/samplePlans';
import { addDays, startOfDay } from '../../calendar/days';
import { assess } from '../assessment/assessment';
import { openCycleOf } from './cycle';
import { generateCycle } from './generate';

const TODAY = '2027-01-04';

function aCycle({
  testedOn = '2027-01-01',
  results = SAMPLES.climber.results,
  targetDate,
  objective,
  ...request
} = {}) {
  return generateCycle({
    stamp: { id: 'cycle', at: startOfDay(TODAY) },
    profile: {
      goal: 'A ridge',
      sports: ['climbing'],
      goalSport: 'climbing',
      targetDate,
      objective,
    },
    condition: { age: 35, hasAdvisory: false },
    assessment: { takenAt: startOfDay(testedOn), ...assess(results) },
    earlierCycles: [],
    history: { workouts: [], sessions: [] },
    ...request,
  });
}

it.each([
  [-5, 6],
  [10, 4],
  [56, 8],
  [57, 9],
  [300, 12],
])('with a target in %i days lasts %i weeks', (days, weeks) => {
  expect(aCycle({ targetDate: addDays(TODAY, days) }).weeks).toBe(weeks);
});

it('trains on the first, third and fifth day of each week', () => {
  expect(aCycle().schedule.slice(0, 4)).toEqual([
    TODAY,
    '2027-01-06',
    '2027-01-08',
    '2027-01-11',
  ]);
});

it('starts tomorrow when the tests were taken today', () => {
  expect(aCycle({ testedOn: TODAY }).startDate).toBe('2027-01-05');
});

it('takes its equipment from the tests', () => {
  expect(
    aCycle({ results: { plankSec: 60, recoveryBpm: 120 } }).equipment,
  ).toEqual(['step']);
});

describe('with an objective of many hours', () => {
  const summit = {
    objective: WITH_OBJECTIVES.summiteer.objective,
    targetDate: '2027-03-28',
  };

  it('puts the long day at the weekend', () => {
    expect(aCycle(summit).longDay).toBe(6);
  });

  it('leaves it on a weekday that the member chose', () => {
    const chosen = { trainingDays: [1, 3, 5], longDay: 3 };

    expect(aCycle({ ...summit, chosen }).schedule[2]).toBe('2027-01-06');
  });

  it('trains for the objective’s sport', () => {
    expect(aCycle(summit)).toMatchObject({
      goalSport: 'hiking',
      sports: ['climbing', 'hiking'],
    });
  });

  it('is not named after it once its date has passed', () => {
    expect(aCycle({ ...summit, targetDate: '2027-01-01' })).toMatchObject({
      goal: 'Climbing fitness',
      objective: undefined,
    });
  });
});

describe('a later cycle', () => {
  const last = {
    ...aCycle(),
    turn: 2,
    trainingDays: [2, 4, 7],
    longDay: 7,
    equipment: ['step'],
  };

  it('keeps the days of the last, and its long day', () => {
    expect(aCycle({ earlierCycles: [last] })).toMatchObject({
      trainingDays: [2, 4, 7],
      longDay: 7,
    });
  });

  it('does not bring back a bar that was removed', () => {
    expect(aCycle({ earlierCycles: [last] }).equipment).toEqual(['step']);
  });

  it('follows the last one built, not one whose clock was a year ahead', () => {
    const ahead = { ...aCycle(), turn: 1, createdAt: startOfDay('2028-01-04') };

    expect(aCycle({ earlierCycles: [last, ahead] }).equipment).toEqual([
      'step',
    ]);
  });

  it('finds the long day of a cycle from release 1.0.0 in its schedule', () => {
    const released = {
      ...aCycle(),
      longDay: undefined,
      trainingDays: [5, 1, 3],
    };

    expect(aCycle({ earlierCycles: [released] }).longDay).toBe(5);
  });
});

it('replaces a cycle that was built with the clock a year ahead', () => {
  const early = aCycle({
    stamp: { id: 'early', at: startOfDay('2028-01-04') },
  });

  const next = aCycle({ earlierCycles: [early] });

  expect(openCycleOf([next, early])).toBe(next);
});

it('gives way to a newer cycle from a phone that had not seen it', () => {
  const newer = aCycle({ stamp: { id: 'newer', at: startOfDay(TODAY) + 1 } });

  expect(openCycleOf([newer, aCycle()])).toBe(newer);
});
