import { useState, type ReactNode } from 'react';
import { MapStoresContext } from '../../hooks/useMapStores';
import {
  useKeepPlacesOffline,
  useRecheckOnContact,
} from '../../hooks/useMapUpkeep';
import { usePhotoCache } from '../../hooks/usePhotoCache';
import { useRuntime } from '../../hooks/useRuntime';
import { openMapStores } from '../../stores/map/mapStores';

export function PlacesProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const runtime = useRuntime();
  const photos = usePhotoCache();
  const [stores] = useState(() =>
    openMapStores(runtime.services, runtime, gone =>
      photos.forget(gone.photoIds),
    ),
  );

  return (
    <MapStoresContext value={stores}>
      <Upkeep />
      {children}
    </MapStoresContext>
  );
}

function Upkeep(): ReactNode {
  useRecheckOnContact();
  useKeepPlacesOffline();
  return null;
}
