import { ValidationError } from 'yup';
import {
  placeDetailsSchema,
  type PlaceDetails,
} from '../../domain/places/details';
import { areTooClose, nameKey } from '../../domain/places/duplicates';
import type { PlaceKind, Position } from '../../domain/places/place';
import type { Point } from './geoJson';
import { importIdOf } from './identity';

/** A feature as a place's details, or why it is left out. */
export type Screened = { name: string } & (
  { details: PlaceDetails; note?: string } | { problem: string }
);

const importedSchema = placeDetailsSchema.omit(['difficulty']);

/** Checks each point as the place form would. Of two duplicates, the first is kept. */
export function screenPoints(points: Point[], kind: PlaceKind): Screened[] {
  const kept = new Map<string, (Position & { number: number })[]>();

  return points.map((point, index) => {
    const screened = validate(point, kind);
    if ('problem' in screened) {
      return screened;
    }
    const { name, details } = screened;
    const namesakes = kept.get(nameKey(details)) ?? [];
    const twin = namesakes.find(other => areTooClose(other, details));
    if (twin) {
      return { name, problem: `It is a duplicate of feature ${twin.number}.` };
    }
    kept.set(nameKey(details), [
      ...namesakes,
      { ...details, number: index + 1 },
    ]);
    return screened;
  });
}

function validate(point: Point, kind: PlaceKind): Screened {
  if ('problem' in point) {
    return point;
  }
  const { note, ...given } = point;
  try {
    const id = importIdOf(point);
    const details = importedSchema.validateSync({ ...given, id, kind });
    return { name: point.name, details, note };
  } catch (error) {
    if (error instanceof ValidationError) {
      return { name: point.name, problem: error.message };
    }
    throw error;
  }
}
