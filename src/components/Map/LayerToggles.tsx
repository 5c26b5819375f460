import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { toggled } from '../../../domain/lists';
import { withLayers } from '../../../domain/map/filters';
import { PLACE_KIND_LABELS, PLACE_KINDS } from '../../../domain/places/place';
import { useFilters } from '../../hooks/map/useFilters';
import { space } from '../../theme';
import { Chip } from '../ui';
import { PLACE_ICONS } from './kinds';

export function LayerToggles(): ReactNode {
  const [filters, changeFilters] = useFilters();
  const { kinds } = filters;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {PLACE_KINDS.map(kind => (
        <Chip
          key={kind}
          role="checkbox"
          icon={PLACE_ICONS[kind]}
          label={`${PLACE_KIND_LABELS[kind]}s`}
          isSelected={kinds.includes(kind)}
          onPress={() =>
            changeFilters(withLayers(filters, toggled(kinds, kind)))
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.gutter },
  row: { gap: space.sm, paddingHorizontal: space.gutter },
});
