import { onCall } from 'firebase-functions/v2/https';
import { findLocations } from '../../../domain/geo/findLocations';
import type { Elevation } from '../../../domain/geo/location';
import type { RankedIndex } from '../../../domain/geo/ranking';
import {
  positionSchema,
  searchSchema,
} from '../../../domain/geo/searchRequest';
import { readInput } from '../requests';
import { elevationAt } from './elevation';
import { readLocationIndex } from './indexFile';

// Both answer from public data and read nothing else, so anyone may call them.

/** Read at the first search, so that no other function pays for it. */
let index: RankedIndex | undefined;

export const searchLocations = onCall({ memory: '512MiB' }, request => {
  const { query, near } = readInput(request, searchSchema);
  index ??= readLocationIndex();
  return { locations: findLocations(index, query, near ?? undefined) };
});

export const lookUpElevation = onCall(async (request): Promise<Elevation> => {
  const position = readInput(request, positionSchema);
  return { elevationM: await elevationAt(position), isEstimate: true };
});
