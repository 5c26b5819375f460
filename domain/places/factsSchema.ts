import { object, string, type ObjectSchema, type StringSchema } from 'yup';
import { sortBy } from '../lists';
import { ALL_GRADES, gradeRank, kindOfGrade } from '../units/grades';
import { measureSchema, type Measure } from '../units/measure';
import { BIVOUAC_RULES, SHELTERS, WATER_SUPPLIES, type Facts } from './facts';
import type { PlaceKind } from './place';

export const WALK_IN_TIME: Measure = {
  quantity: 'minutes',
  min: 0,
  max: 24 * 60,
};
export const WALK_IN_ASCENT: Measure = {
  quantity: 'elevationM',
  min: 0,
  max: 5000,
};

export const factsSchema: ObjectSchema<Facts> = object({
  walkInMin: measureSchema(WALK_IN_TIME),
  walkInAscentM: measureSchema(WALK_IN_ASCENT),
  rule: choiceSchema(BIVOUAC_RULES, 'rule'),
  water: choiceSchema(WATER_SUPPLIES, 'water supply'),
  shelter: choiceSchema(SHELTERS, 'shelter'),
  easiestGrade: choiceSchema(ALL_GRADES, 'grade'),
  hardestGrade: choiceSchema(ALL_GRADES, 'grade').test(
    'is-of-the-same-kind',
    'Give two route grades or two boulder grades.',
    (hardest, { parent: { easiestGrade } }) =>
      !hardest ||
      !easiestGrade ||
      kindOfGrade(hardest) === kindOfGrade(easiestGrade),
  ),
});

/** A choice that was taken back holds null, as an emptied number does. */
function choiceSchema<Choice extends string>(
  choices: readonly Choice[],
  name: string,
): StringSchema<Choice | undefined> {
  return string()
    .transform((value: string | null) => value ?? undefined)
    .oneOf(choices, `That isn’t a ${name} that Ridgeward knows.`);
}

/** Facts as they are kept: only those that this kind of place has, with the grades in order. */
export function tidyFacts(
  kind: PlaceKind,
  facts: Facts = {},
): Facts | undefined {
  const { walkInMin, walkInAscentM, rule, water, shelter } = facts;
  const grades = sortBy(
    [facts.easiestGrade, facts.hardestGrade].filter(
      grade => grade !== undefined,
    ),
    gradeRank,
  );
  const ofItsKind =
    kind === 'bivouac'
      ? { rule, water, shelter }
      : { easiestGrade: grades[0], hardestGrade: grades.at(-1) };
  const known = Object.entries({
    walkInMin,
    walkInAscentM,
    ...ofItsKind,
  }).filter(([, value]) => value !== undefined);
  return known.length > 0 ? Object.fromEntries(known) : undefined;
}
