import { assess, describeLevel, hasLevelledUp } from './assessment';

const noBar = assess({ plankSec: 90, runM: 1200, recoveryBpm: 150 });

it('keeps the last result of a test that was left out', () => {
  expect(assess({ plankSec: 120 }, noBar)).toMatchObject({
    results: { plankSec: 120, runM: 1200 },
    tested: ['plankSec'],
  });
});

it('calls a level provisional while an axis is untested', () => {
  expect(describeLevel(noBar)).toBe('Provisional, from 3 of the 5 tests');
});

it('sees no level-up in adding two strong tests', () => {
  const full = assess({ pullUps: 20, deadHangSec: 120 }, noBar);

  expect(full.level).toBeGreaterThan(noBar.level);
  expect(hasLevelledUp(noBar, full)).toBe(false);
});

it('sees a level-up in better results on the same tests', () => {
  expect(hasLevelledUp(noBar, assess({ plankSec: 200 }, noBar))).toBe(true);
});
