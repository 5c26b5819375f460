import { bearingDeg, distanceKm } from '../places/geometry';
import type { Position } from '../places/place';
import { foldedWords } from '../text/fold';
import { roundTo } from '../units/quantities';
import type { FoundLocation } from './location';
import type { LocationIndex } from './locationIndex';
import { bestTowns, type KeyRange, type RankedIndex } from './ranking';

/**
 * The best towns for the text, by match, size and nearness. If no town has such
 * a name, the last words are read as its region or country: "Paris, Texas".
 */
export function findLocations(
  index: RankedIndex,
  text: string,
  near?: Position,
): FoundLocation[] {
  const words = foldedWords(text);
  for (let inName = words.length; inName > 0; inName -= 1) {
    const range = rangeOf(index.keys, words.slice(0, inName).join(''));
    const isInArea = areaTest(index, words.slice(inName));
    const best = bestTowns(index, range, isInArea, near);
    if (best.length > 0) {
      return best.map(town => describe(index, town, near));
    }
  }
  return [];
}

function rangeOf(keys: string[], name: string): KeyRange {
  return {
    start: firstFrom(keys, name),
    endOfWhole: firstFrom(keys, `${name}\u0000`),
    end: firstFrom(keys, `${name}\uffff`),
  };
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
  const position = { lat: cell(index.lats, town), lng: cell(index.lngs, town) };
  const { region, country } = cell(index.areas, cell(index.townAreas, town));
  const location = {
    name: cell(index.names, town),
    kind: 'town' as const,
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

function cell<Value>(column: Value[], row: number): Value {
  const value = column[row];
  if (value === undefined) {
    throw new Error('The location index is damaged.');
  }
  return value;
}
