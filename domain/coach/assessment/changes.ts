import { formatCount, formatQuantity } from '../../units/format';
import type { Units } from '../../units/quantities';
import type { Assessment } from './assessment';
import { TESTS } from './fitnessTests';
import { AXES, TEST_OF_AXIS, type Axis, type TestKey } from './scoring';

export interface ResultChange {
  axis: Axis;
  verdict: 'better' | 'same' | 'worse';
  /** "Up 12 s", or "Down 4 bpm" */
  label: string;
}

/** Told in each test's own unit, because a score stops at 100 and a result does not. */
export function resultChanges(
  before: Assessment,
  after: Assessment,
  units: Units,
): ResultChange[] {
  return AXES.flatMap(axis => {
    const test = TEST_OF_AXIS[axis];
    const was = before.results[test];
    const is = after.results[test];
    return was === undefined || is === undefined || !after.tested.includes(test)
      ? []
      : [{ axis, ...describeChange(test, is - was, units) }];
  });
}

function describeChange(
  test: TestKey,
  gain: number,
  units: Units,
): Omit<ResultChange, 'axis'> {
  if (gain === 0) {
    return { verdict: 'same', label: 'Same' };
  }
  const isBetter = test === 'recoveryBpm' ? gain < 0 : gain > 0;
  const amount =
    test === 'pullUps'
      ? formatCount(Math.abs(gain), 'rep')
      : formatQuantity(Math.abs(gain), TESTS[test].measure.quantity, units);
  return {
    verdict: isBetter ? 'better' : 'worse',
    label: `${gain > 0 ? 'Up' : 'Down'} ${amount}`,
  };
}
