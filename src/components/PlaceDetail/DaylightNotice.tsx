import Sunset from 'lucide-react-native/icons/sunset';
import { useCallback, useState, type ReactNode } from 'react';
import { describeDaylight } from '../../../domain/places/daylight';
import { isNearby } from '../../../domain/places/nearest';
import type { Position } from '../../../domain/places/place';
import { useServices } from '../../hooks/app/useServices';
import { useTicks } from '../../hooks/app/useTicks';
import { useLocation } from '../../hooks/map/useLocation';
import { Notice } from '../ui';

const TICK_MS = 30_000;

export function DaylightNotice({ place }: { place: Position }): ReactNode {
  const { now } = useServices();
  const { fix } = useLocation();
  const [time, setTime] = useState(now);
  const tick = useCallback(() => setTime(now()), [now]);

  useTicks(tick, TICK_MS);

  const { next, later } = describeDaylight(place, time);
  return (
    <Notice
      tone="amber"
      icon={Sunset}
      title={next}
      message={
        fix && isNearby(fix, place)
          ? later
          : `${later} Times are in your phone’s time zone.`
      }
    />
  );
}
