import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactNode } from 'react';
import { praiseFor } from '../../../domain/logbook/bests';
import type { Session } from '../../../domain/logbook/session';
import { wasPlayed } from '../../../domain/logbook/sessionDetails';
import { useAccount } from '../../hooks/account/useAccount';
import { usePullToSync } from '../../hooks/account/usePullToSync';
import { useRecords } from '../../hooks/account/useRecords';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useReader } from '../../hooks/logbook/useReader';
import { useWorkoutOf } from '../../hooks/plan/useWorkoutOf';
import type { Saved } from '../../stores/records';
import { asContender, saveSession } from '../../stores/sessions';
import { HeightProfile } from '../Charts/HeightProfile';
import { UploadNotice } from '../Photos/UploadNotice';
import { VisitOffer } from '../Places/VisitOffer';
import { CountedRow } from '../Plan/CountedRow';
import { ExerciseList } from '../Plan/ExerciseList';
import {
  Card,
  EffortScale,
  ProblemNotice,
  Row,
  RowGroup,
  ScrollBody,
  Text,
} from '../ui';
import { SessionFigures } from './SessionFigures';
import { SessionHeadline } from './SessionHeadline';
import { SessionPhotos } from './SessionPhotos';
import { SyncSignRow } from './SyncSign';

interface Props {
  session: Saved<Session>;
}

export function SessionPage({ session }: Props): ReactNode {
  const { id, notes, photoIds, recording, distanceKm, rpe, refusal } = session;
  const pullToSync = usePullToSync();
  const workout = useRecords(lists =>
    lists.workouts.find(other => other.sessionId === id),
  );

  return (
    <ScrollBody {...pullToSync}>
      <ProblemNotice
        problem={refusal && `${refusal} Edit it to send it again.`}
      />
      <SessionHeadline session={session} />
      <SessionFigures session={session} />
      {recording?.heightsM && (
        <HeightProfile heightsM={recording.heightsM} distanceKm={distanceKm} />
      )}
      {rpe === undefined && <FirstRating session={session} />}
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
      {workout && wasPlayed(session) && (
        <ExerciseList exercises={workout.exercises} />
      )}
      <Links session={session} />
      <VisitOffer session={session} />
    </ScrollBody>
  );
}

function FirstRating({ session }: Props): ReactNode {
  const account = useAccount();
  const feedback = useFeedback();

  function rate(rpe: number): void {
    saveSession(account, session, { ...session, rpe });
    feedback.succeeded('Effort saved');
  }

  return (
    <Card>
      <EffortScale value={undefined} onChange={rate} />
    </Card>
  );
}

function Links({ session }: Props): ReactNode {
  const { navigate } = useNavigation();
  const { placeId, placeName } = session;
  const hasWorkout = useWorkoutOf(session) !== undefined;
  const reader = useReader();
  const sessions = useRecords(lists => lists.sessions);
  const account = useAccount();
  const praise = useMemo(
    () =>
      praiseFor(
        asContender(account, session),
        sessions.map(each => asContender(account, each)),
        reader,
      ),
    [account, session, sessions, reader],
  );

  return (
    <RowGroup>
      {hasWorkout && !wasPlayed(session) && <CountedRow session={session} />}
      {praise && <Row icon={Trophy} {...praise} />}
      {placeId && placeName ? (
        <Row
          icon={MapPin}
          title={placeName}
          detail="Linked place"
          onPress={() => navigate('PlaceDetail', { placeId })}
        />
      ) : null}
      <SyncSignRow session={session} />
    </RowGroup>
  );
}
