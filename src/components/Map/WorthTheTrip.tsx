import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { nameOf } from '../../../domain/map/format';
import { PLACES_PER_PAGE } from '../../../domain/map/nearest';
import { isNearby } from '../../../domain/places/nearest';
import type { Position } from '../../../domain/places/place';
import { useOptionalAccount } from '../../hooks/account/useAccount';
import { useFilters } from '../../hooks/map/useFilters';
import { useNearbyPlaces } from '../../hooks/map/useNearbyPlaces';
import { useOrigin } from '../../hooks/map/useOrigin';
import { colors, floating, radius, space, TOUCH_TARGET } from '../../theme';
import { Tappable, Text } from '../ui';
import { Suggestions } from './Suggestions';

const LEAST_SWIPE_PT = 12;

/** A swipe down folds it away. A swipe up brings it back, and then the full list. */
export function WorthTheTrip(): ReactNode {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = useOptionalAccount() !== undefined;
  const origin = useOrigin();
  const [filters] = useFilters();
  const nearby = useNearbyPlaces(origin, filters);
  const [isOpen, setIsOpen] = useState(true);

  const openList = (): void => navigation.navigate('PlaceList');
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-LEAST_SWIPE_PT, LEAST_SWIPE_PT])
    .onEnd(({ translationY }) =>
      translationY < 0 && isOpen ? openList() : setIsOpen(translationY < 0),
    );

  return (
    <View style={[styles.sheet, !hasTabBar && { paddingBottom: bottom }]}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.heading}>
            <Tappable
              aria-expanded={isOpen}
              onPress={() => setIsOpen(!isOpen)}
              style={styles.title}
            >
              <Text variant="header">Worth the trip</Text>
              {origin && (
                <Text variant="caption" color="meta" numberOfLines={1}>
                  Near {nameOf(origin)}
                </Text>
              )}
            </Tappable>
            <Tappable onPress={openList} style={styles.link}>
              <Text variant="meta" color="meta">
                {listLabel(nearby.places, origin)}
              </Text>
              <ChevronRight size={16} color={colors.meta} />
            </Tappable>
          </View>
        </View>
      </GestureDetector>
      {isOpen && <Suggestions nearby={nearby} origin={origin} />}
    </View>
  );
}

function listLabel(places: Position[], origin: Position | undefined): string {
  const count = places.filter(
    place => origin && isNearby(origin, place),
  ).length;
  return count > 1 && count < PLACES_PER_PAGE
    ? `All ${count} nearby`
    : 'See all';
}

const styles = StyleSheet.create({
  sheet: {
    ...floating,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: space.sm,
    marginBottom: -space.xs,
    backgroundColor: colors.mist,
    borderRadius: radius.pill,
  },
  heading: {
    minHeight: TOUCH_TARGET + space.sm,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.gutter,
  },
  title: { flex: 1, justifyContent: 'center' },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
