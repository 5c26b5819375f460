import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { dayOf } from '../../../domain/calendar/days';
import { formatShortDay } from '../../../domain/calendar/format';
import { VALLEY_ZOOM } from '../../../domain/places/camera';
import { centreOf } from '../../../domain/places/geometry';
import { formatCount, formatPercent } from '../../../domain/units/format';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useServices } from '../../hooks/app/useServices';
import { useMapStores } from '../../hooks/map/useMapStores';
import { useShowOnMap } from '../../hooks/map/useShowOnMap';
import type { OfflineArea } from '../../stores/map/offlineAreas';
import { TOUCH_TARGET } from '../../theme';
import { IconButton, IconTile, ProgressRing, Row } from '../ui';

const BYTES_PER_MB = 1e6;

export function OfflineAreaRow({ area }: { area: OfflineArea }): ReactNode {
  const { areas } = useMapStores();
  const { confirm } = useServices();
  const feedback = useFeedback();
  const showOnMap = useShowOnMap();
  const share = useStore(areas.state, state => state.progress[area.id]);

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
          detail={describe(area, share)}
          leading={
            share === undefined ? (
              <IconTile icon={MapIcon} />
            ) : (
              <ProgressRing share={share} size={TOUCH_TARGET} thickness={5} />
            )
          }
          trailing={false}
          onPress={() => showOnMap(centreOf(area.bounds), VALLEY_ZOOM)}
        />
      </View>
      <IconButton icon={Trash} label={`Remove ${area.name}`} onPress={remove} />
    </View>
  );
}

function describe(area: OfflineArea, share: number | undefined): string {
  if (share !== undefined) {
    return `Downloading, ${formatPercent(share)}`;
  }
  if (area.sizeBytes === undefined) {
    return 'Not finished. Remove it and download again.';
  }
  return [
    `${Math.ceil(area.sizeBytes / BYTES_PER_MB)} MB`,
    formatCount(area.placeIds.length, 'place'),
    formatShortDay(dayOf(area.createdAt)),
  ].join(' · ');
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1 },
});
