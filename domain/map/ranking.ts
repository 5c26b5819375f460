import { sortBy } from '../lists';
import { distanceKm } from '../places/geometry';
import { byDistance, isNearby } from '../places/nearest';
import type { Position } from '../places/place';
import { hasAnyTag, SPORT_TAGS } from '../places/tags';
import { SPORT_LABELS, type Sport } from '../profile/profile';
import { formatCount } from '../units/format';
import { maySleepAt, offersWater } from './filters';
import type { Scales } from './format';
import type { Need } from './need';
import { fitOf, type Fit } from './planFit';
import type { PlaceSummary } from './summary';

/** Who is looking for somewhere to go. */
export interface Seeker extends Scales {
  sports: Sport[];
  /** Unknown for a visitor, and before the first assessment. */
  level?: number;
  /** That of their next workout. */
  need?: Need;
}

export interface Suggestion {
  place: PlaceSummary;
  reason: string;
}

/** Someone whose level is unknown may be a beginner. */
const ASSUMED_LEVEL = 2;
const MOST_ABOVE_LEVEL = 2;

/** The most that each thing adds to a place's score, or takes from it. */
const WEIGHTS = { nearness: 4, saves: 3, sport: 2, photos: 1.5 };
const COST_PER_LEVEL = { above: 1, below: 0.3 };
/** These earn half of their weight. */
const HALF_WEIGHT_AT = { km: 10, saves: 5 };

/**
 * First the nearest places that suit the workout, then the rest by score.
 * Those that are far too hard, or not allowed, are left out.
 */
export function rankPlaces(
  places: PlaceSummary[],
  origin: Position,
  seeker: Seeker,
  mostForWorkout = Infinity,
): Suggestion[] {
  const suggestible = places.filter(place => maySuggest(place, seeker));
  const forWorkout = byDistance(suggestible, origin)
    .filter(place => fitFor(place, seeker))
    .slice(0, mostForWorkout);
  const others = suggestible
    .filter(place => !forWorkout.includes(place))
    .map(place => ({ place, score: scoreOf(place, origin, seeker) }));
  const byScore = sortBy(others, ({ score }) => -score).map(
    ({ place }) => place,
  );

  return [...forWorkout, ...byScore].map(place => ({
    place,
    reason:
      (forWorkout.includes(place) ? fitFor(place, seeker)?.title : undefined) ??
      mostSavedReason(place, places, origin) ??
      plainReason(place, origin, seeker),
  }));
}

/** Why the seeker could do their workout at this place, if they could. */
export function fitFor(place: PlaceSummary, seeker: Seeker): Fit | undefined {
  return seeker.need && maySuggest(place, seeker)
    ? fitOf(place, seeker.need, seeker)
    : undefined;
}

function maySuggest(place: PlaceSummary, seeker: Seeker): boolean {
  return (
    place.facts?.rule !== 'notAllowed' &&
    levelsAbove(place, seeker) <= MOST_ABOVE_LEVEL
  );
}

/** A place that is not rated counts as a stretch, never as a match. */
function levelsAbove({ difficulty }: PlaceSummary, seeker: Seeker): number {
  return difficulty ? difficulty - (seeker.level ?? ASSUMED_LEVEL) : 1;
}

function sportAt(place: PlaceSummary, { sports }: Seeker): Sport | undefined {
  const tags = [place.kind, ...place.tags];
  return sports.find(sport => hasAnyTag(tags, SPORT_TAGS[sport]));
}

function scoreOf(
  place: PlaceSummary,
  origin: Position,
  seeker: Seeker,
): number {
  const above = levelsAbove(place, seeker);
  const km = distanceKm(origin, place);
  return (
    (WEIGHTS.nearness * HALF_WEIGHT_AT.km) / (km + HALF_WEIGHT_AT.km) +
    (WEIGHTS.saves * place.saves) / (place.saves + HALF_WEIGHT_AT.saves) +
    (sportAt(place, seeker) ? WEIGHTS.sport : 0) +
    (place.photoIds.length > 0 ? WEIGHTS.photos : 0) -
    Math.abs(above) * (above > 0 ? COST_PER_LEVEL.above : COST_PER_LEVEL.below)
  );
}

function mostSavedReason(
  place: PlaceSummary,
  places: PlaceSummary[],
  origin: Position,
): string | undefined {
  const isMostSaved =
    place.saves > 0 &&
    places.every(other => other === place || other.saves < place.saves);
  return isMostSaved && isNearby(origin, place)
    ? 'Most saved nearby'
    : undefined;
}

function plainReason(
  place: PlaceSummary,
  origin: Position,
  seeker: Seeker,
): string {
  const sport = sportAt(place, seeker);
  if (maySleepAt(place)) {
    return offersWater(place)
      ? 'Allowed overnight, with water'
      : 'Allowed overnight';
  }
  if (sport && sport !== 'bivouac' && place.kind !== 'bivouac') {
    return `Good for ${SPORT_LABELS[sport].toLowerCase()}`;
  }
  if (place.difficulty && place.difficulty === seeker.level) {
    return 'Matches your level';
  }
  if (place.saves > 0) {
    return `Saved by ${formatCount(place.saves, 'member')}`;
  }
  if (place.difficulty === 1) {
    return 'An easy start';
  }
  return isNearby(origin, place) ? 'Nearby' : 'Among the nearest';
}
