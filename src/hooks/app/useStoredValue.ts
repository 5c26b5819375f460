import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { KeyValueStore } from '../../services/core';
import { parseJson, writeJson } from '../../storage/stored';

/**
 * State that outlives the app but stays on this phone, such as a draft.
 * Pass `account.storage` or `phoneStorage`. Setting `undefined` removes it.
 */
export function useStoredValue<Value>(
  storage: KeyValueStore,
  key: string,
): [Value | undefined, (value: Value | undefined) => void] {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const listener = storage.addOnValueChangedListener(changedKey => {
        if (changedKey === key) {
          onChange();
        }
      });
      return () => listener.remove();
    },
    [storage, key],
  );
  const text = useSyncExternalStore(subscribe, () => storage.getString(key));
  const value = useMemo(() => parseJson<Value>(text), [text]);
  const setValue = useCallback(
    (next: Value | undefined) => writeJson(storage, key, next),
    [storage, key],
  );
  return [value, setValue];
}
