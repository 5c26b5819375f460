import { reducedSize } from './photo';

it.each([
  [4000, 3000, 1600, 1200],
  [3000, 4000, 1200, 1600],
  [800, 600, 800, 600],
  [16_000, 2, 1600, 1],
])('uploads %i × %i as %i × %i', (width, height, ...reduced) => {
  expect(Object.values(reducedSize({ width, height }))).toEqual(reduced);
});
