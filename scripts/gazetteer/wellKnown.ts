import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Entry } from '../../domain/geo/buildIndex';
import { distanceKm } from '../../domain/places/geometry';
import { plainName } from '../../domain/text/spellings';
import { areaOf } from './areas';

const SAME_WITHIN_KM = 2;
const KM_PER_DEGREE = 111;

/** The best-known summits and climbing areas. The list is model-labelled; see docs/search.md. */
export function readWellKnown(): Entry[] {
  const list = readFileSync(join(__dirname, 'wellKnown.csv'), 'utf8');
  const [, ...lines] = list.trim().split(/\r?\n/);

  return lines.map(line => {
    const [
      name = '',
      others,
      kind,
      lat,
      lng,
      metres,
      country = '',
      region = '',
    ] = line.split(',');
    return {
      name,
      otherNames: others ? others.split(';') : [],
      kind: kind === 'crag' ? 'crag' : 'peak',
      lat: Number(lat),
      lng: Number(lng),
      area: areaOf(country, region),
      recordedM: metres ? Number(metres) : undefined,
      isWellKnown: true,
    };
  });
}

/** A landmark that is already well known only lends it its names, so it is found once. */
export function mergedWithWellKnown(landmarks: Entry[]): Entry[] {
  const wellKnown = readWellKnown();
  return landmarks.map(landmark => {
    const twin = wellKnown.find(known => areOne(known, landmark));
    return twin
      ? { ...twin, otherNames: namesOf(landmark), isWellKnown: false }
      : landmark;
  });
}

function areOne(known: Entry, landmark: Entry): boolean {
  return (
    // This cheap test rules out nearly every pair.
    Math.abs(known.lat - landmark.lat) * KM_PER_DEGREE <= SAME_WITHIN_KM &&
    ['peak', 'crag'].includes(landmark.kind) &&
    distanceKm(known, landmark) <= SAME_WITHIN_KM &&
    namesOf(known).some(name =>
      namesOf(landmark).map(plainName).includes(plainName(name)),
    )
  );
}

function namesOf({ name, otherNames }: Entry): string[] {
  return [name, ...otherNames];
}
