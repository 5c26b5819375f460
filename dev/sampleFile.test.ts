import { sampleFrom } from './sampleFile';
import { SAMPLES } from './samplePlans';
import { samplePlan, workoutsToTarget } from './simulatePlans';

const RUNNER = {
  sport: 'trailRunning',
  age: 35,
  equipment: ['bar'],
  results: SAMPLES.trailRunner.results,
  daysToTarget: 112,
  objective: { distanceKm: 50, ascentM: 3000, packKg: 0 },
  longest: { minutes: 100, ascentM: 500 },
};

const workoutsFor = file =>
  workoutsToTarget(samplePlan(sampleFrom(JSON.stringify(file))));

it('gives a runner’s every workout up to the race, across cycles', () => {
  expect(workoutsFor(RUNNER)).toHaveLength(47);
});

it('gives one cycle for a file with no target, objective or longest outing', () => {
  const { sport, age, results } = RUNNER;

  expect(workoutsFor({ sport, age, results })).toHaveLength(18);
});

it('names what is wrong in a file', () => {
  expect(() => workoutsFor({ ...RUNNER, sport: 'golf' })).toThrow(
    /^sport must be one of/,
  );
});
