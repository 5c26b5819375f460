import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { formatPosition } from '../../../domain/places/geometry';
import type { Position } from '../../../domain/places/place';
import { Notice, Row, RowGroup } from '../ui';

interface Props {
  coordinates: Coordinates;
  /** What a tap does. */
  action: string;
  onPick: (position: Position) => void;
}

export function CoordinatesResult({
  coordinates,
  action,
  onPick,
}: Props): ReactNode {
  if ('problem' in coordinates) {
    return (
      <Notice
        tone="amber"
        icon={Crosshair}
        message={`These coordinates are not on the map. ${coordinates.problem}`}
      />
    );
  }
  return (
    <RowGroup title="Coordinates">
      <Row
        icon={Crosshair}
        title={formatPosition(coordinates.position)}
        detail={action}
        onPress={() => onPick(coordinates.position)}
      />
    </RowGroup>
  );
}
