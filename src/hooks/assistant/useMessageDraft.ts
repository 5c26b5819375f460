import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useAccount } from '../account/useAccount';

const DRAFT_KEY = 'assistant/draft';

/**
 * The unsent message, which outlives the screen. It is a store, so that a
 * keystroke renders only the field.
 */
export function useMessageDraft(): StoreApi<string> {
  const { storage } = useAccount();
  const [draft] = useState(() => {
    const store = createStore(() => storage.getString(DRAFT_KEY) ?? '');
    store.subscribe(text => storage.set(DRAFT_KEY, text));
    return store;
  });
  return draft;
}
