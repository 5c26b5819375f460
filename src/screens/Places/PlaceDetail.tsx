import type { ReactNode } from 'react';

export function PlaceDetail(): ReactNode {
  return null; // UNBUILT
}
