import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { areaHolding, LARGEST_AREA_KM } from '../../../domain/map/areas';
import {
  diagonalKm,
  formatDistance,
  type Bounds,
} from '../../../domain/places/geometry';
import { AreaToDownload } from '../../components/Map/AreaToDownload';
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
import { useWorkspace } from '../../hooks/app/useWorkspace';
import { useMapState, useMapStores } from '../../hooks/map/useMapStores';
import { useShowOnMap } from '../../hooks/map/useShowOnMap';
import { useUnits } from '../../hooks/profile/useUnits';
import { downloadArea } from '../../stores/map/downloadArea';

export function OfflineAreas(): ReactNode {
  const areas = useStore(useMapStores().areas.state, state => state.areas);
  const bounds = useMapState(state => state.viewport?.bounds);
  const view =
    bounds && diagonalKm(bounds) <= LARGEST_AREA_KM ? bounds : undefined;
  const isHeld = view !== undefined && areaHolding(areas, view) !== undefined;

  return (
    <Screen>
      <TopBar title="Offline areas" exit="back" />
      <OfflineBanner meaning="Downloading needs a connection." />
      <ScrollBody>
        {view && !isHeld && <AreaToDownload bounds={view} />}
        {!view && areas.length === 0 && (
          <EmptyState
            icon={Download}
            title="Take the map with you"
            hint="Download an area, and its map, places and photos will open where there’s no signal."
          />
        )}
        {areas.length > 0 && (
          <RowGroup title="On this phone">
            {areas.map(area => (
              <OfflineAreaRow key={area.id} area={area} />
            ))}
          </RowGroup>
        )}
      </ScrollBody>
      {view ? <DownloadBar view={view} isHeld={isHeld} /> : <ZoomInBar />}
    </Screen>
  );
}

function DownloadBar(props: { view: Bounds; isHeld: boolean }): ReactNode {
  const workspace = useWorkspace();
  const feedback = useFeedback();
  const isOnline = useIsOnline();

  async function download(): Promise<void> {
    if (await downloadArea(workspace, props.view)) {
      feedback.succeeded('The map and its places are on this phone');
    }
  }

  return (
    <Footer>
      <Button
        variant={props.isHeld ? 'outline' : undefined}
        icon={Download}
        label={props.isHeld ? 'Update this area' : 'Download this area'}
        isDisabled={!isOnline}
        onPress={download}
      />
    </Footer>
  );
}

function ZoomInBar(): ReactNode {
  const showOnMap = useShowOnMap();
  const largest = formatDistance(LARGEST_AREA_KM, useUnits());
  return (
    <Footer>
      <Text variant="meta" color="meta" align="center">
        First zoom the map in to an area under {largest} across.
      </Text>
      <Button label="Go to the map" onPress={() => showOnMap()} />
    </Footer>
  );
}
