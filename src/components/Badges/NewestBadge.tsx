import type { ReactNode } from 'react';

export function NewestBadge(): ReactNode {
  return null; // UNBUILT
}
