import type { ReactNode } from 'react';
import { toggled } from '../../../domain/lists';
import { SHELTER_LABELS, SHELTERS } from '../../../domain/places/facts';
import { formatMinutes, formatQuantity } from '../../../domain/units/format';
import { unitOf, type Units } from '../../../domain/units/quantities';
import { useFilters } from '../../hooks/map/useFilters';
import { useUnits } from '../../hooks/profile/useUnits';
import { Chip, ChipGroup, Field } from '../ui';

const WALK_INS_MIN = [30, 60, 120, 240];
const ASCENTS: Record<Units, number[]> = {
  metric: [300, 600, 1000],
  imperial: [1000, 2000, 3000],
};

export function BivouacFilters(): ReactNode {
  const [{ isAllowed, hasWater, shelters }, change] = useFilters();
  return (
    <Field label="For a night" aside="As the author says">
      <ChipGroup>
        <Chip
          role="checkbox"
          label="Allowed"
          isSelected={isAllowed}
          onPress={() => change({ isAllowed: !isAllowed })}
        />
        <Chip
          role="checkbox"
          label="Water"
          isSelected={hasWater}
          onPress={() => change({ hasWater: !hasWater })}
        />
        {SHELTERS.map(shelter => (
          <Chip
            key={shelter}
            role="checkbox"
            label={SHELTER_LABELS[shelter]}
            isSelected={shelters.includes(shelter)}
            onPress={() => change({ shelters: toggled(shelters, shelter) })}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export function WalkInFilters(): ReactNode {
  const [{ mostWalkInMin, mostAscentM }, change] = useFilters();
  const units = useUnits();
  const { size } = unitOf('elevationM', units);

  return (
    <Field label="Walk-in" aside="At most">
      <ChipGroup>
        {WALK_INS_MIN.map(minutes => (
          <Chip
            key={minutes}
            label={formatMinutes(minutes)}
            isSelected={minutes === mostWalkInMin}
            onPress={() =>
              change({ mostWalkInMin: unlessChosen(minutes, mostWalkInMin) })
            }
          />
        ))}
        {ASCENTS[units]
          .map(shown => shown * size)
          .map(metres => (
            <Chip
              key={metres}
              label={`${formatQuantity(metres, 'elevationM', units)} up`}
              isSelected={metres === mostAscentM}
              onPress={() =>
                change({ mostAscentM: unlessChosen(metres, mostAscentM) })
              }
            />
          ))}
      </ChipGroup>
    </Field>
  );
}

/** A second tap takes a limit off. */
function unlessChosen(tapped: number, chosen?: number): number | undefined {
  return tapped === chosen ? undefined : tapped;
}
