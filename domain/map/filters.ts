import type { Facts, Shelter } from '../places/facts';
import { PLACE_KINDS, type PlaceKind } from '../places/place';
import { byPopularity, hasAnyTag } from '../places/tags';
import { gradeRank, kindOfGrade, type Grade } from '../units/grades';
import type { PlaceSummary } from './summary';

/** A fact that is unknown passes no filter on it. */
export interface Filters {
  /** The layers that are on. */
  kinds: readonly PlaceKind[];
  /** Any of these. None chosen allows all. */
  difficulties: number[];
  /** Every one of these. */
  tags: string[];
  withPhotos: boolean;
  isAllowed: boolean;
  hasWater: boolean;
  /** Any of these. None chosen allows all. */
  shelters: Shelter[];
  mostWalkInMin: number | undefined;
  mostAscentM: number | undefined;
  grade: Grade | undefined;
}

export const NO_FILTERS: Filters = {
  kinds: PLACE_KINDS,
  difficulties: [],
  tags: [],
  withPhotos: false,
  isAllowed: false,
  hasWater: false,
  shelters: [],
  mostWalkInMin: undefined,
  mostAscentM: undefined,
  grade: undefined,
};

const MOST_TAGS_OFFERED = 16;
/** How a bivouac's water was told before it was a fact. */
export const WATER_TAGS = [
  'water',
  'water nearby',
  'water source',
  'drinking water',
];

/** Layers aside, which have toggles of their own and apply to counts too. */
export function countFilters(filters: Filters): number {
  const choices = [
    filters.difficulties.length,
    filters.withPhotos,
    filters.isAllowed,
    filters.hasWater,
    filters.shelters.length,
    filters.mostWalkInMin,
    filters.mostAscentM,
    filters.grade,
  ];
  return filters.tags.length + choices.filter(Boolean).length;
}

/** A layer that goes off takes along the filters that only it could pass. */
export function withLayers(filters: Filters, kinds: PlaceKind[]): Filters {
  const { isAllowed, hasWater, shelters } = kinds.includes('bivouac')
    ? filters
    : NO_FILTERS;
  const grade = mayHoldCrags(kinds) ? filters.grade : undefined;
  return { ...filters, kinds, isAllowed, hasWater, shelters, grade };
}

export function mayHoldCrags(kinds: readonly PlaceKind[]): boolean {
  return kinds.some(kind => kind !== 'bivouac');
}

export function passesFilters(place: PlaceSummary, filters: Filters): boolean {
  const { facts = {} } = place;
  const { grade } = filters;
  return (
    filters.kinds.includes(place.kind) &&
    isOneOf(place.difficulty, filters.difficulties) &&
    isOneOf(facts.shelter, filters.shelters) &&
    isAtMost(facts.walkInMin, filters.mostWalkInMin) &&
    isAtMost(facts.walkInAscentM, filters.mostAscentM) &&
    (!filters.withPhotos || place.photoIds.length > 0) &&
    (!filters.isAllowed || maySleepAt(place)) &&
    (!filters.hasWater || offersWater(place)) &&
    (!grade || offersGrades(facts, { easiest: grade, hardest: grade })) &&
    filters.tags.every(tag => hasAnyTag(place.tags, [tag]))
  );
}

/** Without asking anyone first. */
export function maySleepAt({ facts }: PlaceSummary): boolean {
  return facts?.rule === 'allowed' || facts?.rule === 'duskToDawn';
}

export function offersWater({ kind, facts, tags }: PlaceSummary): boolean {
  return facts?.water
    ? facts.water !== 'none'
    : kind === 'bivouac' && hasAnyTag(tags, WATER_TAGS);
}

export function offersGrades(
  { easiestGrade, hardestGrade }: Facts,
  wanted: { easiest: Grade; hardest: Grade },
): boolean {
  return (
    easiestGrade !== undefined &&
    hardestGrade !== undefined &&
    kindOfGrade(easiestGrade) === kindOfGrade(wanted.easiest) &&
    gradeRank(easiestGrade) <= gradeRank(wanted.hardest) &&
    gradeRank(hardestGrade) >= gradeRank(wanted.easiest)
  );
}

/** The commonest tags among these places, but for the one that is a filter already. */
export function tagsToOffer(places: readonly PlaceSummary[]): string[] {
  const tags = places.flatMap(({ kind, tags: itsTags }) =>
    itsTags.filter(tag => kind !== 'bivouac' || !hasAnyTag([tag], WATER_TAGS)),
  );
  return byPopularity(tags).slice(0, MOST_TAGS_OFFERED);
}

function isOneOf(value: unknown, chosen: unknown[]): boolean {
  return chosen.length === 0 || chosen.includes(value);
}

function isAtMost(
  value: number | undefined,
  most: number | undefined,
): boolean {
  return most === undefined || (value !== undefined && value <= most);
}
