import { useFocusEffect } from '@react-navigation/native';
import { ExplainedError } from '../../api/errors';
import { useAction } from '../app/useAction';
import { useAccount } from './useAccount';

/**
 * For a screen that shows what another phone may have changed. It syncs when the
 * screen opens, if the last pull is old, and gives the props for a pull-down.
 */
export function usePullToSync(): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const { sync } = useAccount();
  useFocusEffect(sync.runIfStale);

  const { run, isRunning } = useAction(async () => {
    await sync.run();
    const { failure } = sync.status.getState();
    if (failure) {
      throw new ExplainedError(failure);
    }
  });
  return { refreshing: isRunning, onRefresh: run };
}
