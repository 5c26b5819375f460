import { formatDay } from '../domain/calendar/format';
import {
  describeDose,
  describePace,
} from '../domain/coach/workouts/describeDose';
import type { WorkoutExercise } from '../domain/coach/workouts/workout';
import { samplePlan, SAMPLES } from './samplePlans';

// Prints the five sample plans in full, to read after a change to the coach.
for (const [name, sample] of Object.entries(SAMPLES)) {
  console.log(`\n# ${name}`);
  for (const { week, date, title, minutes, easings, exercises } of samplePlan(
    sample,
  ).workouts) {
    console.log(
      [
        `Week ${week}`,
        formatDay(date),
        title,
        `${minutes} min`,
        ...easings,
      ].join(' · '),
    );
    for (const part of ['warmUp', 'main', 'coolDown']) {
      const work = exercises.filter(exercise => exercise.part === part);
      console.log(`  ${part}: ${work.map(describe).join('; ')}`);
    }
  }
}

function describe(exercise: WorkoutExercise): string {
  return [
    exercise.name,
    describeDose(exercise),
    describePace(exercise, 'metric'),
  ]
    .join(' ')
    .trim();
}
