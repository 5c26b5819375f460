import type { ReactNode } from 'react';

export function LatestSummary(): ReactNode {
  return null; // UNBUILT
}
