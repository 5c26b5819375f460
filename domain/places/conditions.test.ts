import { addDays } from '../calendar/days';
import {
  currentConditions,
  describeAge,
  sumUpVisits,
  withoutVisit,
  withVisit,
} from './conditions';

const TODAY = '2027-07-20';
const ago = days => addDays(TODAY, -days);
const visit = (days, found) => ({ day: ago(days), ...found });

it('takes the latest finding of each aspect', () => {
  const conditions = sumUpVisits([
    visit(1, { water: 'dry' }),
    visit(9, { water: 'flowing', snow: 'snow' }),
  ]);

  expect(conditions).toEqual({
    water: { finding: 'dry', day: ago(1), members: 1 },
    snow: { finding: 'snow', day: ago(9), members: 1 },
  });
});

it('counts those who found the same within a week of the latest', () => {
  const visits = [3, 9, 10].map(days => visit(days, { water: 'flowing' }));

  expect(sumUpVisits(visits).water.members).toBe(2);
});

it('shows a finding for 90 days and no longer', () => {
  const conditions = sumUpVisits([
    visit(90, { water: 'dry' }),
    visit(91, { snow: 'snow' }),
  ]);

  expect(Object.keys(currentConditions(conditions, TODAY))).toEqual(['water']);
});

describe('the member’s own visit', () => {
  const own = visit(2, { water: 'dry' });

  it('replaces an older finding', () => {
    const older = sumUpVisits([visit(5, { water: 'flowing' })]);

    expect(withVisit(older, own).water.finding).toBe('dry');
  });

  it('gives way to a later one', () => {
    const later = sumUpVisits([visit(1, { water: 'flowing' })]);

    expect(withVisit(later, own)).toEqual(later);
  });

  it('is not counted twice', () => {
    const counted = sumUpVisits([own, visit(3, { water: 'dry' })]);

    expect(withVisit(counted, own).water.members).toBe(2);
  });

  it('leaves nothing when it is withdrawn', () => {
    expect(withoutVisit(sumUpVisits([own]), own)).toEqual({});
  });
});

it.each([
  [-1, 'today'],
  [1, 'yesterday'],
  [13, '13 days ago'],
  [40, '6 weeks ago'],
])('says of an age of %d days “%s”', (days, words) => {
  expect(describeAge(ago(days), TODAY)).toBe(words);
});
