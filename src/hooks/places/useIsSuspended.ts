import { useQuery } from '@tanstack/react-query';
import { fetchIsSuspended } from '../../api/moderation.api';
import { useAccount } from '../account/useAccount';
import { useIsOnline } from '../app/useIsOnline';

/** Decides only what is shown. The server checks the suspension for itself. */
export function useIsSuspended(): boolean {
  const { server, uid } = useAccount();
  const { data = false } = useQuery({
    queryKey: ['isSuspended'],
    queryFn: () => fetchIsSuspended(server, uid),
    enabled: useIsOnline(),
  });
  return data;
}
