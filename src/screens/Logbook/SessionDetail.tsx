import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { Session } from '../../../domain/logbook/session';
import { SessionPage } from '../../components/Logbook/SessionPage';
import {
  Button,
  Columns,
  EmptyState,
  Footer,
  OfflineBanner,
  Screen,
  TopBar,
} from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useServices } from '../../hooks/app/useServices';
import { useSession } from '../../hooks/logbook/useSessions';
import { usePlan } from '../../hooks/plan/usePlan';
import type { ScreenProps } from '../../routes';
import { deleteSession } from '../../stores/sessions';

export function SessionDetail({
  navigation,
  route,
}: ScreenProps<'SessionDetail'>): ReactNode {
  const session = useSession(route.params.sessionId);

  return (
    <Screen>
      <TopBar title="Session" exit="back" />
      <OfflineBanner />
      {session ? (
        <>
          <SessionPage session={session} />
          <Actions session={session} />
        </>
      ) : (
        <EmptyState
          icon={Trash}
          title="This session was deleted"
          hint="It was removed on another of your phones."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

function Actions({ session }: { session: Session }): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const feedback = useFeedback();
  const { confirm } = useServices();
  const isInPlan = usePlan()?.workouts.some(
    ({ id }) => id === session.workoutId,
  );

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: 'Delete this session?',
      message: isInPlan
        ? 'Its workout goes back into your plan. This can’t be undone.'
        : 'Its notes and photos go with it. This can’t be undone.',
      confirmLabel: 'Delete session',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isSure) {
      navigation.goBack();
      deleteSession(account, session);
      feedback.succeeded('Session deleted');
    }
  }

  return (
    <Footer>
      <Columns>
        <Button
          variant="outline"
          icon={Trash}
          label="Delete"
          onPress={remove}
        />
        <Button
          icon={Pencil}
          label="Edit"
          onPress={() =>
            navigation.navigate('SessionForm', { sessionId: session.id })
          }
        />
      </Columns>
    </Footer>
  );
}
