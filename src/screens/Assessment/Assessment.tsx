import type { ReactNode } from 'react';

export function Assessment(): ReactNode {
  return null; // UNBUILT
}
