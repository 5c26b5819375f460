import type { ReactNode } from 'react';

export function CoachCards(): ReactNode {
  return null; // UNBUILT
}
