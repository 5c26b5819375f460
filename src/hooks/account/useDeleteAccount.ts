import type { DeletionRequest } from '../../../domain/account/deletion';
import { requestDeletion } from '../../api/account.api';
import { useFeedback } from '../app/useFeedback';
import { useRuntime } from '../app/useRuntime';
import { useAccount } from './useAccount';

/** Nothing on the phone is touched until the server has accepted. */
export function useDeleteAccount(): (
  request: DeletionRequest,
) => Promise<void> {
  const { membership, services } = useRuntime();
  const { uid, server, storage } = useAccount();
  const feedback = useFeedback();

  return async request => {
    await requestDeletion(server, request);
    // Signing out comes first, so that sync cannot write anything back.
    await membership.signOut();
    storage.clearAll();
    services.openPhotoFolder(uid).clear();
    services.clearSharedFiles();
    feedback.succeeded('Your account has been deleted');
  };
}
