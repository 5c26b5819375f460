import { useQuery } from '@tanstack/react-query';
import type { Position } from '../../../domain/places/place';
import { foldedWords } from '../../../domain/text/fold';
import type { Server } from '../../api/server';
import { useIsOnline } from '../app/useIsOnline';
import { useServer } from '../app/useServer';
import { afterPause } from './afterPause';

export interface Search<Result> {
  found: Result[];
  isLoading: boolean;
  error: Error | null;
  retry: () => Promise<unknown>;
}

/**
 * Asks the server as the user types. An answer is filed under the words that
 * it answers, so a late one never shows for newer words.
 */
export function useServerSearch<Result>(
  name: string,
  ask: (server: Server, text: string, near?: Position) => Promise<Result[]>,
  text: string,
  near?: Position,
): Search<Result> & { isAnswered: boolean } {
  const server = useServer();
  const isOnline = useIsOnline();
  const words = foldedWords(text);
  const { data, isSuccess, isLoading, error, refetch } = useQuery({
    queryKey: [name, words, near?.lat, near?.lng],
    queryFn: ({ signal }) =>
      afterPause(signal).then(() => ask(server, text, near)),
    enabled: isOnline && words.length > 0,
    // The next search for the same words may find a place added or hidden since.
    gcTime: 0,
  });
  return {
    found: data ?? [],
    isAnswered: isSuccess,
    isLoading,
    // Being offline is no failure: the banner says what it means.
    error: isOnline ? error : null,
    retry: refetch,
  };
}
