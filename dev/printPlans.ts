import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { dayOf } from '../domain/calendar/days';
import { formatDay } from '../domain/calendar/format';
import { describeShortfall } from '../domain/coach/road/describe';
import { readinessOf } from '../domain/coach/road/readiness';
import {
  describeDose,
  describeTarget,
  withLoad,
} from '../domain/coach/workouts/describeDose';
import type { WorkoutExercise } from '../domain/coach/workouts/workoutExercise';
import { sampleFrom } from './sampleFile';
import { SAMPLES, WITH_OBJECTIVES, type Sample } from './samplePlans';
import { samplePlan, workoutsToTarget } from './simulatePlans';

// With no option, prints the sample plans in full, to read after a change to the coach.
// With `--json <file>`, prints the workouts from today to one person's target.
try {
  const { values } = parseArgs({ options: { json: { type: 'string' } } });
  if (values.json) {
    printAsJson(sampleFrom(readFileSync(values.json, 'utf8')));
  } else {
    Object.entries({ ...WITH_OBJECTIVES, ...SAMPLES }).forEach(printInFull);
  }
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}

function printAsJson(sample: Sample): void {
  const workouts = workoutsToTarget(samplePlan(sample, dayOf(Date.now())));
  const rows = workouts.map(({ date, title, minutes, longDay }) => ({
    date,
    title,
    isLongDay: longDay !== undefined,
    minutes,
    ascentM: longDay?.ascentM ?? 0,
  }));
  console.log(JSON.stringify(rows, undefined, 2));
}

function printInFull([name, sample]: [string, Sample]): void {
  const plan = samplePlan(sample);
  const readiness = readinessOf(plan);
  console.log(`\n# ${name}`);
  if (readiness) {
    console.log(
      readiness.isOnCourse
        ? 'On course.'
        : describeShortfall(readiness, 'metric'),
    );
  }

  for (const {
    week,
    date,
    title,
    minutes,
    easings,
    exercises,
  } of workoutsToTarget(plan)) {
    console.log(
      [
        `Week ${week}`,
        formatDay(date),
        title,
        `${minutes} min`,
        ...easings,
      ].join(' · '),
    );
    for (const part of new Set(exercises.map(exercise => exercise.part))) {
      const work = exercises.filter(exercise => exercise.part === part);
      console.log(`  ${part}: ${work.map(describe).join('; ')}`);
    }
  }
}

function describe(exercise: WorkoutExercise): string {
  const dose = withLoad(describeDose(exercise), exercise, 'metric');
  const target = describeTarget(exercise, 'metric', 'french');
  return `${exercise.name} ${dose}${target ? ` (${target})` : ''}`;
}
