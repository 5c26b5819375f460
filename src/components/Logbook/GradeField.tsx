import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import {
  formatGrade,
  GRADE_KIND_LABELS,
  GRADE_KINDS,
  gradesOf,
  kindOfGrade,
  type Grade,
  type GradeKind,
  type GradeScale,
} from '../../../domain/units/grades';
import {
  Chip,
  ChipGroup,
  PickerField,
  Segmented,
  Sheet,
  type PickerFieldProps,
} from '../ui';

interface Props extends Omit<PickerFieldProps, 'text' | 'icon' | 'onOpen'> {
  value: Grade | undefined;
  onChange: (grade: Grade) => void;
  scale: GradeScale;
  /** Without it, the sheet offers both routes and boulders. */
  kind?: GradeKind;
}

const KINDS = GRADE_KINDS.map(value => ({
  value,
  label: GRADE_KIND_LABELS[value],
}));

export function GradeField({
  value,
  onChange,
  scale,
  kind,
  ...fieldProps
}: Props): ReactNode {
  const [openKind, setOpenKind] = useState<GradeKind>();
  const text = value ? formatGrade(value, scale) : undefined;

  return (
    <>
      <PickerField
        {...fieldProps}
        text={text}
        icon={ChevronDown}
        onOpen={() =>
          setOpenKind(kind ?? (value ? kindOfGrade(value) : 'route'))
        }
      />
      {openKind && (
        <Sheet title={fieldProps.label} onClose={() => setOpenKind(undefined)}>
          {!kind && (
            <Segmented
              options={KINDS}
              value={openKind}
              onChange={setOpenKind}
            />
          )}
          <ChipGroup>
            {gradesOf(openKind, scale).map(grade => (
              <Chip
                key={grade}
                label={formatGrade(grade, scale)}
                isSelected={formatGrade(grade, scale) === text}
                onPress={() => {
                  setOpenKind(undefined);
                  onChange(grade);
                }}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </>
  );
}
