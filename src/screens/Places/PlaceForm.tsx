import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { PlaceEditor } from '../../components/Places/PlaceEditor';
import { PlaceCardsSkeleton } from '../../components/skeletons/PlaceCardsSkeleton';
import {
  EmptyState,
  ErrorState,
  OfflineBanner,
  Screen,
  TopBar,
} from '../../components/ui';
import { usePlace } from '../../hooks/places/usePlace';
import type { ScreenProps } from '../../routes';

export function PlaceForm({
  navigation,
  route,
}: ScreenProps<'PlaceForm'>): ReactNode {
  const { placeId, near } = route.params ?? {};

  function leave(savedId: string): void {
    // The form may have been closed while it was saving.
    if (!navigation.isFocused()) {
      return;
    }
    if (placeId) {
      navigation.goBack();
    } else {
      navigation.replace('PlaceDetail', { placeId: savedId });
    }
  }

  return (
    <Screen>
      <TopBar title={placeId ? 'Edit place' : 'Add place'} exit="close" />
      <OfflineBanner meaning="Publishing needs a connection." />
      {placeId ? (
        <ExistingPlace placeId={placeId} onDone={() => leave(placeId)} />
      ) : (
        <PlaceEditor near={near} onSaved={leave} />
      )}
    </Screen>
  );
}

function ExistingPlace({
  placeId,
  onDone,
}: {
  placeId: string;
  onDone: () => void;
}): ReactNode {
  const { place, isGone, wasChecked, error, refetch } = usePlace(placeId);

  // The phone's copy may be from before an edit on another phone.
  if (place && wasChecked) {
    return <PlaceEditor place={place} onSaved={onDone} />;
  }
  if (isGone) {
    return (
      <EmptyState
        icon={MapPinOff}
        title="This place has been deleted"
        hint="There is nothing left to edit."
        action={{ label: 'Go back', onPress: onDone }}
      />
    );
  }
  if (error && wasChecked) {
    return (
      <ErrorState
        title="This place didn’t load"
        error={error}
        onRetry={refetch}
      />
    );
  }
  return <PlaceCardsSkeleton />;
}
