import type { Elevation, FoundLocation } from '../../domain/geo/location';
import type { Position } from '../../domain/places/place';
import type { Server } from './server';

export function lookUpElevation(
  server: Server,
  { lat, lng }: Position,
): Promise<Elevation> {
  return server.call('lookUpElevation', { lat, lng });
}

export async function searchLocations(
  server: Server,
  query: string,
  near?: Position,
): Promise<FoundLocation[]> {
  const { locations } = await server.call('searchLocations', {
    query,
    near: near && { lat: near.lat, lng: near.lng },
  });
  return locations;
}
