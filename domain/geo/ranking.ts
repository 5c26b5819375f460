import { degreesToRadians } from 'geofire-common';
import type { Position } from '../places/place';
import type { Area, Piece } from './locationIndex';

const MAX_LOCATIONS = 10;

const KM_PER_DEGREE = 111.2;
const FAR_KM = 3000;
/** 6 points for a location 3 km away, 4 at 30 km, 2 at 300 and none from 3,000 on. */
const NEARNESS_BY_KM = Float32Array.from(
  { length: FAR_KM },
  (_, km) => 2 * Math.log10(FAR_KM / (km + 1)),
);

export interface Candidate {
  piece: Piece;
  row: number;
  area: Area;
  points: number;
}

export type Nearness = (lat: number, lng: number) => number;

/** One letter begins tens of thousands of keys, so the earth is taken to be flat. */
export function nearnessTo(near?: Position): Nearness {
  if (!near) {
    return () => 0;
  }
  const narrowing = Math.cos(degreesToRadians(near.lat));
  return (lat, lng) => {
    const across = Math.abs(lng - near.lng);
    const east = Math.min(across, 360 - across) * narrowing;
    const north = lat - near.lat;
    const km = KM_PER_DEGREE * Math.sqrt(east * east + north * north);
    return km < FAR_KM ? (NEARNESS_BY_KM[Math.floor(km)] ?? 0) : 0;
  };
}

export function pointsToBeat(best: Candidate[]): number {
  return best[MAX_LOCATIONS - 1]?.points ?? 0;
}

/** Keeps the best in order. A location that matches by several names counts once. */
export function enter(best: Candidate[], entrant: Candidate): void {
  const earlier = best.findIndex(other => isSameLocation(other, entrant));
  const displaced = earlier === -1 ? MAX_LOCATIONS - 1 : earlier;
  if (entrant.points > (best[displaced]?.points ?? 0)) {
    best.splice(displaced, 1);
    const beaten = best.findIndex(({ points }) => points < entrant.points);
    best.splice(beaten === -1 ? best.length : beaten, 0, entrant);
  }
}

const IDENTIFYING = ['lats', 'lngs', 'names', 'kinds'] as const;

function isSameLocation(one: Candidate, other: Candidate): boolean {
  return IDENTIFYING.every(
    column => one.piece[column][one.row] === other.piece[column][other.row],
  );
}
