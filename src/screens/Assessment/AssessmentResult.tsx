import type { ReactNode } from 'react';

export function AssessmentResult(): ReactNode {
  return null; // UNBUILT
}
