import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { sendPasswordReset } from '../../api/auth.api';
import { useServer } from '../app/useServer';

export function usePasswordReset(): UseMutationResult<void, Error, string> {
  const server = useServer();
  return useMutation({
    mutationFn: (email: string) => sendPasswordReset(server, email),
  });
}
