import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { DISTANCE, ELEVATION_GAIN } from '../../../domain/logbook/session';
import type { SessionDetails } from '../../../domain/logbook/sessionDetails';
import { useGradeScale } from '../../hooks/logbook/useGradeScale';
import { Columns, NumberField } from '../ui';
import { GradeField } from './GradeField';

/** How hard, how far and how high a session went. */
export function FigureFields({
  control,
}: {
  control: Control<SessionDetails>;
}): ReactNode {
  const scale = useGradeScale();
  const { field: grade } = useController({ control, name: 'hardestGrade' });
  const [type, distanceKm] = useWatch({
    control,
    name: ['type', 'distanceKm'],
  });
  const isClimb = type === 'climb';
  // A climb is not asked for a distance, but one that it has stays in view.
  const hasDistance = !isClimb || distanceKm !== undefined;

  const gradeField = (
    <GradeField
      label="Hardest grade"
      scale={scale}
      value={grade.value ?? undefined}
      onChange={grade.onChange}
      onClear={() => grade.onChange(null)}
    />
  );
  return (
    <>
      {isClimb && hasDistance && gradeField}
      <Columns>
        {hasDistance ? (
          <NumberField
            control={control}
            name="distanceKm"
            label="Distance"
            measure={DISTANCE}
            isOptional
          />
        ) : (
          gradeField
        )}
        <NumberField
          control={control}
          name="elevationGainM"
          label="Elevation gain"
          measure={ELEVATION_GAIN}
          isOptional
        />
      </Columns>
    </>
  );
}
