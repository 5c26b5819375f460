import type { ReactNode } from 'react';

export function PlaceForm(): ReactNode {
  return null; // UNBUILT
}
