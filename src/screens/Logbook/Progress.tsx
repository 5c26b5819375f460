import type { ReactNode } from 'react';

export function Progress(): ReactNode {
  return null; // UNBUILT
}
