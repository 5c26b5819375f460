import type { DeletionRequest } from '../../../domain/account/deletion';
import { deleteAccount } from '../../stores/deletedAccounts';
import { useFeedback } from '../app/useFeedback';
import { useRuntime } from '../app/useRuntime';
import { useAccount } from './useAccount';

export function useDeleteAccount(): (
  request: DeletionRequest,
) => Promise<void> {
  const runtime = useRuntime();
  const account = useAccount();
  const feedback = useFeedback();

  return async request => {
    await deleteAccount(runtime, account, request);
    feedback.succeeded('Your account has been deleted');
  };
}
