import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { ELEVATION, type PlaceDetails } from '../../../domain/places/details';
import { formatElevation } from '../../../domain/places/elevation';
import type { Position } from '../../../domain/places/place';
import { useElevation } from '../../hooks/places/useElevation';
import { useUnits } from '../../hooks/profile/useUnits';
import { Chip, Notice, NumberField, Row } from '../ui';

interface Props {
  position: Position;
  /** The pin has left the place that a typed height was for. */
  isAskedAgain: boolean;
}

/** The form holds a typed height, or the GPS's estimate. Without either, the server looks one up. */
export function ElevationField({ position, isAskedAgain }: Props): ReactNode {
  const { control } = useFormContext<PlaceDetails>();
  const { field: height } = useController({ control, name: 'elevationM' });
  const { field: isEstimate } = useController({
    control,
    name: 'isElevationEstimate',
  });
  const givenM = height.value ?? undefined;
  const [isTyping, setIsTyping] = useState(
    givenM !== undefined && !isEstimate.value,
  );
  const found = useElevation(position);
  const units = useUnits();
  const lookedUp =
    found.elevationM === undefined
      ? undefined
      : formatElevation(found.elevationM, found.isEstimate, units);

  function correct(): void {
    height.onChange(null);
    isEstimate.onChange(false);
    setIsTyping(true);
  }

  if ((isTyping || isAskedAgain) && !isEstimate.value) {
    return (
      <>
        {isAskedAgain && givenM === undefined && (
          <Notice
            tone="amber"
            icon={MountainSnow}
            message="The pin has moved. How high is it here?"
          />
        )}
        <NumberField
          control={control}
          name="elevationM"
          label="Elevation"
          hint={`Leave it empty to use ${lookedUp ?? 'an estimate'}.`}
          measure={ELEVATION}
          isOptional
        />
      </>
    );
  }
  const shown =
    givenM === undefined ? lookedUp : formatElevation(givenM, true, units);
  const isRecorded = givenM === undefined && found.isEstimate === false;
  return (
    <Row
      title={
        shown ??
        (found.isLoading ? 'Finding the height…' : 'Filled in when you save')
      }
      detail={isRecorded ? 'Recorded elevation' : 'Estimated elevation'}
      trailing={<Chip role="button" label="Correct it" onPress={correct} />}
    />
  );
}
