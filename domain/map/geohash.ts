import { BASE32, BITS_PER_CHAR, geohashForLocation } from 'geofire-common';
import { WORLD, type Bounds } from '../places/geometry';
import type { Position } from '../places/place';

export function geohashOf({ lat, lng }: Position, length: number): string {
  return length === 0 ? '' : geohashForLocation([lat, lng], length);
}

/** The geohashes that this one is inside, from the world's ('') down. */
export function parentsOf(geohash: string): string[] {
  return [...geohash].map((_, length) => geohash.slice(0, length));
}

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
