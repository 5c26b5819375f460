import type { ReactNode } from 'react';

export function PlaceList(): ReactNode {
  return null; // UNBUILT
}
