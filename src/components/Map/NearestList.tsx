import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { nameOf, type Origin } from '../../../domain/map/format';
import type { ListedPlace } from '../../../domain/map/listing';
import { formatDistance } from '../../../domain/places/geometry';
import type { NearestPlaces } from '../../hooks/map/useNearestPlaces';
import { useUnits } from '../../hooks/profile/useUnits';
import { space } from '../../theme';
import { RowsSkeleton } from '../skeletons/RowsSkeleton';
import { bodyLayout, Button, Divider, EmptyState, Text } from '../ui';
import { PlaceRow } from './PlaceRow';

interface Props {
  rows: ListedPlace[];
  origin?: Origin;
  nearest: NearestPlaces;
  whyEmpty: ComponentProps<typeof EmptyState>;
}

/** The places that a search found, with how far it looked and the way to look further. */
export function NearestList({
  rows,
  origin,
  nearest: { isLoading, lookedKm = 0, lookFurther },
  whyEmpty,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const units = useUnits();

  if (!origin || rows.length === 0) {
    return (
      <View style={bodyLayout}>
        {!origin || isLoading ? (
          <RowsSkeleton rows={6} />
        ) : (
          <EmptyState {...whyEmpty} />
        )}
      </View>
    );
  }

  const footer = (
    <View style={[styles.footer, { paddingBottom: bottom + space.gutter }]}>
      <Text variant="meta" color="meta" align="center">
        {lookFurther &&
          `That is all within ${formatDistance(lookedKm, units)} of ${nameOf(origin)}. `}
        Distances are in a straight line.
      </Text>
      {lookFurther && (
        <Button
          variant="outline"
          label="Look further"
          isBusy={isLoading}
          onPress={lookFurther}
        />
      )}
    </View>
  );

  return (
    <FlatList
      data={rows}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item }) => (
        <PlaceRow
          {...item}
          from={origin}
          onPress={() =>
            navigation.navigate('PlaceDetail', { placeId: item.place.id })
          }
        />
      )}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={footer}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter },
  footer: { gap: space.md, paddingTop: space.md },
});
