import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { KeyValueStore } from '../../services/core';
import type { StoredKey, StoredValues } from '../../storage/schema';
import { parseJson, watchStored, writeStored } from '../../storage/stored';

type ValueAt<Key extends StoredKey> = StoredValues[Key] | undefined;

/**
 * State that outlives the app but stays on this phone, such as a draft.
 * Pass `account.storage` or `phoneStorage`. Setting `undefined` removes it.
 */
export function useStoredValue<Key extends StoredKey>(
  storage: KeyValueStore,
  key: Key,
): [ValueAt<Key>, (value: ValueAt<Key>) => void] {
  const subscribe = useCallback(
    (onChange: () => void) => watchStored(storage, key, onChange),
    [storage, key],
  );
  const text = useSyncExternalStore(subscribe, () => storage.getString(key));
  const value = useMemo(() => parseJson<ValueAt<Key>>(text), [text]);
  const setValue = useCallback(
    (next: ValueAt<Key>) => writeStored(storage, key, next),
    [storage, key],
  );
  return [value, setValue];
}
