import { createHash } from 'node:crypto';
import { ValidationError } from 'yup';
import { placeDetailsSchema } from '../../domain/places/details';
import { nameKey } from '../../domain/places/duplicates';
import { newPlace } from '../../domain/places/editing';
import type { PlaceKind } from '../../domain/places/place';
import { fold } from '../../domain/text/fold';
import { inTurn } from '../../functions/src/inTurn';
import { DuplicateError } from '../../functions/src/places/names';
import { withElevation } from '../../functions/src/places/publishing';
import { changePlace, PlaceGoneError } from '../../functions/src/places/store';
import type { Point } from './geoJson';

export interface Source {
  kind: PlaceKind;
  credit: string;
}

interface Result {
  name: string;
  outcome: 'added' | 'earlier' | 'skipped';
  reason?: string;
}

const importedSchema = placeDetailsSchema.omit(['difficulty']);

/** All at once, but namesakes in turn, so that the first of two duplicates is kept. */
export function importPoints(
  points: Point[],
  source: Source,
): Promise<Result[]> {
  return Promise.all(
    points.map(point =>
      inTurn(fold(point.name), () => importPoint(point, source)),
    ),
  );
}

async function importPoint(
  point: Point,
  { kind, credit }: Source,
): Promise<Result> {
  const { name } = point;
  if ('problem' in point) {
    return { name, outcome: 'skipped', reason: point.problem };
  }
  // The same point gets the same id, so a second run brings no deleted place back.
  const id = createHash('sha256')
    .update(`${nameKey({ name, kind })}@${point.lat},${point.lng}`)
    .digest('hex')
    .slice(0, 24);

  try {
    const details = await withElevation(
      importedSchema.validateSync({ ...point, id, kind }),
    );
    let isNew = false;
    await changePlace(id, place => {
      isNew = !place;
      return place ?? { ...newPlace(details, Date.now()), credit };
    });
    return { name, outcome: isNew ? 'added' : 'earlier' };
  } catch (error) {
    if (
      error instanceof ValidationError ||
      error instanceof DuplicateError ||
      error instanceof PlaceGoneError
    ) {
      return { name, outcome: 'skipped', reason: error.message };
    }
    throw error;
  }
}
