import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { isBlocked } from '../../../domain/places/blocks';
import { useAccount } from '../../hooks/account/useAccount';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useCachedPlaces } from '../../hooks/map/useCachedPlaces';
import { useLocation } from '../../hooks/map/useLocation';
import { useMapStores } from '../../hooks/map/useMapStores';
import { useBlockedAuthors } from '../../hooks/places/useBlockedAuthors';
import { IconButton, Row } from '../ui';
import { PlaceRow } from './PlaceRow';

/** A saved place or, if it cannot be shown, the reason. */
export function SavedPlaceRow({ placeId }: { placeId: string }): ReactNode {
  const navigation = useNavigation();
  const { records } = useAccount();
  const feedback = useFeedback();
  const { fix } = useLocation();
  const blocked = useBlockedAuthors();
  const place = useCachedPlaces().find(({ id }) => id === placeId);
  const gone = useStore(
    useMapStores().cache.state,
    state => state.gone[placeId],
  );

  function remove(): void {
    records.remove('saves', placeId);
    feedback.succeeded('Removed from your saved places');
  }

  if (place && !isBlocked(place, blocked)) {
    return (
      <PlaceRow
        place={place}
        from={fix}
        onPress={() => navigation.navigate('PlaceDetail', { placeId })}
      />
    );
  }
  if (!place && !gone) {
    return (
      <Row
        icon={CloudDownload}
        title="Saved on another phone"
        detail="It will come to this one when you’re online."
      />
    );
  }
  const name = (place ?? gone)?.name ?? 'A saved place';
  return (
    <Row
      icon={MapPinOff}
      title={name}
      detail={
        place
          ? 'You blocked its author.'
          : 'No longer on the map. It was hidden or deleted.'
      }
      trailing={
        <IconButton icon={Trash} label={`Remove ${name}`} onPress={remove} />
      }
    />
  );
}
