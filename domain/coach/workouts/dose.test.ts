import { aClimber } from '../../../__tests__/support/workouts';
import { describeDose } from './describeDose';
import { prescribe } from './dose';

function doseOf(id, results, share = 1) {
  return describeDose(
    prescribe({ id }, { ...aClimber(), results }, { share, isDeload: false }),
  );
}

it('gives four sets of pull-ups at 60% of the test', () => {
  expect(doseOf('pullUp', { pullUps: 10 })).toBe('4 × 6 reps');
});

it('gives singles to someone with under five pull-ups', () => {
  expect(doseOf('pullUp', { pullUps: 4 })).toBe('4 × 1 rep');
});

it('gives four hangs at half of the test', () => {
  expect(doseOf('barHang', { deadHangSec: 60 })).toBe('4 × 30 s');
});

it('gives three planks at half of the test', () => {
  expect(doseOf('plank', { plankSec: 120 })).toBe('3 × 60 s');
});

it('adds a set where a longer one would pass the cap', () => {
  expect(doseOf('pullUp', { pullUps: 10 }, 1.2 * 1.3)).toBe('5 × 7 reps');
});

it('starts an unmeasured movement from its beginner dose', () => {
  expect(doseOf('squat', { pullUps: 30 })).toBe('3 × 12 reps');
});
