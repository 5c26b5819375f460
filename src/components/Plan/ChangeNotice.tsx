import Thermometer from 'lucide-react-native/icons/thermometer';
import Flag from 'lucide-react-native/icons/flag';
import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gauge from 'lucide-react-native/icons/gauge';
import Play from 'lucide-react-native/icons/play';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import type { CycleChange } from '../../../domain/coach/plan/cycle';
import { Notice } from '../ui';

export const CHANGE_ICONS: Record<CycleChange['kind'], LucideIcon> = {
  effort: Gauge,
  proposal: Sparkles,
  shift: CalendarClock,
  resume: Play,
  recovery: Thermometer,
  goal: Flag,
  days: CalendarDays,
  equipment: Backpack,
};

export function ChangeNotice({ change }: { change: CycleChange }): ReactNode {
  return (
    <Notice
      tone="blue"
      icon={CHANGE_ICONS[change.kind]}
      title={change.title}
      message={`${change.reason} ${change.effect}`}
    />
  );
}
