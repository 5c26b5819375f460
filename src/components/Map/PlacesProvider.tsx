import type { ReactNode } from 'react';

export function PlacesProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return children; // UNBUILT
}
