import { touchesHealth } from './safety';

it.each([
  'My elbow ACHES after pull-ups',
  'I think I tore a pulley',
  'rolled my ankle on the descent',
  'Is Diamox worth taking?',
  'I get light-headed above 3,000 m',
  'Can I train while pregnant?',
])('finds injury or medicine in “%s”', text => {
  expect(touchesHealth(text)).toBe(true);
});

it.each([
  'Should I back off this week?',
  'I’ll be climbing in Spain',
  'How steep should the hill be?',
  'Which pillow for a bivouac?',
  'What number of reps is best?',
])('finds none in “%s”', text => {
  expect(touchesHealth(text)).toBe(false);
});
