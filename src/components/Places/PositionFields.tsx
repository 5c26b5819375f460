import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useRef, useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import type { PlaceDetails } from '../../../domain/places/details';
import { goodAltitudeM, sharesHeight } from '../../../domain/places/elevation';
import { formatPosition } from '../../../domain/places/geometry';
import type { Position } from '../../../domain/places/place';
import { useLocation } from '../../hooks/map/useLocation';
import { PinPicker } from '../Map/PinPicker';
import { PositionSearch } from '../Search/PositionSearch';
import { Button, Field, Notice } from '../ui';
import { ElevationField } from './ElevationField';

const ROUGH_BEYOND_M = 100;

const HOW_TO_DRAG = Platform.select({
  ios: 'Hold the pin, then drag it',
  default: 'Drag the pin',
});

export function PositionFields({ near }: { near?: Position }): ReactNode {
  const { control, getValues, setValue } = useFormContext<PlaceDetails>();
  const { locate } = useLocation();
  const kind = useWatch({ control, name: 'kind' });
  const { field: lat, fieldState } = useController({ control, name: 'lat' });
  const { field: lng } = useController({ control, name: 'lng' });
  const { field: elevation } = useController({ control, name: 'elevationM' });
  const position =
    lat.value === undefined || lng.value === undefined
      ? undefined
      : { lat: lat.value, lng: lng.value };
  const heightOrigin = useRef<Position & { elevationM: number }>(undefined);
  const [isRough, setIsRough] = useState(false);
  const [wasHeightDropped, setWasHeightDropped] = useState(false);

  /** A height belongs to where it was given, and survives only a nudge of the pin. */
  function dropHeightUnlessNear(next: Position): void {
    const { elevationM, isElevationEstimate } = getValues();
    if (!position || typeof elevationM !== 'number') {
      heightOrigin.current = undefined;
      return;
    }
    if (heightOrigin.current?.elevationM !== elevationM) {
      heightOrigin.current = { ...position, elevationM };
    }
    if (!sharesHeight(heightOrigin.current, next)) {
      heightOrigin.current = undefined;
      elevation.onChange(null);
      setValue('isElevationEstimate', false);
      setWasHeightDropped(!isElevationEstimate);
    }
  }

  function moveTo(next: Position): void {
    dropHeightUnlessNear(next);
    lat.onChange(next.lat);
    lng.onChange(next.lng);
    setIsRough(false);
  }

  async function moveHere(): Promise<void> {
    const fix = await locate();
    const altitudeM = goodAltitudeM(fix);
    moveTo(fix);
    if (
      altitudeM !== undefined &&
      typeof getValues('elevationM') !== 'number'
    ) {
      elevation.onChange(altitudeM);
      setValue('isElevationEstimate', true);
    }
    setIsRough(fix.accuracyM > ROUGH_BEYOND_M);
  }

  return (
    <>
      <Field
        label="Position"
        aside={position && formatPosition(position)}
        hint={
          position
            ? `${HOW_TO_DRAG}, or tap the map to move it.`
            : 'Tap the map to drop the pin.'
        }
        error={
          fieldState.invalid
            ? 'Tap the map, search, or use your location.'
            : undefined
        }
      >
        <PositionSearch near={position ?? near} onPick={moveTo} />
        <PinPicker
          position={position}
          near={near}
          kind={kind}
          onChange={moveTo}
        />
      </Field>
      {isRough && (
        <Notice
          tone="amber"
          icon={LocateFixed}
          message="Your phone knows only roughly where you are. Move the pin to the exact place."
        />
      )}
      <Button
        label="Use my location"
        icon={LocateFixed}
        variant="outline"
        onPress={moveHere}
      />
      {position && (
        <ElevationField position={position} isAskedAgain={wasHeightDropped} />
      )}
    </>
  );
}
