import type { Services } from '../../services';
import { useRuntime } from './useRuntime';

export function useServices(): Services {
  return useRuntime().services;
}
