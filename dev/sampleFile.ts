import { array, number, object, string } from 'yup';
import { kindFor } from '../domain/coach/objective/goal';
import { EQUIPMENT } from '../domain/coach/plan/cycle';
import { SPORTS } from '../domain/profile/profile';
import type { Sample } from './samplePlans';

const figure = number().min(0);

const schema = object({
  sport: string().oneOf(SPORTS).required(),
  age: figure.required(),
  equipment: array(string().oneOf(EQUIPMENT).required()).default([]),
  results: object({
    pullUps: figure,
    deadHangSec: figure,
    plankSec: figure,
    runM: figure,
    recoveryBpm: figure,
  })
    .default(undefined)
    .required(),
  daysToTarget: number().integer().max(1100).nullable(),
  objective: object({
    distanceKm: figure.required(),
    ascentM: figure.default(0),
    packKg: figure.default(0),
    days: figure.min(1).integer().default(1),
  })
    .default(undefined)
    .nullable(),
  longest: object({ minutes: figure, ascentM: figure }).nullable(),
});

/** The person that a file for `npm run plans -- --json` describes. It throws on one that is wrong. */
export function sampleFrom(json: string): Sample {
  const { sport, age, equipment, results, daysToTarget, objective, longest } =
    schema.validateSync(JSON.parse(json));
  const kind = kindFor(sport);
  return {
    sports: [sport],
    goalSport: sport,
    age,
    equipment,
    results,
    hasAdvisory: false,
    daysToTarget: daysToTarget ?? undefined,
    objective:
      objective && kind !== 'climb' ? { ...objective, kind } : undefined,
    start: { longestMin: longest?.minutes, longestAscentM: longest?.ascentM },
  };
}
