import type { ReactNode } from 'react';
import { isOpen } from '../../../domain/coach/plan/cycle';
import { weeklyVolumes } from '../../../domain/coach/plan/easing';
import type { Plan } from '../../../domain/coach/plan/plan';
import { currentWeek } from '../../../domain/coach/plan/progress';
import { isDeload } from '../../../domain/coach/plan/weeks';
import { formatPercent } from '../../../domain/units/format';
import { WeekBars, type WeekBar } from './WeekBars';

const HEIGHT_AT_FULL_VOLUME = 60;
const MOST_WEEKS_WITH_WORDS = 6;

export function VolumeBars({ plan }: { plan: Plan }): ReactNode {
  const volumes = weeklyVolumes(plan.cycle);
  const thisWeek = isOpen(plan.cycle) ? currentWeek(plan) : Infinity;

  function lookOf(week: number): WeekBar['look'] {
    if (week <= thisWeek) {
      return week === thisWeek ? 'current' : 'past';
    }
    return isDeload(week) ? 'light' : 'ahead';
  }

  function labelOf(week: number): string {
    if (volumes.length > MOST_WEEKS_WITH_WORDS) {
      return String(week);
    }
    return isDeload(week) ? 'Deload' : `Wk ${week}`;
  }

  return (
    <WeekBars
      summary={`Weekly volume: ${volumes.map(formatPercent).join(', ')}`}
      bars={volumes.map((volume, index) => ({
        key: String(index),
        label: labelOf(index + 1),
        height: volume * HEIGHT_AT_FULL_VOLUME,
        look: lookOf(index + 1),
      }))}
    />
  );
}
