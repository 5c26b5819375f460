import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Signpost from 'lucide-react-native/icons/signpost';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactNode } from 'react';
import {
  LOCATION_KIND_LABELS,
  type Location,
  type LocationKind,
} from '../../../domain/geo/location';
import { formatWayFrom, type Origin } from '../../../domain/map/format';
import { formatElevation } from '../../../domain/places/elevation';
import { useUnits } from '../../hooks/profile/useUnits';
import { Row } from '../ui';

const ICONS: Record<LocationKind, LucideIcon> = {
  town: Building,
  peak: MountainSnow,
  pass: Signpost,
  lake: Waves,
  hut: House,
  crag: Mountain,
};

interface Props {
  location: Location;
  from?: Origin;
  onPress: () => void;
}

export function LocationRow({ location, from, onPress }: Props): ReactNode {
  const units = useUnits();
  const { name, kind, elevationM, region, country } = location;
  const facts = [
    LOCATION_KIND_LABELS[kind],
    elevationM &&
      formatElevation(elevationM, location.isElevationEstimate, units),
    [region, country].filter(Boolean).join(', '),
  ];
  const lines = [
    facts.filter(Boolean).join(' · '),
    from && formatWayFrom(from, location, units),
  ];

  return (
    <Row
      icon={ICONS[kind]}
      title={name}
      detail={lines.filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
