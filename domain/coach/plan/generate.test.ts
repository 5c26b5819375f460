import { SAMPLES } from '../../../dev/samplePlans';
import { addDays, startOfDay } from '../../calendar/days';
import { assess } from '../assessment/assessment';
import { generateCycle } from './generate';

const TODAY = '2027-01-04';

function aCycle({
  testedOn = '2027-01-01',
  results = SAMPLES.climber.results,
  targetDate,
  earlierCycles = [],
} = {}) {
  return generateCycle({
    id: 'cycle',
    now: startOfDay(TODAY),
    profile: {
      goal: 'A ridge',
      sports: ['climbing'],
      goalSport: 'climbing',
      targetDate,
    },
    assessment: { takenAt: startOfDay(testedOn), ...assess(results) },
    earlierCycles,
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

it('keeps the training days that the member chose before', () => {
  const earlier = {
    ...aCycle(),
    trainingDays: [2, 4, 7],
    changes: [{ kind: 'days' }],
  };

  expect(aCycle({ earlierCycles: [earlier] }).trainingDays).toEqual([2, 4, 7]);
});
