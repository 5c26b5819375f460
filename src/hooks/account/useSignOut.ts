import { formatCount } from '../../../domain/units/format';
import { useRuntime } from '../app/useRuntime';
import { useSendWaiting } from './useSendWaiting';

/** Uploads what is waiting, and asks first if some of it could not be sent. */
export function useSignOut(): () => Promise<void> {
  const { membership, services } = useRuntime();
  const sendWaiting = useSendWaiting();

  return async () => {
    const unsent = await sendWaiting();
    const mayLeave =
      unsent === 0 ||
      (await services.confirm({
        title: 'Not everything has synced',
        message: `${formatCount(unsent, 'change')} will wait on this phone until you sign in here again.`,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (mayLeave) {
      services.clearSharedFiles();
      services.forgetPickedFiles();
      await membership.signOut();
    }
  };
}
