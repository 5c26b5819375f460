import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useRef, useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import type { PlaceDetails } from '../../../domain/places/details';
import { goodAltitudeM } from '../../../domain/places/elevation';
import { formatPosition } from '../../../domain/places/geometry';
import type { Position } from '../../../domain/places/place';
import { useLocation } from '../../hooks/map/useLocation';
import { PinPicker } from '../Map/PinPicker';
import { Button, Field, Notice } from '../ui';
import { ElevationField } from './ElevationField';

const ROUGH_BEYOND_M = 100;

export function PositionFields({ near }: { near?: Position }): ReactNode {
  const { control, getValues, setValue } = useFormContext<PlaceDetails>();
  const { locate } = useLocation();
  const kind = useWatch({ control, name: 'kind' });
  const { field: lat, fieldState } = useController({ control, name: 'lat' });
  const { field: lng } = useController({ control, name: 'lng' });
  const position =
    lat.value === undefined || lng.value === undefined
      ? undefined
      : { lat: lat.value, lng: lng.value };
  const measuredM = useRef<number>(undefined);
  const [isRough, setIsRough] = useState(false);

  /** A measured height belongs to where it was measured. A typed one stays. */
  function moveTo(next: Position, altitudeM?: number): void {
    lat.onChange(next.lat);
    lng.onChange(next.lng);
    if ((getValues('elevationM') ?? measuredM.current) === measuredM.current) {
      setValue('elevationM', altitudeM);
    }
    measuredM.current = altitudeM;
    setIsRough(false);
  }

  async function moveHere(): Promise<void> {
    const fix = await locate();
    moveTo(fix, goodAltitudeM(fix));
    setIsRough(fix.accuracyM > ROUGH_BEYOND_M);
  }

  return (
    <>
      <Field
        label="Position"
        aside={position && formatPosition(position)}
        hint={
          position
            ? 'Drag the pin, or tap the map to move it.'
            : 'Tap the map to drop the pin.'
        }
        error={
          fieldState.invalid ? 'Tap the map, or use your location.' : undefined
        }
      >
        <PinPicker
          position={position}
          near={near}
          kind={kind}
          onChange={next => moveTo(next)}
        />
      </Field>
      {isRough && (
        <Notice
          tone="amber"
          icon={LocateFixed}
          message="Your phone knows only roughly where you are. Drag the pin to the exact place."
        />
      )}
      <Button
        label="Use my location"
        icon={LocateFixed}
        variant="outline"
        onPress={moveHere}
      />
      {position && <ElevationField position={position} />}
    </>
  );
}
