import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapState, useMapStores } from '../../hooks/map/useMapStores';
import { colors, floating, radius, space } from '../../theme';
import { IconButton, Tappable, Text } from '../ui';

/** Opens Search, and names the town or landmark that was chosen there. */
export function MapSearchBar(): ReactNode {
  const navigation = useNavigation();
  const { state } = useMapStores();
  const name = useMapState(({ landmark }) => landmark?.name);

  function search(): void {
    navigation.navigate('Search', { near: state.getState().viewport?.centre });
  }

  return (
    <View style={styles.bar}>
      <Tappable
        aria-label={name ? `Search, showing ${name}` : 'Search'}
        onPress={search}
        style={styles.link}
      >
        <Search size={18} color={colors.meta} />
        <Text
          color={name ? 'text' : 'meta'}
          numberOfLines={1}
          style={styles.words}
        >
          {name ?? 'Search places or peaks'}
        </Text>
      </Tappable>
      {name ? (
        <IconButton
          icon={X}
          label="Clear search"
          onPress={() => state.setState({ landmark: undefined })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...floating,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radius.tile,
  },
  link: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
  },
  words: { flex: 1 },
});
