import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { isBlocked } from '../../../domain/places/blocks';
import { formatPosition } from '../../../domain/places/geometry';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useKnownPlaces } from '../../hooks/map/useKnownPlaces';
import { useLocation } from '../../hooks/map/useLocation';
import { useShowLocationOnMap } from '../../hooks/map/useShowOnMap';
import { useBlockedAuthors } from '../../hooks/places/useBlockedAuthors';
import { usePlace } from '../../hooks/places/usePlace';
import { PlaceRow } from '../Map/PlaceRow';
import { Notice } from '../ui';
import { CoordinatesResult } from './CoordinatesResult';
import { ResultGroup } from './ResultGroup';

interface Props {
  coordinates: Coordinates;
  /** Given if the text was shared from a place. */
  placeId?: string;
  onOpenResult: () => void;
}

export function PastedResults({
  coordinates,
  placeId,
  onOpenResult,
}: Props): ReactNode {
  const showOnMap = useShowLocationOnMap();

  return (
    <>
      {placeId && <SharedPlace placeId={placeId} />}
      <CoordinatesResult
        coordinates={coordinates}
        action="Show on the map"
        onPick={position => {
          onOpenResult();
          showOnMap({ ...position, name: formatPosition(position) });
        }}
      />
    </>
  );
}

function SharedPlace({ placeId }: { placeId: string }): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const blocked = useBlockedAuthors();
  const { fix } = useLocation();
  const known = useKnownPlaces().find(({ id }) => id === placeId);
  const { place = known, isGone, error, refetch } = usePlace(placeId);

  if (isGone) {
    return <NoPlace reason="This place is no longer on the map." />;
  }
  if (place && isBlocked(place, blocked)) {
    return <NoPlace reason="You have blocked the author of this place." />;
  }
  if (!place && !isOnline) {
    return <NoPlace reason="This place opens once you’re back online." />;
  }
  return (
    <ResultGroup
      title="Places"
      found={place ? [place] : []}
      isLoading={!place}
      error={place ? null : error}
      retry={refetch}
      renderRow={shared => (
        <PlaceRow
          key={placeId}
          place={shared}
          from={fix}
          onPress={() => navigation.navigate('PlaceDetail', { placeId })}
        />
      )}
    />
  );
}

function NoPlace({ reason }: { reason: string }): ReactNode {
  return <Notice tone="amber" icon={MapPinOff} message={reason} />;
}
