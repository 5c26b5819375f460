import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { toggled } from '../../../domain/lists';
import { DIFFICULTY_WORDS } from '../../../domain/places/details';
import { NO_FILTERS } from '../../../domain/places/filters';
import { nearbyOrAll } from '../../../domain/places/nearest';
import { byPopularity } from '../../../domain/places/tags';
import { useOptionalAccount } from '../../hooks/account/useAccount';
import { useCachedPlaces } from '../../hooks/map/useCachedPlaces';
import { useFilters } from '../../hooks/map/useFilters';
import { useOrigin } from '../../hooks/map/useOrigin';
import {
  Button,
  Chip,
  ChipGroup,
  Columns,
  Field,
  Sheet,
  SwitchRow,
} from '../ui';

const MOST_TAGS_OFFERED = 16;

export function FilterSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [filters, change] = useFilters();
  const { difficulties, tags } = filters;
  const isMember = useOptionalAccount() !== undefined;
  const offeredTags = useOfferedTags(tags);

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
      <View>
        <SwitchRow
          title="With photos"
          isOn={filters.withPhotos}
          onChange={withPhotos => change({ withPhotos })}
        />
        {isMember && (
          <SwitchRow
            title="Saved places only"
            isOn={filters.savedOnly}
            onChange={savedOnly => change({ savedOnly })}
          />
        )}
      </View>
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

/** Chosen once, so that the chips stay put under a finger. */
function useOfferedTags(chosen: string[]): string[] {
  const places = useCachedPlaces();
  const origin = useOrigin();
  const [offered] = useState(() => {
    const around = origin ? nearbyOrAll(places, origin) : places;
    const popular = byPopularity(around.flatMap(place => place.tags));
    return [...new Set([...chosen, ...popular.slice(0, MOST_TAGS_OFFERED)])];
  });
  return offered;
}
