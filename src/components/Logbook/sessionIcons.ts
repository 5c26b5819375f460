import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import HandGrab from 'lucide-react-native/icons/hand-grab';
import Mountain from 'lucide-react-native/icons/mountain';
import Tent from 'lucide-react-native/icons/tent';
import type { SessionType } from '../../../domain/logbook/session';

export const SESSION_ICONS: Record<SessionType, LucideIcon> = {
  hike: Mountain,
  climb: HandGrab,
  run: Footprints,
  bivouac: Tent,
  training: Dumbbell,
  discovery: Compass,
};
