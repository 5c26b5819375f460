import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { PlaceCardList } from '../../components/Places/PlaceCardList';
import { PlaceStateCard } from '../../components/Places/PlaceStateCard';
import {
  EmptyState,
  IconButton,
  OfflineBanner,
  Screen,
  TopBar,
} from '../../components/ui';
import { useMyPlaces } from '../../hooks/places/useMyPlaces';
import type { ScreenProps } from '../../routes';

export function MyPlaces({ navigation }: ScreenProps<'MyPlaces'>): ReactNode {
  const places = useMyPlaces();

  function addPlace(): void {
    navigation.navigate('PlaceForm');
  }

  return (
    <Screen>
      <TopBar
        title="My places"
        exit="back"
        action={<IconButton icon={Plus} label="Add place" onPress={addPlace} />}
      />
      <OfflineBanner meaning="Changes need a connection." />
      <PlaceCardList
        query={places}
        renderCard={place => <PlaceStateCard place={place} />}
        empty={
          <EmptyState
            icon={MapPinPlus}
            title="You haven’t shared a place yet"
            hint="Put a good crag, hill or bivouac on the map."
            action={{ label: 'Add a place', onPress: addPlace }}
          />
        }
      />
    </Screen>
  );
}
