import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { estimateMapBytes, formatMegabytes } from '../../../domain/map/areas';
import {
  diagonalKm,
  formatDistance,
  type Bounds,
} from '../../../domain/places/geometry';
import { formatCount } from '../../../domain/units/format';
import { describeError } from '../../api/errors';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useMapStores } from '../../hooks/map/useMapStores';
import { useUnits } from '../../hooks/profile/useUnits';
import { placesIn } from '../../stores/map/downloadArea';
import { MAP_QUERIES } from '../../stores/map/mapStores';
import { Card, Text } from '../ui';
import { AreaOutline } from './AreaOutline';

/** What a download would hold, before it starts. */
export function AreaToDownload({ bounds }: { bounds: Bounds }): ReactNode {
  const stores = useMapStores();
  const units = useUnits();
  const isOnline = useIsOnline();
  const { data: places, error } = useQuery({
    queryKey: [MAP_QUERIES, 'area', bounds],
    queryFn: () => placesIn(stores, bounds),
    gcTime: 0,
  });
  const counted = places ? formatCount(places.length, 'place') : 'its places';

  return (
    <Card>
      <AreaOutline bounds={bounds} />
      <Text variant="title">
        This area is {formatDistance(diagonalKm(bounds), units)} across
      </Text>
      {error && isOnline ? (
        <Text color="danger">{describeError(error)}</Text>
      ) : (
        <Text color="secondary">
          Roughly {formatMegabytes(estimateMapBytes(bounds))} of map, and{' '}
          {counted}. Photos come too, and it all opens where there’s no signal.
        </Text>
      )}
    </Card>
  );
}
