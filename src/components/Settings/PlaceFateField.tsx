import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type {
  DeletionRequest,
  PlaceFate,
} from '../../../domain/account/deletion';
import { Field, RadioRow, RowGroup } from '../ui';

const LABEL = 'The places that you shared';

const CHOICES: { fate: PlaceFate; title: string; detail: string }[] = [
  {
    fate: 'anonymize',
    title: 'Anonymize my places',
    detail:
      'They stay on the map with their photos, but without your name. Any that you hid are deleted.',
  },
  {
    fate: 'delete',
    title: 'Delete my places',
    detail: 'They leave the map for everyone, with their photos.',
  },
];

export function PlaceFateField({
  control,
}: {
  control: Control<DeletionRequest>;
}): ReactNode {
  const { field, fieldState } = useController({ control, name: 'places' });

  return (
    <Field label={LABEL} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={LABEL}>
        <RowGroup>
          {CHOICES.map(({ fate, ...words }) => (
            <RadioRow
              key={fate}
              {...words}
              isSelected={fate === field.value}
              onPress={() => field.onChange(fate)}
            />
          ))}
        </RowGroup>
      </View>
    </Field>
  );
}
