import { useState, type ReactNode } from 'react';
import { sessionFrom } from '../../../domain/activities/sameOuting';
import { utcOffsetAt } from '../../../domain/logbook/localTime';
import {
  usualDetails,
  wasPlayed,
  type SessionDetails,
} from '../../../domain/logbook/sessionDetails';
import {
  SessionEditor,
  type Opening,
} from '../../components/Logbook/SessionEditor';
import { OfflineBanner, Screen, TopBar } from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { usePullToSync } from '../../hooks/account/usePullToSync';
import { useFeedback } from '../../hooks/app/useFeedback';
import { usePickActivityFiles } from '../../hooks/logbook/usePickActivityFiles';
import { useSession } from '../../hooks/logbook/useSessions';
import { usePhotoDraft } from '../../hooks/photos/usePhotoDraft';
import { useCountOffer } from '../../hooks/plan/useCountOffer';
import type { ScreenProps } from '../../routes';
import { addActivities } from '../../stores/imports/importFiles';
import { heldNow, saveSession } from '../../stores/sessions';

export function SessionForm({
  navigation,
  route,
}: ScreenProps<'SessionForm'>): ReactNode {
  const { sessionId, workoutId, place, prefill, activity } = route.params ?? {};
  const account = useAccount();
  const feedback = useFeedback();
  const pickFiles = usePickActivityFiles();
  const offerToCount = useCountOffer();
  usePullToSync();
  // Read once: a change from another phone must not disturb what is being typed.
  const [{ sessions }] = useState(account.records.lists.getState);
  const [usual] = useState(() => usualDetails(sessions, account.now()));
  const [newId] = useState(account.newId);
  const [beforeImport, setBeforeImport] = useState<Partial<SessionDetails>>({});
  const edited = sessions.find(session => session.id === sessionId);
  const opened = edited ?? (activity ? sessionFrom(activity) : { id: newId });
  const photos = usePhotoDraft('session', useSession(opened.id) ?? edited);

  function opening(): Opening {
    if (edited) {
      return { origin: wasPlayed(edited) ? 'played' : 'saved', first: edited };
    }
    const given = { placeId: place?.id, placeName: place?.name, ...prefill };
    if (activity) {
      const {
        title = activity.title,
        notes = '',
        rpe,
        hardestGrade,
        placeId,
        placeName,
      } = { ...given, ...beforeImport };
      return {
        origin: 'file',
        first: {
          ...sessionFrom(activity),
          title,
          notes,
          rpe,
          hardestGrade,
          placeId,
          placeName,
        },
      };
    }
    // A workout's effort steers the plan, so it gets no default.
    const first = {
      ...usual,
      rpe: workoutId ? undefined : usual.rpe,
      ...given,
    };
    return {
      origin: 'blank',
      first: { ...first, utcOffsetMin: utcOffsetAt(first.startedAt) },
    };
  }

  function save(details: SessionDetails): void {
    // The file's values are saved first, so that the member's count as edits and
    // outlast an import of the same file on another phone.
    if (activity) {
      addActivities(account, [activity]);
    }
    // Queued first, so that a kill in between leaves no listed photo without its upload.
    photos.commit((heldNow(account, opened) ?? opened).id);
    const session = saveSession(
      account,
      { ...opened, photoIds: photos.ids },
      details,
    );
    feedback.succeeded('Session saved');
    if (edited) {
      navigation.goBack();
      return;
    }
    navigation.popTo('Tabs', {
      screen: 'Progress',
      params: { section: 'history', loggedId: session.id },
    });
    offerToCount(session, workoutId).catch(feedback.failed);
  }

  return (
    <Screen>
      <TopBar title={edited ? 'Edit session' : 'Log session'} exit="close" />
      <OfflineBanner />
      <SessionEditor
        key={activity?.startedAt}
        {...opening()}
        photos={photos}
        onSave={save}
        onImport={entered => {
          setBeforeImport(entered);
          return pickFiles();
        }}
      />
    </Screen>
  );
}
