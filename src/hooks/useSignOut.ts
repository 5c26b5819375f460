import { formatCount } from '../../domain/units/format';
import { useAccount } from './useAccount';
import { usePhotoQueue } from './usePhotoQueue';
import { useRuntime } from './useRuntime';

/** Uploads what is waiting, and asks first if some of it could not be sent. */
export function useSignOut(): () => Promise<void> {
  const { membership, services } = useRuntime();
  const { sync } = useAccount();
  const photos = usePhotoQueue();

  return async () => {
    const unsent = (await sync.run()).unsent + (await photos.flush()).unsent;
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
      await membership.signOut();
    }
  };
}
