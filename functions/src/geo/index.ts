import { onCall } from 'firebase-functions/v2/https';
import { findLocations } from '../../../domain/geo/findLocations';
import {
  positionSchema,
  searchSchema,
} from '../../../domain/geo/searchRequest';
import { readInput } from '../requests';
import { heightAt } from './elevation';
import { deployedIndexes } from './indexFiles';

// Both answer from public data and read nothing else, so anyone may call them.

export const searchLocations = onCall({ memory: '512MiB' }, request => {
  const { query, near } = readInput(request, searchSchema);
  const locations = findLocations(deployedIndexes(), query, near ?? undefined);
  return { locations };
});

export const lookUpElevation = onCall(request =>
  heightAt(readInput(request, positionSchema)),
);
