import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import {
  SESSION_TYPE_LABELS,
  SESSION_TYPES,
} from '../../../domain/logbook/session';
import type { SessionDetails } from '../../../domain/logbook/sessionDetails';
import { Chip, ChipGroup } from '../ui';

const LOGGED_TYPES = SESSION_TYPES.filter(type => type !== 'discovery');

export function TypeChips({
  control,
}: {
  control: Control<SessionDetails>;
}): ReactNode {
  const { field } = useController({ control, name: 'type' });
  return (
    <ChipGroup>
      {LOGGED_TYPES.map(type => (
        <Chip
          key={type}
          label={SESSION_TYPE_LABELS[type]}
          isSelected={type === field.value}
          onPress={() => field.onChange(type)}
        />
      ))}
    </ChipGroup>
  );
}
