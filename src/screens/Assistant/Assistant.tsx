import type { ReactNode } from 'react';

export function Assistant(): ReactNode {
  return null; // UNBUILT
}
