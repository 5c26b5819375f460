import type { FoundAnywhere } from '../../domain/search/results';
import type { Server } from './server';

export function searchPlaces(
  server: Server,
  query: string,
): Promise<FoundAnywhere> {
  return server.call('searchPlaces', { query });
}
