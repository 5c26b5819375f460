import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Place } from '../../../domain/places/place';
import { useAction, type Action } from '../../hooks/app/useAction';
import { space } from '../../theme';
import { PlaceCardsSkeleton } from '../skeletons/PlaceCardsSkeleton';
import { bodyLayout, ErrorState } from '../ui';

interface Props<Listed extends Place> {
  query: { data?: Listed[]; error: Error | null; refetch: Action };
  renderCard: (place: Listed) => ReactElement;
  empty: ReactElement;
  onEndReached?: () => void;
}

/** Places from the server, with the states before they arrive. Pull to refresh. */
export function PlaceCardList<Listed extends Place>({
  query: { data, error, refetch },
  renderCard,
  empty,
  onEndReached,
}: Props<Listed>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const refresh = useAction(refetch);

  if (data) {
    return (
      <FlatList
        data={data}
        renderItem={({ item }) => renderCard(item)}
        ListEmptyComponent={empty}
        refreshing={refresh.isRunning}
        onRefresh={refresh.run}
        onEndReached={onEndReached}
        contentContainerStyle={[
          bodyLayout,
          { paddingBottom: bottom + space.gutter },
        ]}
      />
    );
  }
  if (error) {
    return (
      <ErrorState
        title="The places didn’t load"
        error={error}
        onRetry={refetch}
      />
    );
  }
  return <PlaceCardsSkeleton />;
}
