import { useQuery } from '@tanstack/react-query';
import type { Position } from '../../../domain/places/place';
import { plainName, spellingsOf } from '../../../domain/text/spellings';
import type { Server } from '../../api/server';
import { useIsOnline } from '../app/useIsOnline';
import { useServer } from '../app/useServer';
import { afterPause } from './afterPause';

export interface Progress {
  isLoading: boolean;
  error: Error | null;
  retry: () => Promise<unknown>;
}

/**
 * Asks the server as the user types. An answer is filed under the words that
 * it answers, so a late one never shows for newer words.
 */
export function useServerSearch<Answer>(
  name: string,
  ask: (server: Server, text: string, near?: Position) => Promise<Answer>,
  text: string,
  near?: Position,
): Progress & { answer?: Answer } {
  const server = useServer();
  const isOnline = useIsOnline();
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: [name, spellingsOf(text), near?.lat, near?.lng],
    queryFn: ({ signal }) =>
      afterPause(signal).then(() => ask(server, text, near)),
    enabled: isOnline && plainName(text) !== '',
    // The next search for the same words may find a place added or hidden since.
    gcTime: 0,
  });
  return {
    answer: data,
    isLoading,
    // Being offline is no failure: the banner says what it means.
    error: isOnline ? error : null,
    retry: refetch,
  };
}
