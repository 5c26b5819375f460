import { formatGrade, gradesOf, kindOfGrade, stepGrade } from './grades';

it.each([
  ['6b+', 'route', '5.10d'],
  ['6B+', 'boulder', 'V4'],
  ['5+', 'boulder', 'V2'],
])('knows %s as a %s, and as %s in America', (grade, kind, american) => {
  expect([kindOfGrade(grade), formatGrade(grade, 'american')]).toEqual([
    kind,
    american,
  ]);
});

it('offers each V grade once', () => {
  const names = gradesOf('boulder', 'american').map(grade =>
    formatGrade(grade, 'american'),
  );

  expect(names).toEqual([
    'VB',
    ...Array.from({ length: 18 }, (_, number) => `V${number}`),
  ]);
});

it.each([
  ['6c', 1, '6c+'],
  ['7a', -3, '6b+'],
  ['6c/+', -1, '6c'],
  ['4', -5, '3'],
  ['6B', 0, '6B'],
])('steps from %s by %i to %s', (grade, steps, reached) => {
  expect(stepGrade(grade, steps)).toBe(reached);
});
