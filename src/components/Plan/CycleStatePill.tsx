import type { ReactNode } from 'react';
import type { CycleState } from '../../../domain/coach/plan/cycle';
import type { Tone } from '../../theme';
import { Pill } from '../ui';

const STATES: Record<CycleState, { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'green' },
  paused: { label: 'Paused', tone: 'amber' },
  completed: { label: 'Completed', tone: 'blue' },
  abandoned: { label: 'Abandoned', tone: 'grey' },
};

export function CycleStatePill({ state }: { state: CycleState }): ReactNode {
  return <Pill {...STATES[state]} />;
}
