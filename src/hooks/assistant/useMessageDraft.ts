import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readStored, writeStored } from '../../storage/stored';
import { useAccount } from '../account/useAccount';

/**
 * The unsent message, which outlives the screen. It is a store, so that a
 * keystroke renders only the field.
 */
export function useMessageDraft(): StoreApi<string> {
  const { storage } = useAccount();
  const [draft] = useState(() => {
    const store = createStore(
      () => readStored(storage, 'assistant/unsentText') ?? '',
    );
    store.subscribe(text => writeStored(storage, 'assistant/unsentText', text));
    return store;
  });
  return draft;
}
