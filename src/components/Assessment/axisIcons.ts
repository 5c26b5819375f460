import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Wind from 'lucide-react-native/icons/wind';
import type { Axis } from '../../../domain/coach/assessment/scoring';

export const AXIS_ICONS: Record<Axis, LucideIcon> = {
  strength: Dumbbell,
  finger: Hand,
  core: PersonStanding,
  endurance: Wind,
  recovery: HeartPulse,
};
