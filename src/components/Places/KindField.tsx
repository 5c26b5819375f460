import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { PlaceDetails } from '../../../domain/places/details';
import {
  PLACE_KIND_LABELS,
  PLACE_KINDS,
  type PlaceKind,
} from '../../../domain/places/place';
import { PLACE_ICONS } from '../Map/kinds';
import { Chip, ChipGroup, Field } from '../ui';

const MEANINGS: Record<PlaceKind, string> = {
  spot: 'A crag, a summit, a lake or a view.',
  session: 'Somewhere to train: a hill, a loop or a bar.',
  bivouac: 'Somewhere to spend the night.',
};

export function KindField(): ReactNode {
  const { field } = useController<PlaceDetails, 'kind'>({ name: 'kind' });
  return (
    <Field label="Kind" hint={MEANINGS[field.value]}>
      <ChipGroup>
        {PLACE_KINDS.map(kind => (
          <Chip
            key={kind}
            label={PLACE_KIND_LABELS[kind]}
            icon={PLACE_ICONS[kind]}
            isSelected={kind === field.value}
            onPress={() => field.onChange(kind)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
