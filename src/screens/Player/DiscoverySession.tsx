import type { ReactNode } from 'react';

export function DiscoverySession(): ReactNode {
  return null; // UNBUILT
}
