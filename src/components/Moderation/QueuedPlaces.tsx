import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import type { QueueList } from '../../../domain/places/queue';
import { useModerationQueue } from '../../hooks/places/useModerationQueue';
import { PlaceCardList } from '../Places/PlaceCardList';
import { EmptyState } from '../ui';
import { QueueCard } from './QueueCard';

const WHEN_EMPTY = {
  reported: {
    title: 'Nothing to review',
    hint: 'Places that members report will wait here for a decision.',
  },
  hidden: {
    title: 'No hidden places',
    hint: 'Places that moderators hide can be restored from here.',
  },
};

export function QueuedPlaces({ list }: { list: QueueList }): ReactNode {
  const queue = useModerationQueue(list);
  return (
    <PlaceCardList
      query={queue}
      renderCard={place => <QueueCard place={place} />}
      onEndReached={() =>
        queue.hasNextPage && queue.fetchNextPage({ cancelRefetch: false })
      }
      empty={
        <EmptyState
          icon={ShieldCheck}
          {...WHEN_EMPTY[list]}
          action={{ label: 'Check again', onPress: queue.refetch }}
        />
      }
    />
  );
}
