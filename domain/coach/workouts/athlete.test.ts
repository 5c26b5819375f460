import { aClimber } from '../../../__tests__/support/workouts';
import { EQUIPMENT } from '../plan/cycle';
import { isAllowed } from './athlete';
import { DISCOVERY_EXERCISES } from './discoverySession';

const equipped = { ...aClimber(), equipment: EQUIPMENT };
const mostLimited = {
  ...equipped,
  results: {},
  equipment: [],
  age: 14,
  hasAdvisory: true,
};

it.each(['edgeRepeaters', 'packPullUp', 'packUphill'])(
  'keeps %s from someone who may be under 18',
  id => {
    expect(isAllowed(id, { ...equipped, age: 19 })).toBe(true);
    expect(isAllowed(id, { ...equipped, age: 18 })).toBe(false);
  },
);

it.each(['longIntervals', 'hillRepeats', 'packStepUp'])(
  'keeps %s from someone with an advisory',
  id => {
    expect(isAllowed(id, equipped)).toBe(true);
    expect(isAllowed(id, { ...equipped, hasAdvisory: true })).toBe(false);
  },
);

it('needs every piece of an exercise’s equipment', () => {
  expect(isAllowed('packPullUp', { ...equipped, equipment: ['pack'] })).toBe(
    false,
  );
});

it.each([
  ['knees', 'lowStepUp'],
  ['back', 'packUphill'],
  ['shoulders', 'pullUp'],
  ['fingers', 'edgeRepeaters'],
])('spares sore %s the %s', (area, id) => {
  expect(isAllowed(id, equipped)).toBe(true);
  expect(isAllowed(id, { ...equipped, goEasyOn: [area] })).toBe(false);
});

it('lets anyone do the five exercises of the discovery session', () => {
  const allowed = DISCOVERY_EXERCISES.filter(({ exerciseId }) =>
    isAllowed(exerciseId, mostLimited),
  );

  expect(allowed).toHaveLength(5);
});
