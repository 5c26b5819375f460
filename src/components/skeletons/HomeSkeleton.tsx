import type { ReactNode } from 'react';
import { radius } from '../../theme';
import { Columns, ScrollBody } from '../ui';
import { Bone } from './Bone';
import { RowsSkeleton } from './RowsSkeleton';

export function HomeSkeleton(): ReactNode {
  return (
    <ScrollBody>
      <Bone height={176} radius={radius.card} />
      <Bone height={96} radius={radius.card} />
      <Columns>
        <Bone height={68} radius={radius.card} />
        <Bone height={68} radius={radius.card} />
        <Bone height={68} radius={radius.card} />
      </Columns>
      <RowsSkeleton rows={2} />
    </ScrollBody>
  );
}
