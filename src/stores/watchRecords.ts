import type { Unsubscribe } from '../services/core';
import type { Account } from './account';
import type { RecordLists } from './records';

/**
 * For rules that write records in answer to others. It gives the listener what was
 * just written, here or by sync. It is silent while a pull is half done, since a
 * missing record would mislead the rule, and then gives every record.
 */
export function watchWholeRecords(
  { records, sync }: Account,
  listener: (written: Partial<RecordLists>) => void,
): Unsubscribe {
  function tell(written: Partial<RecordLists>): void {
    if (sync.status.getState().isWhole) {
      listener(written);
    }
  }

  const stopWatchingWrites = records.onWritten(tell);
  const stopWatchingSync = sync.status.subscribe((_status, before) => {
    if (!before.isWhole) {
      tell(records.lists.getState());
    }
  });
  tell({});
  return () => {
    stopWatchingWrites();
    stopWatchingSync();
  };
}
