import { fold } from '../../../domain/text/fold';
import { useUserStorage } from '../account/useUserStorage';
import { useStoredValue } from '../app/useStoredValue';

const MAX_RECENT = 8;

export interface RecentSearches {
  /** The newest first. */
  texts: string[];
  remember(text: string): void;
  clear(): void;
}

export function useRecentSearches(): RecentSearches {
  const storage = useUserStorage();
  const [texts = [], setTexts] = useStoredValue(storage, 'search/recent');

  function remember(text: string): void {
    if (fold(text) !== '') {
      const others = texts.filter(other => fold(other) !== fold(text));
      setTexts([text.trim(), ...others].slice(0, MAX_RECENT));
    }
  }

  return { texts, remember, clear: () => setTexts(undefined) };
}
