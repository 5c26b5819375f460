import { isCurrent, withResult } from './draft';

it('keeps a result for a week from the day that it was entered', () => {
  const draft = withResult(
    { startedOn: '2027-01-01', results: {} },
    'pullUps',
    8,
    '2027-01-08',
  );

  expect(isCurrent(draft, '2027-01-15')).toBe(true);
});
