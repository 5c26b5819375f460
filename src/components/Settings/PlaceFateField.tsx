import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type {
  DeletionRequest,
  PlaceFate,
} from '../../../domain/account/deletion';
import { colors } from '../../theme';
import { Field, Row, RowGroup, Tappable } from '../ui';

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
          {CHOICES.map(({ fate, ...words }) => {
            const isChosen = fate === field.value;
            const mark = isChosen ? (
              <CircleCheck size={22} color={colors.navy} />
            ) : (
              <Circle size={22} color={colors.faint} />
            );
            return (
              <Tappable
                key={fate}
                role="radio"
                aria-checked={isChosen}
                onPress={() => field.onChange(fate)}
              >
                <Row {...words} leading={mark} />
              </Tappable>
            );
          })}
        </RowGroup>
      </View>
    </Field>
  );
}
