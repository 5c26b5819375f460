import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useEffect, type ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { describeObjective } from '../../../domain/coach/objective/describe';
import { kindFor, type Aim } from '../../../domain/coach/objective/goal';
import { PRESETS } from '../../../domain/coach/objective/presets';
import type { ProfileDetails } from '../../../domain/profile/profile';
import { useGradeScale } from '../../hooks/logbook/useGradeScale';
import { useUnits } from '../../hooks/profile/useUnits';
import { PresetChips } from '../Objective/PresetChips';
import { PickerField } from '../ui';

interface Props {
  control: Control<ProfileDetails>;
  /** What the objective's own screen handed back. */
  returned: Aim | undefined;
}

/** A preset fills the objective in with one tap. Its own screen has the figures. */
export function ObjectiveField({ control, returned }: Props): ReactNode {
  const { navigate } = useNavigation();
  const units = useUnits();
  const scale = useGradeScale();
  const goalSport = useWatch({ control, name: 'goalSport' });
  const { value, onChange: setObjective } = useController({
    control,
    name: 'objective',
  }).field;
  const { value: start, onChange: setStart } = useController({
    control,
    name: 'start',
  }).field;
  const objective = value ?? undefined;

  useEffect(() => {
    if (returned) {
      setObjective(returned.objective ?? null);
      setStart(returned.start);
    }
  }, [returned, setObjective, setStart]);

  return (
    <>
      <PickerField
        label="Objective"
        hint={
          objective && objective.kind !== kindFor(goalSport)
            ? 'This objective is for another sport, and your plan will follow it.'
            : undefined
        }
        icon={ChevronRight}
        text={objective && describeObjective(objective, units, scale)}
        onOpen={() =>
          navigate('Objective', { draft: { objective, start, goalSport } })
        }
        onClear={() => setObjective(null)}
      />
      {!objective && (
        <PresetChips
          presets={PRESETS.filter(
            preset => preset.objective.kind === kindFor(goalSport),
          )}
          chosen={undefined}
          onChoose={preset => setObjective(preset.objective)}
        />
      )}
    </>
  );
}
