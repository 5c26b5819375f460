import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../hooks/app/useRuntime';
import { MapStoresContext } from '../../hooks/map/useMapStores';
import {
  useKeepPlacesOffline,
  useRecheckOnContact,
} from '../../hooks/map/useMapUpkeep';
import { usePhotoCache } from '../../hooks/photos/usePhotoCache';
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
