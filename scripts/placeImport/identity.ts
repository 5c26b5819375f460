import { createHash } from 'node:crypto';
import { PLACE_KINDS, type Place } from '../../domain/places/place';
import { fold } from '../../domain/text/fold';
import { plainName } from '../../domain/text/spellings';

type Feature = Pick<Place, 'name' | 'lat' | 'lng'>;

/** The same name at the same point gets the same id, so a second run finds its place. */
export function importIdOf(feature: Feature): string {
  return idFor(plainName(feature.name), feature);
}

/** Release 1.0.0 made the kind part of the id, so a feature may have a place of each. */
export function possibleIdsOf(feature: Feature): string[] {
  const earlier = PLACE_KINDS.map(kind =>
    idFor(`${kind}:${fold(feature.name)}`, feature),
  );
  return [importIdOf(feature), ...earlier];
}

/** Members choose the ids of their places, so the id alone does not prove it. */
export function isImportOf(feature: Feature, place: Place): boolean {
  return (
    place.credit !== undefined &&
    place.lat === feature.lat &&
    place.lng === feature.lng &&
    plainName(place.name) === plainName(feature.name)
  );
}

function idFor(key: string, { lat, lng }: Feature): string {
  const hash = createHash('sha256').update(`${key}@${lat},${lng}`);
  return hash.digest('hex').slice(0, 24);
}
