import { BASE32, BITS_PER_CHAR, type GeohashRange } from 'geofire-common';
import { overlaps, WORLD, type Bounds } from './geometry';

/** Each bit of a geohash halves the world, by longitude and latitude in turn. */
export function boundsOfGeohash(geohash: string): Bounds {
  const bounds = { ...WORLD };
  const bits = [...geohash].flatMap(letter => [
    ...BASE32.indexOf(letter).toString(2).padStart(BITS_PER_CHAR, '0'),
  ]);
  bits.forEach((bit, index) => {
    if (index % 2 === 0) {
      bounds[bit === '1' ? 'west' : 'east'] = (bounds.west + bounds.east) / 2;
    } else {
      bounds[bit === '1' ? 'south' : 'north'] =
        (bounds.south + bounds.north) / 2;
    }
  });
  return bounds;
}

const LONGEST_COVERING_GEOHASH = 9;

/** The longest geohashes, all of one length, of which `most` cover the bounds. */
export function geohashesCovering(bounds: Bounds, most: number): string[] {
  let cover = [''];
  for (let length = 1; length <= LONGEST_COVERING_GEOHASH; length += 1) {
    const finer = cover
      .flatMap(parent => [...BASE32].map(letter => parent + letter))
      .filter(geohash => overlaps(bounds, boundsOfGeohash(geohash)));
    if (finer.length > most) {
      break;
    }
    cover = finer;
  }
  return cover;
}

/** Sorts after every letter of a geohash. */
const AFTER_LAST_LETTER = '~';

/** The geohashes that start with this one: from the first, and before the second. */
export function rangeOf(geohash: string): GeohashRange {
  const next = geohash && BASE32[BASE32.indexOf(geohash.slice(-1)) + 1];
  return [geohash, geohash.slice(0, -1) + (next || AFTER_LAST_LETTER)];
}

/** Ranges that touch become one, so that one query holds a whole view. */
export function joinRanges(ranges: GeohashRange[]): GeohashRange[] {
  const joined: GeohashRange[] = [];
  const sorted = [...ranges].sort(([one], [other]) => (one < other ? -1 : 1));
  for (const [start, end] of sorted) {
    const last = joined.at(-1);
    if (last?.[1] === start) {
      last[1] = end;
    } else {
      joined.push([start, end]);
    }
  }
  return joined;
}
