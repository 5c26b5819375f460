import { assess } from './assessment';
import { resultChanges } from './changes';
import { resultsToSave } from './draft';
import { latestAssessment, orderAfter } from './history';

const YEAR = 365 * 86_400_000;

function taken(takenAt, entered, previous) {
  return {
    takenAt,
    orderedAt: orderAfter(previous, takenAt),
    ...assess(entered, previous),
  };
}

it('puts a later assessment after one whose clock ran a year ahead', () => {
  const ahead = taken(2 * YEAR, { pullUps: 5 });
  const later = taken(YEAR, { pullUps: 8 }, ahead);

  expect(latestAssessment([later, ahead]).results.pullUps).toBe(8);
});

it('orders by the clock two that phones took apart after it', () => {
  const ahead = taken(2 * YEAR, { pullUps: 5 });
  const apart = [
    taken(YEAR + 1, { pullUps: 9 }, ahead),
    taken(YEAR, { pullUps: 8 }, ahead),
  ];

  expect(latestAssessment([...apart, ahead]).results.pullUps).toBe(9);
});

describe('a result that was kept from before', () => {
  const mistyped = taken(1, { pullUps: 100, plankSec: 60 });
  const withoutBar = taken(2, { plankSec: 70 }, mistyped);

  it('follows a correction', () => {
    const corrected = taken(1, { pullUps: 10, plankSec: 60 });

    expect(latestAssessment([corrected, withoutBar]).axisScores.strength).toBe(
      50,
    );
  });

  it('goes when its assessment is deleted', () => {
    expect(latestAssessment([withoutBar]).results).toEqual({ plankSec: 70 });
  });
});

it('does not score pull-ups that were typed before choosing "No bar"', () => {
  expect(
    resultsToSave({
      battery: 'noBar',
      results: { pullUps: 100, plankSec: 60 },
    }),
  ).toEqual({ plankSec: 60 });
});

it('shows a recovery from 92 to 88 bpm as a gain, although both score 100', () => {
  const before = taken(1, { recoveryBpm: 92 });

  expect(
    resultChanges(before, taken(2, { recoveryBpm: 88 }, before), 'metric'),
  ).toEqual([{ axis: 'recovery', verdict: 'better', label: 'Down 4 bpm' }]);
});
