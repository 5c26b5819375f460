import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { toggled } from '../../../domain/lists';
import {
  SPORT_LABELS,
  SPORTS,
  type ProfileDetails,
  type Sport,
} from '../../../domain/profile/profile';
import { Chip, ChipGroup, Field } from '../ui';

/** The member's sports and, if there are several, the one that leads. */
export function SportFields({
  control,
}: {
  control: Control<ProfileDetails>;
}): ReactNode {
  const { field: sports, fieldState } = useController({
    control,
    name: 'sports',
  });
  const { field: goalSport } = useController({ control, name: 'goalSport' });

  function toggle(sport: Sport): void {
    const chosen = toggled(sports.value, sport);
    sports.onChange(chosen);
    if (!chosen.includes(goalSport.value)) {
      goalSport.onChange(chosen[0] ?? sport);
    }
  }

  return (
    <>
      <Field label="Your sports" error={fieldState.error?.message}>
        <ChipGroup>
          {SPORTS.map(sport => (
            <Chip
              key={sport}
              role="checkbox"
              label={SPORT_LABELS[sport]}
              icon={sports.value.includes(sport) ? Check : undefined}
              isSelected={sports.value.includes(sport)}
              onPress={() => toggle(sport)}
            />
          ))}
        </ChipGroup>
      </Field>
      {sports.value.length > 1 && (
        <Field
          label="Which one is your goal for?"
          hint="That sport leads your plan."
        >
          <ChipGroup>
            {sports.value.map(sport => (
              <Chip
                key={sport}
                label={SPORT_LABELS[sport]}
                isSelected={sport === goalSport.value}
                onPress={() => goalSport.onChange(sport)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
    </>
  );
}
