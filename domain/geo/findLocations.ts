import { sortBy } from '../lists';
import { bearingDeg, distanceKm } from '../places/geometry';
import type { Position } from '../places/place';
import { foldedWords } from '../text/fold';
import { roundTo } from '../units/quantities';
import type { FoundLocation } from './location';
import { KEY_KINDS, type LocationIndex } from './locationIndex';

const MAX_LOCATIONS = 10;

// A point is worth as much as ten times the population.
const MATCH_POINTS = {
  [KEY_KINDS.name]: { whole: 5, beginning: 3 },
  [KEY_KINDS.alternate]: { whole: 4, beginning: 1 },
  [KEY_KINDS.laterWords]: { whole: 3.5, beginning: 2 },
};
/** For a town right here. It loses a third of them at 10 km, and all at 1,000. */
const NEARNESS_POINTS = 4.5;

interface Candidate {
  town: number;
  points: number;
}

/**
 * The best towns for the text, by match, size and nearness. If no town has such
 * a name, the last words are read as its region or country: "Paris, Texas".
 */
export function findLocations(
  index: LocationIndex,
  text: string,
  near?: Position,
): FoundLocation[] {
  const words = foldedWords(text);
  for (let inName = words.length; inName > 0; inName -= 1) {
    const name = words.slice(0, inName).join('');
    const isInArea = areaTest(index, words.slice(inName));
    const best = bestCandidates(index, name, isInArea, near);
    if (best.length > 0) {
      return best.map(({ town }) => describe(index, town, near));
    }
  }
  return [];
}

function bestCandidates(
  index: LocationIndex,
  name: string,
  isInArea: (town: number) => boolean,
  near?: Position,
): Candidate[] {
  const { keys, keyKinds, keyTowns, sizes } = index;
  const endOfWholeMatches = firstFrom(keys, `${name}\u0000`);
  const end = firstFrom(keys, `${name}\uffff`);
  let best: Candidate[] = [];
  let toBeat = 0;

  for (let entry = firstFrom(keys, name); entry < end; entry += 1) {
    const town = cell(keyTowns, entry);
    const match = MATCH_POINTS[keyKinds.charAt(entry)];
    const forMatch =
      entry < endOfWholeMatches ? match?.whole : match?.beginning;
    let points = (forMatch ?? 0) + cell(sizes, town);
    // The distance is the costly part, so it is left out where it cannot help.
    if (near && points + NEARNESS_POINTS > toBeat) {
      points += nearnessPoints(near, positionOf(index, town));
    }
    if (points > toBeat && isInArea(town)) {
      best = withCandidate(best, { town, points });
      toBeat = best[MAX_LOCATIONS - 1]?.points ?? 0;
    }
  }
  return best;
}

/** A town that matches by several of its names counts once, by the best. */
function withCandidate(best: Candidate[], added: Candidate): Candidate[] {
  const earlier = best.find(({ town }) => town === added.town);
  if (earlier && earlier.points >= added.points) {
    return best;
  }
  const all = [...best.filter(other => other !== earlier), added];
  return sortBy(all, ({ points }) => -points).slice(0, MAX_LOCATIONS);
}

function nearnessPoints(near: Position, town: Position): number {
  const tenfolds = Math.log10(1 + distanceKm(near, town));
  return NEARNESS_POINTS * Math.max(0, 1 - tenfolds / 3);
}

function areaTest(
  { areas, townAreas }: LocationIndex,
  typed: string[],
): (town: number) => boolean {
  const wordsByArea: string[][] = [];

  function wordsOf(area: number): string[] {
    const { region, country } = cell(areas, area);
    return (wordsByArea[area] ??= foldedWords(`${region} ${country}`));
  }

  return town =>
    typed.every(start =>
      wordsOf(cell(townAreas, town)).some(word => word.startsWith(start)),
    );
}

/** Where the first key that is not before this one lies. */
function firstFrom(keys: string[], key: string): number {
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (cell(keys, middle) < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function describe(
  index: LocationIndex,
  town: number,
  near?: Position,
): FoundLocation {
  const position = positionOf(index, town);
  const { region, country } = cell(index.areas, cell(index.townAreas, town));
  const location = {
    name: cell(index.names, town),
    region,
    country,
    ...position,
  };
  return near
    ? {
        ...location,
        distanceKm: roundTo(distanceKm(near, position), 1),
        bearingDeg: Math.floor(bearingDeg(near, position)),
      }
    : location;
}

function positionOf({ lats, lngs }: LocationIndex, town: number): Position {
  return { lat: cell(lats, town), lng: cell(lngs, town) };
}

function cell<Value>(column: Value[], row: number): Value {
  const value = column[row];
  if (value === undefined) {
    throw new Error('The location index is damaged.');
  }
  return value;
}
