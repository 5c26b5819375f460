import { geohashForLocation } from 'geofire-common';
import { inChunks } from '../lists';
import type { Position } from '../places/place';
import { inParts, spellingsOf } from '../text/spellings';
import { roundTo } from '../units/quantities';
import type { LocationKind } from './location';
import {
  cell,
  positionKey,
  type Area,
  type LocationIndex,
  type Piece,
} from './locationIndex';

/** A town or a landmark, as its source lists it. */
export interface Entry extends Position {
  name: string;
  otherNames: string[];
  kind: LocationKind;
  /** Entries of one area share one object. */
  area: Area;
  population?: number;
  recordedM?: number;
  estimatedM?: number;
  isWellKnown?: boolean;
}

interface Match {
  beginning: number;
  whole: number;
}

interface Row {
  key: string;
  match: Match;
  entry: Entry;
}

const KEYS_PER_PIECE = 4096;

// A point is worth as much as ten times the population.
const NAME: Match = { beginning: 3, whole: 5 };
const LATER_WORDS: Match = { beginning: 2, whole: 3.5 };
const OTHER_NAME: Match = { beginning: 1, whole: 4 };
/** Airport codes are other names too, but "cha" is seldom meant as Chattanooga. */
const CODE: Match = { beginning: 1, whole: 1 };
/** "Mont Blanc" means the summit, even beside the village of Montblanc. */
const FAMOUS_NAME: Match = { beginning: 3, whole: 11 };
const POSITION: Match = { beginning: 0, whole: 0 };

const LEAST_POINTS = 2.5;
const WELL_KNOWN_POINTS = 5.5;
const METRES_PER_POINT = 3000;

const MAY_BE_CODE = /^[a-z]{1,3}$/;
/** A word of four letters, or two Chinese characters. "Of" and "les" begin no search. */
const BEGINS_SEARCH = /^(?:\S{4}|[\u3400-\u9fff] \S)/;
const HAS_CHINESE_CHARACTERS = /[\u3400-\u9fff]/;

export function buildIndex(
  entries: readonly Entry[],
  keysPerPiece = KEYS_PER_PIECE,
): LocationIndex {
  const rows = entries
    .flatMap(entry =>
      [...keysOf(entry)].map(([key, match]) => ({ key, match, entry })),
    )
    .sort(
      (one, other) => Number(one.key > other.key) - Number(one.key < other.key),
    );
  const pieces = inChunks(rows, keysPerPiece);
  const areas = [...new Set(entries.map(({ area }) => area))];
  const areaNumbers = new Map(areas.map((area, number) => [area, number]));

  return {
    firstKeys: pieces.map(piece => cell(piece, 0).key),
    areas,
    piece: number => toPiece(cell(pieces, number), areaNumbers),
  };
}

/** Each key once. Of two ways to come by it, the one set later holds. */
function keysOf(entry: Entry): Map<string, Match> {
  const { name, otherNames, lat, lng, recordedM, isWellKnown } = entry;
  const keys = new Map<string, Match>();
  const spellings = spellingsOf(name);
  const inCharacters = otherNames
    .filter(other => HAS_CHINESE_CHARACTERS.test(other))
    .flatMap(spellingsOf);

  for (const key of [...spellings, ...inCharacters].flatMap(laterWordsOf)) {
    keys.set(key, LATER_WORDS);
  }
  for (const words of otherNames.flatMap(spellingsOf)) {
    const key = words.join('');
    const match = MAY_BE_CODE.test(key) ? CODE : OTHER_NAME;
    keys.set(key, isWellKnown ? FAMOUS_NAME : match);
  }
  for (const words of spellings) {
    keys.set(words.join(''), isWellKnown ? FAMOUS_NAME : NAME);
  }
  if (recordedM !== undefined) {
    keys.set(positionKey(geohashForLocation([lat, lng])), POSITION);
  }
  keys.delete('');
  return keys;
}

function laterWordsOf(words: string[]): string[] {
  const [, ...later] = inParts(words).split(' ');
  return later
    .map((_, first) => later.slice(first))
    .filter(tail => BEGINS_SEARCH.test(tail.join(' ')))
    .map(tail => tail.join(''));
}

/** 3 is a village or a 1,500 m peak, and 6 a city. */
function importanceOf(entry: Entry): number {
  if (entry.isWellKnown) {
    return WELL_KNOWN_POINTS;
  }
  const heightM = entry.recordedM ?? entry.estimatedM ?? 0;
  return entry.kind === 'peak'
    ? LEAST_POINTS + heightM / METRES_PER_POINT
    : Math.max(LEAST_POINTS, Math.log10(entry.population ?? 0));
}

function toPiece(rows: Row[], areaNumbers: Map<Area, number>): Piece {
  function pointsFor(reach: keyof Match): number[] {
    return rows.map(({ match, entry }) =>
      roundTo(match[reach] + importanceOf(entry), 1),
    );
  }
  const entries = rows.map(({ entry }) => entry);

  return {
    keys: rows.map(({ key }) => key),
    points: pointsFor('beginning'),
    wholePoints: pointsFor('whole'),
    names: entries.map(({ name }) => name),
    kinds: entries.map(({ kind }) => kind),
    lats: entries.map(({ lat }) => lat),
    lngs: entries.map(({ lng }) => lng),
    recordedM: entries.map(({ recordedM }) => recordedM ?? null),
    estimatedM: entries.map(({ estimatedM }) => estimatedM ?? null),
    areaNumbers: entries.map(({ area }) => areaNumbers.get(area) ?? 0),
  };
}
