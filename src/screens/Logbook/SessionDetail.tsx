import type { ReactNode } from 'react';

export function SessionDetail(): ReactNode {
  return null; // UNBUILT
}
