import { WATER_TAGS } from '../map/filters';
import type { PlaceSummary } from '../map/summary';
import type { BivouacRule, Facts, Shelter, WaterSupply } from '../places/facts';
import { hasAnyTag } from '../places/tags';
import {
  ALL_GRADES,
  formatGrade,
  GRADE_SCALES,
  gradeRank,
  kindOfGrade,
} from '../units/grades';

const FACT_WORDS: Record<BivouacRule | WaterSupply | Shelter, string> = {
  allowed: 'allowed',
  duskToDawn: 'allowed dusk to dawn only',
  permit: 'permit needed',
  notAllowed: 'not allowed',
  allYear: 'water all year',
  inSeason: 'water in season',
  none: 'no water',
  pitch: 'tent pitch',
  openShelter: 'open shelters',
  hut: 'huts shelters',
};

const DENIAL = /^(?:no|not|without)[ -]/;

/** What a place is found by beside its name: its kind, tags and facts. */
export function placeLabels(place: PlaceSummary): string[] {
  const { kind, facts = {} } = place;
  // The fact overrules a tag that was written before it.
  const tags = place.tags.filter(
    tag => facts.water !== 'none' || !hasAnyTag([tag], WATER_TAGS),
  );
  const factWords = [facts.rule, facts.water, facts.shelter].map(
    fact => fact && FACT_WORDS[fact],
  );
  const labels = [kind, ...tags, ...factWords, ...gradeWords(facts)].filter(
    label => label !== undefined,
  );
  const words = labels.map(asOneWordIfDenied);
  const hasWater = words.some(word => /\bwater\b/.test(word));
  return [...words, ...(hasWater ? ['with water'] : [])];
}

/** Every grade in a crag's range, in every scale. */
function gradeWords({ easiestGrade, hardestGrade }: Facts): string[] {
  if (!easiestGrade || !hardestGrade) {
    return [];
  }
  return ALL_GRADES.filter(
    grade =>
      kindOfGrade(grade) === kindOfGrade(easiestGrade) &&
      gradeRank(grade) >= gradeRank(easiestGrade) &&
      gradeRank(grade) <= gradeRank(hardestGrade),
  ).flatMap(grade => GRADE_SCALES.map(scale => formatGrade(grade, scale)));
}

/** So "no water" is found by those two words, and not by "water". */
function asOneWordIfDenied(label: string): string {
  return DENIAL.test(label) ? label.replace(/[ -]/g, '') : label;
}
