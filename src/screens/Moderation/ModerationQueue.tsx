import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useState, type ReactNode } from 'react';
import type { QueueList } from '../../api/moderation.api';
import { ModeratorsSheet } from '../../components/Moderation/ModeratorsSheet';
import { QueueCard } from '../../components/Moderation/QueueCard';
import { PlaceCardList } from '../../components/Places/PlaceCardList';
import {
  EmptyState,
  IconButton,
  OfflineBanner,
  Screen,
  Segmented,
  TopBar,
} from '../../components/ui';
import { useModerationQueue } from '../../hooks/places/useModerationQueue';

const LISTS: { value: QueueList; label: string }[] = [
  { value: 'reported', label: 'Reported' },
  { value: 'hidden', label: 'Hidden' },
];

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

export function ModerationQueue(): ReactNode {
  const [list, setList] = useState<QueueList>('reported');
  const [isChangingRoles, setIsChangingRoles] = useState(false);
  const queue = useModerationQueue(list);

  return (
    <Screen>
      <TopBar
        title="Moderation queue"
        exit="back"
        action={
          <IconButton
            icon={UserCog}
            label="Moderators"
            onPress={() => setIsChangingRoles(true)}
          />
        }
      >
        <Segmented options={LISTS} value={list} onChange={setList} />
      </TopBar>
      <OfflineBanner meaning="Moderating needs a connection." />
      <PlaceCardList
        key={list}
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
      {isChangingRoles && (
        <ModeratorsSheet onClose={() => setIsChangingRoles(false)} />
      )}
    </Screen>
  );
}
