import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { diagonalKm, formatDistance } from '../../../domain/places/geometry';
import { OfflineAreaRow } from '../../components/Map/OfflineAreaRow';
import {
  Button,
  EmptyState,
  Footer,
  OfflineBanner,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
  TopBar,
} from '../../components/ui';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useRuntime } from '../../hooks/app/useRuntime';
import { useMapState, useMapStores } from '../../hooks/map/useMapStores';
import { useShowOnMap } from '../../hooks/map/useShowOnMap';
import { useUnits } from '../../hooks/profile/useUnits';
import { downloadArea, LARGEST_AREA_KM } from '../../stores/map/downloadArea';

export function OfflineAreas(): ReactNode {
  const areas = useStore(useMapStores().areas.state, state => state.areas);

  return (
    <Screen>
      <TopBar title="Offline areas" exit="back" />
      <OfflineBanner meaning="Downloading needs a connection." />
      <ScrollBody>
        {areas.length === 0 ? (
          <EmptyState
            icon={Download}
            title="Take the map with you"
            hint="Download an area, and its map, places and photos will open where there’s no signal."
          />
        ) : (
          <RowGroup title="On this phone">
            {areas.map(area => (
              <OfflineAreaRow key={area.id} area={area} />
            ))}
          </RowGroup>
        )}
      </ScrollBody>
      <DownloadBar />
    </Screen>
  );
}

function DownloadBar(): ReactNode {
  const { services, server } = useRuntime();
  const stores = useMapStores();
  const feedback = useFeedback();
  const showOnMap = useShowOnMap();
  const units = useUnits();
  const isOnline = useIsOnline();
  const bounds = useMapState(state => state.viewport?.bounds);
  const km = bounds ? diagonalKm(bounds) : Infinity;
  const fits = km <= LARGEST_AREA_KM;

  async function download(): Promise<void> {
    if (bounds && (await downloadArea(stores, services, server, bounds))) {
      feedback.succeeded('This area now works offline');
    }
  }

  return (
    <Footer>
      <Text variant="meta" color="meta" align="center">
        {fits
          ? `The area that the map shows is ${formatDistance(km, units)} across.`
          : `First zoom the map in to an area under ${formatDistance(LARGEST_AREA_KM, units)} across.`}
      </Text>
      {fits ? (
        <Button
          icon={Download}
          label="Download this area"
          isDisabled={!isOnline}
          onPress={download}
        />
      ) : (
        <Button label="Go to the map" onPress={() => showOnMap()} />
      )}
    </Footer>
  );
}
