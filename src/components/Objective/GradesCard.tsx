import { useController, type Control } from 'react-hook-form';
import type { ReactNode } from 'react';
import type { ObjectiveAnswers } from '../../../domain/coach/objective/answers';
import { kindOfGrade } from '../../../domain/units/grades';
import { useGradeScale } from '../../hooks/logbook/useGradeScale';
import { GradeField } from '../Logbook/GradeField';
import { Card, Text } from '../ui';

export function GradesCard({
  control,
}: {
  control: Control<ObjectiveAnswers>;
}): ReactNode {
  const scale = useGradeScale();
  const present = useController({ control, name: 'grade' });
  const target = useController({ control, name: 'targetGrade' });
  const known = present.field.value ?? target.field.value;
  const kind = known ? kindOfGrade(known) : undefined;

  return (
    <Card>
      <Text role="heading" variant="header">
        Your grades
      </Text>
      <GradeField
        label="You climb now"
        placeholder="Choose"
        hint="The hardest that you get up within a few tries."
        scale={scale}
        kind={kind}
        value={present.field.value}
        error={present.fieldState.error?.message}
        onChange={present.field.onChange}
      />
      <GradeField
        label="Your target"
        scale={scale}
        kind={kind}
        value={target.field.value}
        error={target.fieldState.error?.message}
        onChange={target.field.onChange}
        onClear={() => target.field.onChange(null)}
      />
    </Card>
  );
}
