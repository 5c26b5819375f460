import { useStore } from 'zustand';
import { useServer } from './useServer';

export function useIsOnline(): boolean {
  return useStore(useServer().status, status => status.isOnline);
}
