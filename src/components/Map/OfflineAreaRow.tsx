import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { dayOf } from '../../../domain/calendar/days';
import { formatShortDay } from '../../../domain/calendar/format';
import { formatMegabytes } from '../../../domain/map/areas';
import { cameraOn, sizeOnScreen } from '../../../domain/places/camera';
import { formatCount, formatPercent } from '../../../domain/units/format';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useServices } from '../../hooks/app/useServices';
import { useMapState, useMapStores } from '../../hooks/map/useMapStores';
import { useMissingPhotos } from '../../hooks/map/useMissingPhotos';
import { useShowOnMap } from '../../hooks/map/useShowOnMap';
import type { OfflineArea } from '../../stores/map/offlineAreas';
import { TOUCH_TARGET } from '../../theme';
import { IconButton, IconTile, ProgressRing, Row } from '../ui';

export function OfflineAreaRow({ area }: { area: OfflineArea }): ReactNode {
  const { areas } = useMapStores();
  const { confirm } = useServices();
  const feedback = useFeedback();
  const showOnMap = useShowOnMap();
  const share = useStore(areas.state, state => state.progress[area.id]);
  const viewport = useMapState(state => state.viewport);
  const missingPhotos = useMissingPhotos(area.placeIds).length;
  const screenSize = useWindowDimensions();

  function show(): void {
    const room = viewport && sizeOnScreen(viewport.bounds, viewport.zoom);
    const { centre, zoom } = cameraOn(area.bounds, room ?? screenSize);
    showOnMap(centre, zoom);
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: 'Remove this area?',
      message: 'Its map will need a connection again. Saved places stay.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isSure) {
      await areas.remove(area.id);
      feedback.succeeded('Area removed');
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <Row
          title={area.name}
          detail={describe(area, share, missingPhotos)}
          leading={
            share === undefined ? (
              <IconTile icon={MapIcon} />
            ) : (
              <ProgressRing share={share} size={TOUCH_TARGET} thickness={5} />
            )
          }
          trailing={false}
          onPress={show}
        />
      </View>
      <IconButton icon={Trash} label={`Remove ${area.name}`} onPress={remove} />
    </View>
  );
}

function describe(
  area: OfflineArea,
  share: number | undefined,
  missingPhotos: number,
): string {
  if (share !== undefined) {
    return `Downloading, ${formatPercent(share)}`;
  }
  if (area.sizeBytes === undefined) {
    return 'Its map is not finished. It will carry on when you’re online.';
  }
  const held = [
    formatMegabytes(area.sizeBytes),
    formatCount(area.placeIds.length, 'place'),
    formatShortDay(dayOf(area.createdAt)),
  ].join(' · ');
  return missingPhotos > 0
    ? `${held}\n${formatCount(missingPhotos, 'photo')} still to download`
    : held;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1 },
});
