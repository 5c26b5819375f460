import { TESTS } from './fitnessTests';
import { readTestClock, testAlerts } from './testClock';

const stepTest = TESTS.recoveryBpm.timing;

it('starts the stopwatch after a five-second lead-in', () => {
  expect(readTestClock('stopwatch', 47_900)).toMatchObject({
    state: 'stopwatch',
    seconds: 42,
  });
});

it('keeps 96 beats a minute in the step test', () => {
  expect(readTestClock(stepTest, 65_000).beat).toBe(96);
});

it('gives a full minute to count the pulse', () => {
  expect(readTestClock(stepTest, 190_000)).toMatchObject({
    label: 'Count your pulse',
    seconds: 60,
  });
});

it('alerts at the end of the 12-minute run', () => {
  expect(testAlerts(TESTS.runM.timing, 0).at(-1)).toMatchObject({
    at: 725_000,
    title: 'Time’s up',
  });
});
