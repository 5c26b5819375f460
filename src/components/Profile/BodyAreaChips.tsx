import type { ReactNode } from 'react';
import {
  BODY_AREA_LABELS,
  BODY_AREAS,
} from '../../../domain/coach/workouts/preferences';
import type { GoEasyChoice } from '../../hooks/profile/useGoEasyChoice';
import { Chip, ChipGroup } from '../ui';

export function BodyAreaChips({ choice }: { choice: GoEasyChoice }): ReactNode {
  return (
    <ChipGroup>
      {BODY_AREAS.map(area => (
        <Chip
          key={area}
          role="checkbox"
          label={BODY_AREA_LABELS[area]}
          isSelected={choice.areas.includes(area)}
          onPress={() => choice.toggle(area)}
        />
      ))}
    </ChipGroup>
  );
}
