import { useQuery } from '@tanstack/react-query';
import { fetchIsModerator } from '../../api/auth.api';
import { useOptionalAccount } from '../account/useAccount';
import { useIsOnline } from '../app/useIsOnline';
import { useServer } from '../app/useServer';

const RECHECK_AFTER_MS = 5 * 60_000;

/** Decides only what is shown. The server checks the role for itself. */
export function useIsModerator(): boolean {
  const server = useServer();
  const account = useOptionalAccount();
  const isOnline = useIsOnline();
  const { data } = useQuery({
    queryKey: ['isModerator'],
    queryFn: () => fetchIsModerator(server),
    enabled: account !== undefined && isOnline,
    staleTime: RECHECK_AFTER_MS,
  });
  return data ?? false;
}
