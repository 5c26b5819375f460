import { useMemo, useState, type ReactNode } from 'react';
import { toggled } from '../../../domain/lists';
import {
  mayHoldCrags,
  NO_FILTERS,
  tagsToOffer,
  type Filters,
} from '../../../domain/map/filters';
import { DIFFICULTY_WORDS } from '../../../domain/places/details';
import { isNearby } from '../../../domain/places/nearest';
import { useGradeScale } from '../../hooks/logbook/useGradeScale';
import { useFilters } from '../../hooks/map/useFilters';
import { useKnownPlaces } from '../../hooks/map/useKnownPlaces';
import { useNearbyPlaces } from '../../hooks/map/useNearbyPlaces';
import { useOrigin } from '../../hooks/map/useOrigin';
import { GradeField } from '../Logbook/GradeField';
import {
  Button,
  Chip,
  ChipGroup,
  Columns,
  Field,
  Sheet,
  SwitchRow,
} from '../ui';
import { BivouacFilters, WalkInFilters } from './FactFilters';

export function FilterSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [filters, change] = useFilters();
  const { kinds, difficulties, tags } = filters;
  const gradeScale = useGradeScale();
  const offeredTags = useOfferedTags(filters);

  return (
    <Sheet
      title="Filter places"
      onClose={onClose}
      footer={
        <Columns>
          <Button
            variant="outline"
            label="Clear all"
            onPress={() => change(NO_FILTERS)}
          />
          <Button label="Show places" onPress={onClose} />
        </Columns>
      }
    >
      {kinds.includes('bivouac') && <BivouacFilters />}
      <WalkInFilters />
      <Field label="Difficulty">
        <ChipGroup>
          {DIFFICULTY_WORDS.map((word, index) => (
            <Chip
              key={word}
              role="checkbox"
              label={`${index + 1} · ${word}`}
              isSelected={difficulties.includes(index + 1)}
              onPress={() =>
                change({ difficulties: toggled(difficulties, index + 1) })
              }
            />
          ))}
        </ChipGroup>
      </Field>
      {mayHoldCrags(kinds) && (
        <GradeField
          label="Crags with this grade"
          placeholder="Any grade"
          scale={gradeScale}
          value={filters.grade}
          onChange={grade => change({ grade })}
          onClear={() => change({ grade: undefined })}
        />
      )}
      <SwitchRow
        title="With photos"
        isOn={filters.withPhotos}
        onChange={withPhotos => change({ withPhotos })}
      />
      {offeredTags.length > 0 && (
        <Field label="Tags around here" aside="All must match">
          <ChipGroup>
            {offeredTags.map(tag => (
              <Chip
                key={tag}
                role="checkbox"
                label={tag}
                isSelected={tags.includes(tag)}
                onPress={() => change({ tags: toggled(tags, tag) })}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
    </Sheet>
  );
}

/** Those of the layers that are on. No choice moves them under a finger. */
function useOfferedTags({ kinds, tags }: Filters): string[] {
  const [chosenBefore] = useState(tags);
  const layers = useMemo(() => ({ ...NO_FILTERS, kinds }), [kinds]);
  const origin = useOrigin();
  const { places } = useNearbyPlaces(origin, layers);
  const known = useKnownPlaces();

  return useMemo(() => {
    const around = known.filter(
      place => kinds.includes(place.kind) && origin && isNearby(origin, place),
    );
    const offered = tagsToOffer(around.length > 0 ? around : places);
    return [...new Set([...chosenBefore, ...offered])];
  }, [chosenBefore, kinds, known, origin, places]);
}
