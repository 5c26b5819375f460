import { composeWorkout } from '../../domain/coach/workouts/compose';
import { plannedSet } from '../../domain/coach/workouts/doneSets';
import { mainWorkOf } from '../../domain/coach/workouts/workoutExercise';

export const FULL_LOAD = { share: 1, isDeload: false };

function adult(sport) {
  return {
    sports: [sport],
    goalSport: sport,
    equipment: ['bar', 'step'],
    age: 35,
    hasAdvisory: false,
  };
}

/** Weakest in strength, then in fingers. */
export function aRunner(differences = {}) {
  return {
    ...adult('trailRunning'),
    results: {
      pullUps: 2,
      deadHangSec: 30,
      plankSec: 150,
      runM: 3000,
      recoveryBpm: 95,
    },
    ...differences,
  };
}

/** Weakest in strength, then in fingers. */
export function aHiker(differences = {}) {
  return {
    ...adult('hiking'),
    results: {
      pullUps: 10,
      deadHangSec: 62,
      plankSec: 180,
      runM: 2200,
      recoveryBpm: 110,
    },
    ...differences,
  };
}

/** Weakest in endurance, then in recovery. */
export function aClimber(differences = {}) {
  return {
    ...adult('climbing'),
    results: {
      pullUps: 18,
      deadHangSec: 110,
      plankSec: 200,
      runM: 2000,
      recoveryBpm: 125,
    },
    equipment: ['bar', 'edge', 'wall', 'weights'],
    climbing: { present: '7a', target: '7b' },
    ...differences,
  };
}

export function workoutFor(athlete, slot = {}) {
  return composeWorkout(athlete, {
    week: 3,
    phase: 'base',
    day: 1,
    load: FULL_LOAD,
    ...slot,
  });
}

export function mainIds({ exercises }) {
  return mainWorkOf(exercises).map(({ exerciseId }) => exerciseId);
}

export function exerciseIn({ exercises }, id) {
  return mainWorkOf(exercises).find(({ exerciseId }) => exerciseId === id);
}

/** Every set done as planned, but for `differences`. */
export function played(exercise, differences = {}) {
  const set = { ...plannedSet(exercise), ...differences };
  return { ...exercise, done: Array(exercise.sets).fill(set) };
}
