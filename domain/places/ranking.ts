import type { Terrain } from '../coach/workouts/terrain';
import { sortBy } from '../lists';
import { SPORT_LABELS, type Sport } from '../profile/profile';
import { formatCount } from '../units/format';
import { distanceKm } from './geometry';
import { byDistance, isNearby } from './nearest';
import type { Place, Position } from './place';
import { hasAnyTag, SPORT_TAGS, TERRAIN_TAGS } from './tags';

/** Who is looking for somewhere to go. */
export interface Seeker {
  sports: Sport[];
  /** Unknown for a visitor, and before the first assessment. */
  level?: number;
  /** `when` is "Saturday", or "today". */
  workout?: { terrains: Terrain[]; when: string };
}

export interface Suggestion {
  place: Place;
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
 * Those that are far too hard are left out.
 */
export function rankPlaces(
  places: Place[],
  origin: Position,
  seeker: Seeker,
  mostForWorkout = Infinity,
): Suggestion[] {
  const withinLevel = places.filter(
    place => levelsAbove(place, seeker) <= MOST_ABOVE_LEVEL,
  );
  const forWorkout = byDistance(withinLevel, origin)
    .filter(place => workoutReason(place, seeker))
    .slice(0, mostForWorkout);
  const others = withinLevel
    .filter(place => !forWorkout.includes(place))
    .map(place => ({ place, score: scoreOf(place, origin, seeker) }));
  const byScore = sortBy(others, ({ score }) => -score).map(
    ({ place }) => place,
  );

  return [...forWorkout, ...byScore].map(place => ({
    place,
    reason:
      workoutReason(place, seeker) ??
      mostSavedReason(place, places, origin) ??
      plainReason(place, origin, seeker),
  }));
}

/** A place that is not rated counts as a stretch, never as a match. */
function levelsAbove({ difficulty }: Place, seeker: Seeker): number {
  return difficulty ? difficulty - (seeker.level ?? ASSUMED_LEVEL) : 1;
}

function sportAt(place: Place, { sports }: Seeker): Sport | undefined {
  const tags = [place.kind, ...place.tags];
  return sports.find(sport => hasAnyTag(tags, SPORT_TAGS[sport]));
}

function scoreOf(place: Place, origin: Position, seeker: Seeker): number {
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

const WORK_ON: Record<Terrain, string> = {
  hill: 'uphill',
  trail: 'time on foot',
  bar: 'hangs or pulls',
  crag: 'climbing',
};

/** "Suits Saturday’s uphill", if the place has ground that it needs. */
function workoutReason(place: Place, { workout }: Seeker): string | undefined {
  const terrain = workout?.terrains.find(needed =>
    hasAnyTag(place.tags, TERRAIN_TAGS[needed]),
  );
  return terrain && `Suits ${workout?.when}’s ${WORK_ON[terrain]}`;
}

function mostSavedReason(
  place: Place,
  places: Place[],
  origin: Position,
): string | undefined {
  const isMostSaved =
    place.saves > 0 &&
    places.every(other => other === place || other.saves < place.saves);
  return isMostSaved && isNearby(origin, place)
    ? 'Most saved nearby'
    : undefined;
}

function plainReason(place: Place, origin: Position, seeker: Seeker): string {
  const sport = sportAt(place, seeker);
  if (sport) {
    return sport === 'bivouac'
      ? 'Good for a bivouac'
      : `Good for ${SPORT_LABELS[sport].toLowerCase()}`;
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
