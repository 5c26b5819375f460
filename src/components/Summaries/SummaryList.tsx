import type { ReactNode } from 'react';

export function SummaryList(): ReactNode {
  return null; // UNBUILT
}
