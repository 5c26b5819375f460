import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { Session } from '../../../domain/logbook/session';
import { SessionHeadline } from '../../components/Logbook/SessionHeadline';
import { SessionPhotos } from '../../components/Logbook/SessionPhotos';
import { SyncSignRow } from '../../components/Logbook/SyncSign';
import { UploadNotice } from '../../components/Photos/UploadNotice';
import { ExerciseList } from '../../components/Plan/ExerciseList';
import {
  Button,
  Card,
  Columns,
  EmptyState,
  Footer,
  OfflineBanner,
  ProblemNotice,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
  TopBar,
} from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { useRecords } from '../../hooks/account/useRecords';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useServices } from '../../hooks/app/useServices';
import { useSession } from '../../hooks/logbook/useSessions';
import { usePlan } from '../../hooks/plan/usePlan';
import type { ScreenProps } from '../../routes';
import type { Saved } from '../../stores/records';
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
          <Details session={session} />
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

function Details({ session }: { session: Saved<Session> }): ReactNode {
  const { navigate } = useNavigation();
  const { id, placeId, placeName, notes, photoIds, workoutId, refusal } =
    session;
  const workout = useRecords(lists =>
    lists.workouts.find(other => other.id === workoutId),
  );

  return (
    <ScrollBody>
      <ProblemNotice
        problem={refusal && `${refusal} Edit it to send it again.`}
      />
      <SessionHeadline session={session} />
      <SessionPhotos photoIds={photoIds} />
      <UploadNotice recordId={id} />
      {notes !== '' && (
        <Card>
          <Text role="heading" variant="title">
            Notes
          </Text>
          <Text selectable variant="lead" color="secondary">
            {notes}
          </Text>
        </Card>
      )}
      {workout?.state === 'done' && (
        <ExerciseList exercises={workout.exercises} />
      )}
      <RowGroup>
        {placeId && placeName ? (
          <Row
            icon={MapPin}
            title={placeName}
            detail="Linked place"
            onPress={() => navigate('PlaceDetail', { placeId })}
          />
        ) : null}
        <SyncSignRow mark={session} />
      </RowGroup>
    </ScrollBody>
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
