import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Mountain from 'lucide-react-native/icons/mountain';
import Tent from 'lucide-react-native/icons/tent';
import type { PlaceKind } from '../../../domain/places/place';

export const PLACE_ICONS: Record<PlaceKind, LucideIcon> = {
  spot: Mountain,
  session: Footprints,
  bivouac: Tent,
};
