import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import type { FoundLocation } from '../../../domain/geo/location';
import { formatWay } from '../../../domain/places/geometry';
import type { Position } from '../../../domain/places/place';
import { useUnits } from '../../hooks/profile/useUnits';
import { Row } from '../ui';

interface Props {
  location: FoundLocation;
  from?: Position;
  onPress: () => void;
}

export function LocationRow({ location, from, onPress }: Props): ReactNode {
  const units = useUnits();
  const area = [location.region, location.country].filter(Boolean).join(', ');

  return (
    <Row
      icon={MapPin}
      title={location.name}
      detail={from ? `${area} · ${formatWay(from, location, units)}` : area}
      onPress={onPress}
    />
  );
}
