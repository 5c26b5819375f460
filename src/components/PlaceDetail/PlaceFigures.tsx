import type { ReactNode } from 'react';
import { formatElevation } from '../../../domain/places/elevation';
import type { Place } from '../../../domain/places/place';
import { formatMinutes, formatQuantity } from '../../../domain/units/format';
import { useUnits } from '../../hooks/profile/useUnits';
import { FigureStrip } from '../ui/FigureStrip';

export function PlaceFigures({ place }: { place: Place }): ReactNode {
  const { elevationM, isElevationEstimate, difficulty } = place;
  const { walkInMin, walkInAscentM } = place.facts ?? {};
  const units = useUnits();
  const figures = {
    Elevation:
      elevationM !== undefined &&
      formatElevation(elevationM, isElevationEstimate, units),
    'Walk-in': walkInMin !== undefined && formatMinutes(walkInMin),
    Ascent:
      walkInAscentM !== undefined &&
      formatQuantity(walkInAscentM, 'elevationM', units),
    Difficulty: difficulty !== undefined && `${difficulty} of 5`,
  };

  return <FigureStrip figures={Object.entries(figures)} />;
}
