import type { ReactNode } from 'react';

export function OfflineAreas(): ReactNode {
  return null; // UNBUILT
}
