import UserCheck from 'lucide-react-native/icons/user-check';
import UserLock from 'lucide-react-native/icons/user-lock';
import type { ReactNode } from 'react';
import { dayOf } from '../../../domain/calendar/days';
import { formatDayWithYear } from '../../../domain/calendar/format';
import { useMemberActions } from '../../hooks/places/useMemberActions';
import { useSuspendedMembers } from '../../hooks/places/useModerationQueue';
import { PlaceCardList } from '../Places/PlaceCardList';
import { Button, EmptyState, Row, RowGroup } from '../ui';
import { View } from 'react-native';

export function SuspendedMembers(): ReactNode {
  const members = useSuspendedMembers();
  const { liftSuspension } = useMemberActions();

  return (
    <PlaceCardList
      query={members}
      errorTitle="The members didn’t load"
      renderCard={({ id, name, suspendedAt }) => (
        <View testID={`member-${id}`}>
          <RowGroup>
            <Row
              icon={UserLock}
              title={name}
              detail={`Suspended on ${formatDayWithYear(dayOf(suspendedAt))}`}
              trailing={
                <Button
                  label="Lift"
                  variant="outline"
                  onPress={() => liftSuspension(id)}
                />
              }
            />
          </RowGroup>
        </View>
      )}
      empty={
        <EmptyState
          icon={UserCheck}
          title="Nobody is suspended"
          hint="Suspend an author from a place’s menu, or a reporter from their name on a card."
          action={{ label: 'Check again', onPress: members.refetch }}
        />
      }
    />
  );
}
