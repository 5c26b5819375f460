import type { ReactNode } from 'react';

export function PhotoUploadsProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return children; // UNBUILT
}
