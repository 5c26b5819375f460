import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { dayOf } from '../../../domain/calendar/days';
import { formatDayWithYear } from '../../../domain/calendar/format';
import { sortBy } from '../../../domain/lists';
import {
  Button,
  EmptyState,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
  TopBar,
} from '../../components/ui';
import { useRecords } from '../../hooks/account/useRecords';
import { useUnblock } from '../../hooks/places/useBlockedAuthors';

export function BlockedAuthors(): ReactNode {
  const blocks = useRecords(lists => lists.blocks);
  const unblock = useUnblock();

  return (
    <Screen>
      <TopBar title="Blocked authors" exit="back" />
      {blocks.length === 0 ? (
        <EmptyState
          icon={UserX}
          title="You haven’t blocked anyone"
          hint="To stop seeing an author’s places, block them from the menu of any one of those places."
        />
      ) : (
        <ScrollBody>
          <Text color="secondary">
            Their places stay off your map and out of your search.
          </Text>
          <RowGroup>
            {sortBy(blocks, block => -block.blockedAt).map(
              ({ id, authorName, blockedAt }) => (
                <Row
                  key={id}
                  title={authorName || 'A member'}
                  detail={`Blocked on ${formatDayWithYear(dayOf(blockedAt))}`}
                  trailing={
                    <Button
                      label="Unblock"
                      variant="outline"
                      onPress={() => unblock(id)}
                    />
                  }
                />
              ),
            )}
          </RowGroup>
        </ScrollBody>
      )}
    </Screen>
  );
}
