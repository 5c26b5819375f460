import { BASE32, BITS_PER_CHAR } from 'geofire-common';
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
