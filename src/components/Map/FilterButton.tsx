import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { countFilters } from '../../../domain/map/filters';
import { useMapState } from '../../hooks/map/useMapStores';
import { colors, radius } from '../../theme';
import { IconButton, Text } from '../ui';
import { FilterSheet } from './FilterSheet';

export function FilterButton({ style }: { style?: ViewStyle }): ReactNode {
  const count = useMapState(({ filters }) => countFilters(filters));
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={style}>
      <IconButton
        icon={Sliders}
        label={count > 0 ? `Filters, ${count} on` : 'Filters'}
        onPress={() => setIsOpen(true)}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="label" color="navy" align="center">
            {count}
          </Text>
        </View>
      )}
      {isOpen && <FilterSheet onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 16,
    backgroundColor: colors.orange,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
