import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { summarizePlace, type Origin } from '../../../domain/map/format';
import { rankPlaces } from '../../../domain/map/ranking';
import { formatWay } from '../../../domain/places/geometry';
import type { NearestPlaces } from '../../hooks/map/useNearestPlaces';
import { useSeeker } from '../../hooks/map/useSeeker';
import { space } from '../../theme';
import { Button, Row } from '../ui';
import { SuggestionCard, SuggestionSkeleton } from './SuggestionCard';
import { useWhyNoPlaces } from './useWhyNoPlaces';

const MOST_CARDS = 8;
/** More would crowd out the rest. The list's "For you" has them all. */
const MOST_FOR_WORKOUT = 1;
/** The same in every state, so that the map above does not change size. */
const HEIGHT = 170;

interface Props {
  nearby: NearestPlaces;
  origin?: Origin;
}

export function Suggestions({ nearby, origin }: Props): ReactNode {
  const seeker = useSeeker();
  const suggestions = useMemo(
    () =>
      origin ? rankPlaces(nearby.places, origin, seeker, MOST_FOR_WORKOUT) : [],
    [nearby.places, origin, seeker],
  );

  if (origin && suggestions.length > 0) {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {suggestions.slice(0, MOST_CARDS).map(suggestion => (
          <SuggestionCard
            key={suggestion.place.id}
            {...suggestion}
            summary={summarizePlace(
              suggestion.place,
              formatWay(origin, suggestion.place, seeker.units),
            )}
          />
        ))}
      </ScrollView>
    );
  }
  if (!origin || nearby.isLoading) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Loading"
        style={[styles.cards, styles.clipped]}
      >
        <SuggestionSkeleton />
        <SuggestionSkeleton />
      </View>
    );
  }
  return <NoSuggestions nearby={nearby} />;
}

function NoSuggestions({ nearby }: Props): ReactNode {
  const { icon, title, hint, action } = useWhyNoPlaces(nearby);
  return (
    <View style={styles.none}>
      <Row icon={icon} title={title} detail={hint} />
      {action && <Button variant="outline" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
  },
  clipped: { overflow: 'hidden' },
  none: { minHeight: HEIGHT, gap: space.sm, paddingHorizontal: space.gutter },
});
