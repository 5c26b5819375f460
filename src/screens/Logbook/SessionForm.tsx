import type { ReactNode } from 'react';

export function SessionForm(): ReactNode {
  return null; // UNBUILT
}
