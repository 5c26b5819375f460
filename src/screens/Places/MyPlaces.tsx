import type { ReactNode } from 'react';

export function MyPlaces(): ReactNode {
  return null; // UNBUILT
}
