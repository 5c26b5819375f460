import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeNeed } from '../../../domain/map/planFit';
import { fitFor } from '../../../domain/map/ranking';
import type { PlaceSummary } from '../../../domain/map/summary';
import { NEARBY_KM } from '../../../domain/places/nearest';
import { NearestList } from '../../components/Map/NearestList';
import { useUnfinishedSearch } from '../../components/Map/useWhyNoPlaces';
import { OfflineBanner, Screen, Text, TopBar } from '../../components/ui';
import { useFreshLocation, useLocation } from '../../hooks/map/useLocation';
import { useNearestPlaces } from '../../hooks/map/useNearestPlaces';
import { useOpenMap, useOrigin } from '../../hooks/map/useOrigin';
import { useSeeker } from '../../hooks/map/useSeeker';
import { useShowOnMap } from '../../hooks/map/useShowOnMap';
import type { ScreenProps } from '../../routes';
import { colors } from '../../theme';

/** The nearest places that serve one workout. The map's filters play no part. */
export function WhereToGo({ route }: ScreenProps<'WhereToGo'>): ReactNode {
  const seeker = useSeeker(route.params.workoutId);
  const needed = seeker.need && describeNeed(seeker.need, seeker);
  const showOnMap = useShowOnMap();
  const mapOrigin = useOrigin();
  // A workout is done where the user is, wherever the map was left.
  const origin = useLocation().fix ?? mapOrigin;
  const fits = useCallback(
    (place: PlaceSummary) => fitFor(place, seeker) !== undefined,
    [seeker],
  );
  const nearest = useNearestPlaces(needed ? origin : undefined, fits, {
    enoughKm: NEARBY_KM,
  });
  const rows = nearest.places.map(place => {
    const fit = fitFor(place, seeker);
    return fit?.offer
      ? { place, note: fit.offer, hidesFacts: true }
      : { place, note: fit?.title };
  });
  const whyEmpty = useUnfinishedSearch(nearest) ?? {
    icon: MapPinOff,
    title: needed ? 'Nothing suits this workout yet' : 'Anywhere will do',
    hint: needed
      ? 'No shared place says that it has this. If you know one, add it to the map.'
      : 'This workout needs no special ground.',
    action: { label: 'Open the map', onPress: () => showOnMap() },
  };
  useOpenMap();
  useFreshLocation();

  return (
    <Screen style={styles.screen}>
      <TopBar title="Where to go" exit="back">
        {needed ? (
          <Text color="secondary" align="center">
            You need {needed}.
          </Text>
        ) : null}
      </TopBar>
      <OfflineBanner meaning="These places are kept on this phone." />
      <NearestList
        rows={rows}
        origin={origin}
        nearest={nearest}
        whyEmpty={whyEmpty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.card },
});
