import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, type ReactNode } from 'react';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useSessionSearch } from '../../hooks/logbook/useSessions';
import { useLocation } from '../../hooks/map/useLocation';
import { useOrigin } from '../../hooks/map/useOrigin';
import { useShowLocationOnMap } from '../../hooks/map/useShowOnMap';
import { useLocationSearch } from '../../hooks/search/useLocationSearch';
import { usePlaceSearch } from '../../hooks/search/usePlaceSearch';
import { SessionRow } from '../Logbook/SessionRow';
import { PlaceRow } from '../Map/PlaceRow';
import { EmptyState } from '../ui';
import { LocationRow } from './LocationRow';
import { ResultGroup } from './ResultGroup';

interface Props {
  text: string;
  isFromMap: boolean;
  onOpenResult: () => void;
  onStartOver: () => void;
}

export function SearchResults({
  text,
  isFromMap,
  onOpenResult,
  onStartOver,
}: Props): ReactNode {
  const navigation = useNavigation();
  const showOnMap = useShowLocationOnMap();
  const isOnline = useIsOnline();
  const { fix } = useLocation();
  const onMap = useOrigin();
  const from = isFromMap ? onMap : (fix ?? onMap);
  const places = usePlaceSearch(text, from);
  const locations = useLocationSearch(text, from);
  const sessions = useSessionSearch(text);

  // A place or a session opens on top of this screen.
  useEffect(
    () => navigation.addListener('blur', onOpenResult),
    [navigation, onOpenResult],
  );

  const isNothingFound =
    sessions.length === 0 &&
    !places.reach &&
    [places, locations].every(
      ({ found, isLoading, error }) =>
        found.length === 0 && !isLoading && !error,
    );
  if (isNothingFound) {
    return (
      <EmptyState
        icon={SearchX}
        title="Nothing found"
        hint={
          isOnline
            ? 'Check the spelling, or try the start of a word, a tag, or a peak or town nearby.'
            : 'Peaks, towns and other places can be searched once you’re back online.'
        }
        action={{ label: 'New search', onPress: onStartOver }}
      />
    );
  }

  return (
    <>
      <ResultGroup
        title="Places"
        {...places}
        renderRow={place => (
          <PlaceRow
            key={place.id}
            place={place}
            from={from}
            onPress={() =>
              navigation.navigate('PlaceDetail', { placeId: place.id })
            }
          />
        )}
      />
      <ResultGroup
        title="Locations"
        {...locations}
        renderRow={(location, rank) => (
          <LocationRow
            key={rank}
            location={location}
            from={from}
            onPress={() => {
              onOpenResult();
              showOnMap(location);
            }}
          />
        )}
      />
      <ResultGroup
        title="Sessions"
        found={sessions}
        renderRow={session => <SessionRow key={session.id} session={session} />}
      />
    </>
  );
}
