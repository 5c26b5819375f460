import type { ReactNode } from 'react';

export function WorkoutPlayer(): ReactNode {
  return null; // UNBUILT
}
