import type { ReactNode } from 'react';
import {
  SESSION_TYPE_LABELS,
  SESSION_TYPES,
  type SessionType,
} from '../../../domain/logbook/session';
import { FilterChips } from './FilterChips';

const LABELS = { ...SESSION_TYPE_LABELS, discovery: 'Discovery' };

interface Props {
  value: SessionType | undefined;
  onChange: (type: SessionType | undefined) => void;
}

export function TypeFilter(props: Props): ReactNode {
  return (
    <FilterChips
      allLabel="All"
      options={SESSION_TYPES}
      labels={LABELS}
      {...props}
    />
  );
}
