import { openingSuggestions } from './suggestions';

it.each([
  ['a new member', {}, 'my first assessment'],
  ['a very hard workout', { lastEffort: 9 }, 'ease off'],
  ['an easy workout', { lastEffort: 3 }, 'train harder'],
  ['a paused cycle', { cycle: { state: 'paused' } }, 'after my pause'],
  [
    'a weak axis',
    { assessment: { axisScores: { core: 60, finger: 20 } } },
    'my finger endurance',
  ],
])('opens with a question that suits %s', (_what, state, words) => {
  expect(openingSuggestions(state)[0]).toContain(words);
});
