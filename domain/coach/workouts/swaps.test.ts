import { aPlan } from '../../../__tests__/support/plans';
import { withSize } from './dose';
import { swapsFor } from './swaps';

function easierThan(id, sets, amount) {
  const plan = aPlan();
  return swapsFor(plan, plan.next, withSize(id, 'main', { sets, amount }))[0]
    .exercise;
}

it('gives no more sets than it replaces', () => {
  expect(easierThan('barHang', 2, 25)).toMatchObject({
    exerciseId: 'assistedHang',
    sets: 2,
  });
});

it('gives a steady run the time of the repeats that are left', () => {
  expect(easierThan('hillRepeats', 2, 60)).toMatchObject({
    exerciseId: 'trailRun',
    durationSec: 2 * (60 + 120),
  });
});

it('fits run-walk into the last minutes of a run', () => {
  expect(easierThan('easyRun', 1, 300)).toMatchObject({
    exerciseId: 'runWalk',
    sets: 2,
  });
});
