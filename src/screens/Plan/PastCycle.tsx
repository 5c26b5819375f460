import type { ReactNode } from 'react';

export function PastCycle(): ReactNode {
  return null; // UNBUILT
}
