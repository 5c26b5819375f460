import { at, main, working } from '../../../__tests__/support/runs';
import { backOneSet, endEarly, endSetEarly } from './controls';
import { correctLastSet } from './corrections';
import { endStep } from './run';

const running = working(main('easyRun', 1, 7200), main('plank', 1, 30));

it('keeps a finished run when the member goes back to it', () => {
  const back = backOneSet(endStep(running, at(7200)), at(7205));

  expect(endEarly(back, at(7210)).done).toMatchObject([{ seconds: 7200 }]);
});

it('keeps a run under way when Back is tapped', () => {
  const back = backOneSet(running, at(6000));

  expect(endEarly(back, at(6010)).done).toMatchObject([{ seconds: 6000 }]);
});

it('keeps a corrected load when its set is done again', () => {
  const hanging = working({ ...main('maxHang', 3, 10), addedKg: 5 });
  const corrected = correctLastSet(endStep(hanging, at(10)), { addedKg: 3 });

  const again = endStep(backOneSet(corrected, at(20)), at(30));

  expect(endStep(again, at(40)).done).toMatchObject([{ addedKg: 3 }]);
});

it('counts a two-sided set for its shorter side', () => {
  const changingSides = endSetEarly(working(main('sidePlank', 1, 30)), at(10));

  const finished = endStep(endStep(changingSides, at(15)), at(45));

  expect(finished.done).toMatchObject([{ seconds: 10 }]);
});
