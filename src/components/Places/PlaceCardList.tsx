import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction, type Action } from '../../hooks/app/useAction';
import { space } from '../../theme';
import { PlaceCardsSkeleton } from '../skeletons/PlaceCardsSkeleton';
import { bodyLayout, ErrorState } from '../ui';

interface Props<Listed extends { id: string }> {
  query: { data?: Listed[]; error: Error | null; refetch: Action };
  renderCard: (item: Listed) => ReactElement;
  empty: ReactElement;
  errorTitle?: string;
  onEndReached?: () => void;
}

/** Cards from the server, with the states before they arrive. Pull to refresh. */
export function PlaceCardList<Listed extends { id: string }>({
  query: { data, error, refetch },
  renderCard,
  empty,
  errorTitle = 'The places didn’t load',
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
    return <ErrorState title={errorTitle} error={error} onRetry={refetch} />;
  }
  return <PlaceCardsSkeleton />;
}
