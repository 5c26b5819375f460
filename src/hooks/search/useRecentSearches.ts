import { MAX_QUERY_LENGTH } from '../../../domain/geo/location';
import { placeIdIn } from '../../../domain/places/sharing';
import { plainName } from '../../../domain/text/spellings';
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
    const isPasted = text.length > MAX_QUERY_LENGTH || placeIdIn(text);
    if (plainName(text) !== '' && !isPasted) {
      const others = texts.filter(
        other => plainName(other) !== plainName(text),
      );
      setTexts([text.trim(), ...others].slice(0, MAX_RECENT));
    }
  }

  return { texts, remember, clear: () => setTexts(undefined) };
}
