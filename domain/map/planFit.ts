import type { Gait } from '../coach/objective/objective';
import type { Terrain } from '../coach/workouts/terrain';
import type { Facts } from '../places/facts';
import { hasAnyTag, TERRAIN_TAGS } from '../places/tags';
import { formatMinutes, formatQuantity } from '../units/format';
import { formatGrade } from '../units/grades';
import { offersGrades } from './filters';
import type { Scales } from './format';
import type { LongDayNeed, Need } from './need';
import type { PlaceSummary } from './summary';

export interface Fit {
  /** "Fits Sunday’s long day" */
  title: string;
  /** "4 h 20 there and back" */
  offer?: string;
}

/** Shares of what is planned. An outing can be stretched, but not cut short. */
const FITTING = { least: 0.7, most: 1.15 };
/** An ascent this close to the planned one fits, however small both are. */
const SAME_ASCENT_M = 100;
const MINUTES_SAVED_PER_METRE_DOWN = 0.05;
const MOST_SAVED_GOING_DOWN = 0.4;
const SHARE_OF_WALKING_TIME: Record<Gait, number> = { walk: 1, run: 0.6 };

const GROUND: Record<Terrain, string> = {
  hill: 'a hill',
  trail: 'a trail',
  bar: 'a bar',
  crag: 'a crag',
};

/** To five minutes. The way back is quicker the more it descends. */
export function thereAndBackMin(
  { walkInMin, walkInAscentM = 0 }: Facts,
  gait: Gait = 'walk',
): number | undefined {
  if (walkInMin === undefined) {
    return undefined;
  }
  const saved = Math.min(
    walkInAscentM * MINUTES_SAVED_PER_METRE_DOWN,
    walkInMin * MOST_SAVED_GOING_DOWN,
  );
  const minutes = (2 * walkInMin - saved) * SHARE_OF_WALKING_TIME[gait];
  return Math.round(minutes / 5) * 5;
}

/** Why a place serves a workout, if it does. */
export function fitOf(
  place: PlaceSummary,
  { when, longDay, grades, terrains }: Need,
  scales: Scales,
): Fit | undefined {
  const { facts = {} } = place;
  if (longDay) {
    const offer = fittingWay(facts, longDay, scales);
    return offer ? { title: `Fits ${when}’s long day`, offer } : undefined;
  }
  if (grades) {
    const title = `Has your grades for ${when}`;
    return offersGrades(facts, grades) ? { title } : undefined;
  }
  const terrain = terrains.find(needed => hasTerrain(place, needed));
  return terrain && { title: `Has ${GROUND[terrain]} for ${when}’s workout` };
}

/** "4 h 35 with 830 m of ascent", "6a to 6b+", or "a bar or a hill" */
export function describeNeed(
  { longDay, grades, terrains }: Need,
  scales: Scales,
): string {
  if (longDay) {
    return formatMinutes(longDay.minutes) + withAscent(longDay.ascentM, scales);
  }
  if (grades) {
    const ends = [grades.easiest, grades.hardest].map(grade =>
      formatGrade(grade, scales.gradeScale),
    );
    return `climbs of ${[...new Set(ends)].join(' to ')}`;
  }
  return terrains.map(terrain => GROUND[terrain]).join(' or ');
}

function fittingWay(
  facts: Facts,
  need: LongDayNeed,
  scales: Scales,
): string | undefined {
  const minutes = thereAndBackMin(facts, need.gait);
  const ascentM = facts.walkInAscentM;
  const fitsAscent =
    ascentM === undefined
      ? need.ascentM === 0
      : isCloseTo(ascentM, need.ascentM) ||
        Math.abs(ascentM - need.ascentM) <= SAME_ASCENT_M;
  if (!minutes || !isCloseTo(minutes, need.minutes) || !fitsAscent) {
    return undefined;
  }
  const pace = need.gait === 'run' ? ' at a run' : '';
  return `${formatMinutes(minutes)} there and back${pace}${withAscent(ascentM, scales)}`;
}

function isCloseTo(offered: number, planned: number): boolean {
  return (
    offered >= FITTING.least * planned && offered <= FITTING.most * planned
  );
}

function withAscent(ascentM: number | undefined, { units }: Scales): string {
  return ascentM
    ? ` with ${formatQuantity(ascentM, 'elevationM', units)} of ascent`
    : '';
}

function hasTerrain({ tags, facts }: PlaceSummary, terrain: Terrain): boolean {
  const isGradedCrag = terrain === 'crag' && facts?.easiestGrade !== undefined;
  return isGradedCrag || hasAnyTag(tags, TERRAIN_TAGS[terrain]);
}
