import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ELEVATION, type PlaceDetails } from '../../../domain/places/details';
import { formatElevation } from '../../../domain/places/elevation';
import type { Position } from '../../../domain/places/place';
import { useElevation } from '../../hooks/places/useElevation';
import { useUnits } from '../../hooks/profile/useUnits';
import { Chip, NumberField, Row } from '../ui';

/** The form holds only a known height. Without one, the server stores its estimate. */
export function ElevationField({
  position,
}: {
  position: Position;
}): ReactNode {
  const { control } = useFormContext<PlaceDetails>();
  const knownM = useWatch({ control, name: 'elevationM' });
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { elevationM, isLoading } = useElevation(position);
  const units = useUnits();
  const estimate =
    elevationM === undefined
      ? undefined
      : formatElevation(elevationM, true, units);

  if (isCorrecting || knownM !== undefined) {
    return (
      <NumberField
        control={control}
        name="elevationM"
        label="Elevation"
        hint={`Leave it empty to use the estimate${estimate ? `, ${estimate}` : ''}.`}
        measure={ELEVATION}
        isOptional
      />
    );
  }
  return (
    <Row
      title={
        estimate ??
        (isLoading ? 'Finding the height…' : 'Filled in when you save')
      }
      detail="Estimated elevation"
      trailing={
        <Chip
          role="button"
          label="Correct it"
          onPress={() => setIsCorrecting(true)}
        />
      }
    />
  );
}
