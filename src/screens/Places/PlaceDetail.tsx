import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import { useEffect, type ReactNode } from 'react';
import { PlacePage } from '../../components/PlaceDetail/PlacePage';
import { SaveButton } from '../../components/PlaceDetail/SaveButton';
import { PlaceSkeleton } from '../../components/skeletons/PlaceSkeleton';
import {
  Button,
  Columns,
  EmptyState,
  ErrorState,
  Footer,
  OfflineBanner,
  Screen,
  TopBar,
} from '../../components/ui';
import { useServices } from '../../hooks/app/useServices';
import { useFreshLocation } from '../../hooks/map/useLocation';
import { useMapStores } from '../../hooks/map/useMapStores';
import { usePlace, usePlaceOfPin } from '../../hooks/places/usePlace';
import type { ScreenProps } from '../../routes';
import { noteViewed } from '../../stores/map/opening';

export function PlaceDetail({
  navigation,
  route,
}: ScreenProps<'PlaceDetail'>): ReactNode {
  const { openDirections } = useServices();
  const stores = useMapStores();
  const { placeId } = route.params;
  const { place: whole, isGone, error, refetch } = usePlace(placeId);
  const pin = usePlaceOfPin(placeId);
  const place = whole ?? (error ? pin : undefined);
  useFreshLocation();

  useEffect(() => place && noteViewed(stores, place), [stores, place]);

  if (place) {
    return (
      <Screen>
        <PlacePage key={place.id} place={place} isWhole={place === whole} />
        <OfflineBanner meaning="This is the copy on your phone." />
        <Footer>
          <Columns>
            <SaveButton placeId={place.id} photoIds={place.photoIds} />
            <Button
              icon={Navigation}
              label="Navigate"
              onPress={() => openDirections(place)}
            />
          </Columns>
        </Footer>
      </Screen>
    );
  }
  return (
    <Screen>
      <TopBar title="Place" exit="back" />
      {isGone && (
        <EmptyState
          icon={MapPinOff}
          title="This place is no longer on the map"
          hint="It has been hidden or deleted."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
      {!isGone && error && (
        <ErrorState
          title="This place didn’t load"
          error={error}
          onRetry={refetch}
        />
      )}
      {!isGone && !error && <PlaceSkeleton />}
    </Screen>
  );
}
