import type { ReactNode } from 'react';

export function ModerationQueue(): ReactNode {
  return null; // UNBUILT
}
