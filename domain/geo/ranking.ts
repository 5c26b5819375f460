import { degreesToRadians } from 'geofire-common';
import type { Position } from '../places/place';
import { KEY_KINDS, type LocationIndex } from './locationIndex';

const MAX_LOCATIONS = 10;

// A point is worth as much as ten times the population.
const MATCH_POINTS = {
  [KEY_KINDS.name]: { beginning: 3, moreIfWhole: 2 },
  [KEY_KINDS.laterWords]: { beginning: 2, moreIfWhole: 1.5 },
  [KEY_KINDS.alternate]: { beginning: 1, moreIfWhole: 3 },
};
const CODE_LENGTH = 3;

const EARTH_RADIUS_KM = 6371;
const FAR_KM = 3000;
/** 6 points for a town 3 km away, 4 at 30 km, 2 at 300 and none from 3,000 on. */
const NEARNESS_BY_KM = Float32Array.from(
  { length: 2 * EARTH_RADIUS_KM },
  (_, km) => Math.max(0, 2 * Math.log10(FAR_KM / (km + 1))),
);

/**
 * One letter begins tens of thousands of keys. So all that ranks a key is laid
 * out in the keys' order, and ranking is one pass with no trigonometry.
 */
export interface RankedIndex extends LocationIndex {
  /** For the town's size, and a match of the key's beginning. */
  keyPoints: Float32Array;
  /** Kilometres from the Earth's centre along three axes. */
  keyXs: Float32Array;
  keyYs: Float32Array;
  keyZs: Float32Array;
}

/** The keys that begin with a name. Those that are the whole name come first. */
export interface KeyRange {
  start: number;
  endOfWhole: number;
  end: number;
}

interface Candidate {
  town: number;
  points: number;
}

export function withRanking(index: LocationIndex): RankedIndex {
  const { keyKinds, keyTowns, lats, lngs, sizes } = index;
  const keyPoints = new Float32Array(keyTowns.length);
  const keyXs = new Float32Array(keyTowns.length);
  const keyYs = new Float32Array(keyTowns.length);
  const keyZs = new Float32Array(keyTowns.length);

  keyTowns.forEach((town, key) => {
    const { x, y, z } = inSpace({ lat: lats[town] ?? 0, lng: lngs[town] ?? 0 });
    const match = MATCH_POINTS[keyKinds.charAt(key)]?.beginning ?? 0;
    keyPoints[key] = match + (sizes[town] ?? 0);
    keyXs[key] = x;
    keyYs[key] = y;
    keyZs[key] = z;
  });
  return { ...index, keyPoints, keyXs, keyYs, keyZs };
}

/** The best of the wanted towns that these keys name, the best first. */
export function bestTowns(
  { keys, keyKinds, keyTowns, keyPoints, keyXs, keyYs, keyZs }: RankedIndex,
  { start, endOfWhole, end }: KeyRange,
  isWanted: (town: number) => boolean,
  near?: Position,
): number[] {
  const here = near && inSpace(near);
  const best: Candidate[] = [];
  let toBeat = 0;

  for (let key = start; key < end; key += 1) {
    let points = keyPoints[key] ?? 0;
    if (key < endOfWhole) {
      points += wholeNamePoints(keys[key] ?? '', keyKinds.charAt(key));
    }
    if (here) {
      points += nearnessPoints(
        here.x - (keyXs[key] ?? 0),
        here.y - (keyYs[key] ?? 0),
        here.z - (keyZs[key] ?? 0),
      );
    }
    const town = keyTowns[key] ?? 0;
    if (points > toBeat && isWanted(town)) {
      enter(best, { town, points });
      toBeat = best[MAX_LOCATIONS - 1]?.points ?? 0;
    }
  }
  return best.map(({ town }) => town);
}

/** Airport codes are alternate names too, but "cha" is seldom meant as Chattanooga. */
function wholeNamePoints(name: string, kind: string): number {
  const mayBeCode = kind === KEY_KINDS.alternate && name.length <= CODE_LENGTH;
  return mayBeCode ? 0 : (MATCH_POINTS[kind]?.moreIfWhole ?? 0);
}

/** A town that matches by several of its names counts once, by the best. */
function enter(best: Candidate[], entrant: Candidate): void {
  const earlier = best.findIndex(({ town }) => town === entrant.town);
  const displaced = earlier === -1 ? MAX_LOCATIONS - 1 : earlier;
  if (entrant.points > (best[displaced]?.points ?? 0)) {
    best.splice(displaced, 1);
    const beaten = best.findIndex(({ points }) => points < entrant.points);
    best.splice(beaten === -1 ? best.length : beaten, 0, entrant);
  }
}

/** Where it counts, a straight line is within 1% of the way over the ground. */
function nearnessPoints(xKm: number, yKm: number, zKm: number): number {
  const km = Math.floor(Math.sqrt(xKm * xKm + yKm * yKm + zKm * zKm));
  return NEARNESS_BY_KM[km] ?? 0;
}

function inSpace({ lat, lng }: Position): { x: number; y: number; z: number } {
  const [north, east] = [degreesToRadians(lat), degreesToRadians(lng)];
  const fromAxis = EARTH_RADIUS_KM * Math.cos(north);
  return {
    x: fromAxis * Math.cos(east),
    y: fromAxis * Math.sin(east),
    z: EARTH_RADIUS_KM * Math.sin(north),
  };
}
