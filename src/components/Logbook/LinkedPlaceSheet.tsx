import Bookmark from 'lucide-react-native/icons/bookmark';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaceSummary } from '../../../domain/map/summary';
import type { Position } from '../../../domain/places/place';
import { useLocation } from '../../hooks/map/useLocation';
import { useNearbyPlaces } from '../../hooks/map/useNearbyPlaces';
import { useSavedPlaces } from '../../hooks/map/useSavedPlaces';
import { usePlaceSearch } from '../../hooks/search/usePlaceSearch';
import { PlaceRow } from '../Map/PlaceRow';
import { RowsSkeleton } from '../skeletons/RowsSkeleton';
import {
  EmptyState,
  ErrorState,
  OfflineBanner,
  RowGroup,
  SearchBox,
  Segmented,
  Sheet,
} from '../ui';

const MOST_SHOWN = 20;
const SOURCES = [
  { value: 'saved', label: 'Saved' },
  { value: 'nearby', label: 'Nearby' },
];

interface PickProps {
  onPick: (place: PlaceSummary) => void;
}

export function LinkedPlaceSheet({
  onPick,
  onClose,
}: PickProps & { onClose: () => void }): ReactNode {
  const saved = useSavedPlaces();
  const [text, setText] = useState('');
  const [source, setSource] = useState(saved.length > 0 ? 'saved' : 'nearby');
  const isSearching = text.trim() !== '';

  return (
    <Sheet title="Link a place" onClose={onClose}>
      <OfflineBanner meaning="Only places on this phone are listed." />
      <SearchBox
        placeholder="Search places"
        value={text}
        onChangeText={setText}
      />
      {!isSearching && (
        <Segmented options={SOURCES} value={source} onChange={setSource} />
      )}
      <View style={styles.choices}>
        {isSearching && <Found text={text} onPick={onPick} />}
        {!isSearching && source === 'saved' && (
          <Saved places={saved} onPick={onPick} />
        )}
        {!isSearching && source === 'nearby' && <Nearby onPick={onPick} />}
      </View>
    </Sheet>
  );
}

function Saved({
  places,
  onPick,
}: PickProps & { places: PlaceSummary[] }): ReactNode {
  return places.length > 0 ? (
    <Choices places={places} onPick={onPick} />
  ) : (
    <EmptyState
      icon={Bookmark}
      title="No saved places"
      hint="Places that you save on the map are listed here."
    />
  );
}

function Nearby({ onPick }: PickProps): ReactNode {
  const { fix, locate } = useLocation();
  const { places, isLoading, error, refetch } = useNearbyPlaces(fix);

  if (!fix) {
    return (
      <EmptyState
        icon={LocateFixed}
        title="Still out there?"
        hint="List the places around you, or search by name."
        action={{ label: 'Use my location', onPress: locate }}
      />
    );
  }
  return places.length > 0 ? (
    <Choices places={places.slice(0, MOST_SHOWN)} from={fix} onPick={onPick} />
  ) : (
    <NoChoices isLoading={isLoading} error={error} onRetry={refetch} />
  );
}

function Found({ text, onPick }: PickProps & { text: string }): ReactNode {
  const { fix } = useLocation();
  const { found, isLoading, error, retry } = usePlaceSearch(text, fix);
  return found.length > 0 ? (
    <Choices places={found.slice(0, MOST_SHOWN)} from={fix} onPick={onPick} />
  ) : (
    <NoChoices isLoading={isLoading} error={error} onRetry={retry} />
  );
}

function Choices({
  places,
  from,
  onPick,
}: PickProps & { places: PlaceSummary[]; from?: Position }): ReactNode {
  return (
    <RowGroup>
      {places.map(place => (
        <PlaceRow
          key={place.id}
          place={place}
          from={from}
          onPress={() => onPick(place)}
        />
      ))}
    </RowGroup>
  );
}

interface NoChoicesProps {
  isLoading: boolean;
  error: unknown;
  onRetry: () => unknown;
}

function NoChoices({ isLoading, error, onRetry }: NoChoicesProps): ReactNode {
  if (isLoading) {
    return <RowsSkeleton />;
  }
  return error ? (
    <ErrorState title="Places didn’t load" error={error} onRetry={onRetry} />
  ) : (
    <EmptyState
      icon={MapPinOff}
      title="No places found"
      hint="Search for another name, or say where it was in your notes."
    />
  );
}

const styles = StyleSheet.create({
  // The sheet would otherwise jump as results come and go.
  choices: { minHeight: 280 },
});
