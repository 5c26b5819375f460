import { createContext, useContext } from 'react';
import type { Workspace } from '../../runtime/workspace';

export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) {
    throw new Error('useWorkspace must be used inside RootNavigator.');
  }
  return workspace;
}
