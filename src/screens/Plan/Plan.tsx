import type { ReactNode } from 'react';

export function Plan(): ReactNode {
  return null; // UNBUILT
}
