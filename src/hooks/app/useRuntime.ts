import { createContext, useContext } from 'react';
import type { Runtime } from '../../runtime/runtime';
import type { Services } from '../../services';

export interface AppRuntime extends Runtime {
  services: Services;
}

export const RuntimeContext = createContext<AppRuntime | undefined>(undefined);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime must be used inside App.');
  }
  return runtime;
}
