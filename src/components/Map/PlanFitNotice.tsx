import Backpack from 'lucide-react-native/icons/backpack';
import type { ReactNode } from 'react';
import { describeNeed } from '../../../domain/map/planFit';
import { fitFor } from '../../../domain/map/ranking';
import type { PlaceSummary } from '../../../domain/map/summary';
import { useComingNeeds, useSeeker } from '../../hooks/map/useSeeker';
import { Notice } from '../ui';

/** Names the first of the coming workouts that this place serves, if it serves any. */
export function PlanFitNotice({ place }: { place: PlaceSummary }): ReactNode {
  const seeker = useSeeker();
  const needs = useComingNeeds();

  for (const need of needs) {
    const fit = fitFor(place, { ...seeker, need });
    if (fit) {
      const needed = `You need ${describeNeed(need, seeker)}.`;
      const message = fit.offer ? `${fit.offer}. ${needed}` : needed;
      return (
        <Notice
          tone="blue"
          icon={Backpack}
          title={fit.title}
          message={message}
        />
      );
    }
  }
  return null;
}
