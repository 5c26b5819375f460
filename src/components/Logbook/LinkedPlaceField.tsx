import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { SessionDetails } from '../../../domain/logbook/sessionDetails';
import type { PlaceSummary } from '../../../domain/map/summary';
import { PickerField } from '../ui';
import { LinkedPlaceSheet } from './LinkedPlaceSheet';

export function LinkedPlaceField({
  control,
}: {
  control: Control<SessionDetails>;
}): ReactNode {
  const { field: id } = useController({ control, name: 'placeId' });
  const { field: name } = useController({ control, name: 'placeName' });
  const [isPicking, setIsPicking] = useState(false);

  function link(place?: PlaceSummary): void {
    id.onChange(place?.id ?? null);
    name.onChange(place?.name ?? null);
    setIsPicking(false);
  }

  return (
    <>
      <PickerField
        label="Place"
        text={name.value ?? undefined}
        icon={MapPin}
        onOpen={() => setIsPicking(true)}
        onClear={() => link()}
      />
      {isPicking && (
        <LinkedPlaceSheet onPick={link} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
