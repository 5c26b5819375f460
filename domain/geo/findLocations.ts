import { bearingDeg, distanceKm } from '../places/geometry';
import type { Position } from '../places/place';
import { spellingsOf } from '../text/spellings';
import { roundTo } from '../units/quantities';
import { areaScorer, type AreaScorer } from './areas';
import type { FoundLocation } from './location';
import { cell, rowsBetween, type LocationIndex } from './locationIndex';
import {
  enter,
  nearnessTo,
  pointsToBeat,
  type Candidate,
  type Nearness,
} from './ranking';

/** As in "Provence-Alpes-Côte d’Azur, France". */
const MOST_AREA_WORDS = 6;
/** The index knows no counties ("Keswick, Cumbria"), and Snowdon has no "Mount". */
const MAY_BE_LEFT_OUT = /,.*|^ *(?:mount|mt\.?) (?!.*,)/i;

/** One way to read the text: as a name, and then perhaps the area that it lies in. */
interface Reading {
  name: string;
  mustBeWhole: boolean;
  scoreArea: AreaScorer;
}

/**
 * The best towns and landmarks for the text, by match, importance and nearness.
 * Its last words may be a region or a country: "Paris, Texas", "Boulder CO".
 */
export function findLocations(
  indexes: LocationIndex[],
  text: string,
  near?: Position,
): FoundLocation[] {
  const found = findAsTyped(indexes, text, near);
  const shorter = text.replace(MAY_BE_LEFT_OUT, '');
  return found.length > 0 || shorter === text
    ? found
    : findLocations(indexes, shorter, near);
}

function findAsTyped(
  indexes: LocationIndex[],
  text: string,
  near?: Position,
): FoundLocation[] {
  const nearness = nearnessTo(near);
  const readings = readingsOf(text);
  const best: Candidate[] = [];

  function search(reading: Reading): void {
    indexes.forEach(index => collect(best, index, reading, nearness));
  }

  readings.forEach(search);
  // A mere beginning before an area is a last resort, or "la cha" would list Chad.
  for (const reading of readings) {
    if (best.length === 0 && reading.mustBeWhole) {
      search({ ...reading, mustBeWhole: false });
    }
  }
  return best.map(candidate => describe(candidate, near));
}

/** Those with the most words in the name come first. */
function readingsOf(text: string): Reading[] {
  const spellings = spellingsOf(text);
  const typed = spellings[0] ?? [];
  return typed.slice(0, MOST_AREA_WORDS + 1).flatMap((_, inArea) => {
    const inName = typed.length - inArea;
    const names = spellings.map(words => words.slice(0, inName).join(''));
    const scoreArea = areaScorer(typed.slice(inName));
    const mustBeWhole = inArea > 0;
    return [...new Set(names)].map(name => ({ name, mustBeWhole, scoreArea }));
  });
}

function collect(
  best: Candidate[],
  index: LocationIndex,
  { name, mustBeWhole, scoreArea }: Reading,
  nearness: Nearness,
): void {
  const limit = name + (mustBeWhole ? '\u0000' : '\uffff');
  let toBeat = pointsToBeat(best);

  for (const { piece, start, end } of rowsBetween(index, name, limit)) {
    // The keys that are the whole name sort first.
    let isWhole = true;
    for (let row = start; row < end; row += 1) {
      isWhole &&= piece.keys[row] === name;
      const points =
        ((isWhole ? piece.wholePoints : piece.points)[row] ?? 0) +
        nearness(piece.lats[row] ?? 0, piece.lngs[row] ?? 0);
      if (points > toBeat) {
        const area = cell(index.areas, cell(piece.areaNumbers, row));
        enter(best, { piece, row, area, points: points + scoreArea(area) });
        toBeat = pointsToBeat(best);
      }
    }
  }
}

function describe(
  { piece, row, area }: Candidate,
  near?: Position,
): FoundLocation {
  const position = { lat: cell(piece.lats, row), lng: cell(piece.lngs, row) };
  const recordedM = cell(piece.recordedM, row);
  const elevationM = recordedM ?? cell(piece.estimatedM, row);
  return {
    name: cell(piece.names, row),
    kind: cell(piece.kinds, row),
    region: area.region,
    country: area.country,
    ...position,
    ...(elevationM !== null && {
      elevationM,
      isElevationEstimate: recordedM === null,
    }),
    ...(near && {
      distanceKm: roundTo(distanceKm(near, position), 1),
      bearingDeg: Math.floor(bearingDeg(near, position)),
    }),
  };
}
