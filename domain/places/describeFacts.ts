import { formatMinutes, formatQuantity } from '../units/format';
import { formatGrade, type GradeScale } from '../units/grades';
import type { Units } from '../units/quantities';
import { RULE_LABELS, SHELTER_LABELS, WATER_LABELS, type Facts } from './facts';

/** The known facts as short phrases. Those that decide whether to go come first. */
export function describeFacts(
  facts: Facts | undefined,
  units: Units,
  scale: GradeScale,
): string[] {
  const { rule, water, shelter, walkInMin, walkInAscentM } = facts ?? {};
  return [
    rule && RULE_LABELS[rule],
    water && WATER_LABELS[water],
    shelter && SHELTER_LABELS[shelter],
    describeGrades(facts, scale),
    walkInMin === 0 && 'No walk-in',
    walkInMin && `${formatMinutes(walkInMin)} walk-in`,
    walkInAscentM && `${formatQuantity(walkInAscentM, 'elevationM', units)} up`,
  ].filter(phrase => typeof phrase === 'string');
}

/** "5c to 7a", or one grade where the scale gives both ends the same name. */
export function describeGrades(
  { easiestGrade, hardestGrade }: Facts = {},
  scale: GradeScale,
): string | undefined {
  if (!easiestGrade || !hardestGrade) {
    return undefined;
  }
  const easiest = formatGrade(easiestGrade, scale);
  const hardest = formatGrade(hardestGrade, scale);
  return easiest === hardest ? easiest : `${easiest} to ${hardest}`;
}
