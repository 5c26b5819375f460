import type { Server } from '../../api/server';
import { useRuntime } from './useRuntime';

export function useServer(): Server {
  return useRuntime().server;
}
