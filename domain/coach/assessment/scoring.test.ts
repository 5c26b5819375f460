import { rankAxes, scoreAssessment } from './scoring';

it('scores each result against its reference', () => {
  const scores = scoreAssessment({
    pullUps: 10,
    deadHangSec: 60,
    plankSec: 120,
    runM: 2400,
    recoveryBpm: 140,
  });

  expect(scores).toEqual({
    axisScores: {
      strength: 50,
      finger: 50,
      core: 50,
      endurance: 75,
      recovery: 50,
    },
    level: 3,
  });
});

it.each([
  [85, 100],
  [190, 0],
])(
  'keeps a recovery of %i bpm within the scale, at %i',
  (recoveryBpm, score) => {
    expect(scoreAssessment({ recoveryBpm }).axisScores.recovery).toBe(score);
  },
);

it('rounds half a point up', () => {
  expect(scoreAssessment({ deadHangSec: 69 }).axisScores.finger).toBe(58);
});

it('counts no pull-ups as a result, at level 1', () => {
  expect(scoreAssessment({ pullUps: 0 })).toEqual({
    axisScores: { strength: 0 },
    level: 1,
  });
});

it('leaves untested axes out of the level', () => {
  expect(scoreAssessment({ plankSec: 240, runM: 3200 }).level).toBe(5);
});

it('ranks equal scores in the order of the axes', () => {
  expect(rankAxes({ recovery: 50, core: 50, strength: 70 })).toEqual([
    'core',
    'recovery',
    'strength',
  ]);
});
