import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, type FieldErrors } from 'react-hook-form';
import { MAX_NOTES_LENGTH } from '../../../domain/logbook/session';
import {
  sessionSchema,
  usualDetails,
  wasPlayed,
  type SessionDetails,
} from '../../../domain/logbook/sessionDetails';
import { ExplainedError } from '../../api/errors';
import { FigureFields } from '../../components/Logbook/FigureFields';
import { LinkedPlaceField } from '../../components/Logbook/LinkedPlaceField';
import { TypeChips } from '../../components/Logbook/TypeChips';
import { PhotosField } from '../../components/Photos/PhotosField';
import {
  Button,
  Card,
  Columns,
  EffortScale,
  FormBody,
  OfflineBanner,
  Screen,
  TextField,
  TopBar,
} from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { useDiscardGuard } from '../../hooks/app/useDiscardGuard';
import { useFeedback } from '../../hooks/app/useFeedback';
import { usePhotoDraft } from '../../hooks/photos/usePhotoDraft';
import type { ScreenProps } from '../../routes';
import { saveSession } from '../../stores/sessions';

export function SessionForm({
  navigation,
  route,
}: ScreenProps<'SessionForm'>): ReactNode {
  const { sessionId, place } = route.params ?? {};
  const account = useAccount();
  const feedback = useFeedback();
  // Read once: a change from another phone must not disturb what is being typed.
  const [{ sessions }] = useState(account.records.lists.getState);
  const [newId] = useState(account.newId);
  const edited = sessions.find(session => session.id === sessionId);
  const photos = usePhotoDraft('session', edited);
  const { control, handleSubmit, formState } = useForm<SessionDetails>({
    // The schema is made at each check, so that its "now" is not the form's opening.
    resolver: (...check) =>
      yupResolver(
        sessionSchema(Math.max(account.now(), edited?.startedAt ?? 0)),
      )(...check),
    // Every field is listed, or an untouched form would count as changed.
    defaultValues: {
      distanceKm: undefined,
      elevationGainM: undefined,
      placeId: place?.id,
      placeName: place?.name,
      ...(edited ?? usualDetails(sessions, account.now())),
    },
  });
  const markSaved = useDiscardGuard(formState.isDirty || photos.isChanged);

  function save(details: SessionDetails): void {
    const id = edited?.id ?? newId;
    saveSession(account, { ...edited, id, photoIds: photos.ids }, details);
    photos.commit(id);
    markSaved();
    feedback.succeeded('Session saved');
    if (edited) {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', {
        screen: 'Progress',
        params: { section: 'history' },
      });
    }
  }

  // A wrong start time can be scrolled out of view, and takes no focus.
  function pointToStart({ startedAt }: FieldErrors<SessionDetails>): void {
    if (startedAt) {
      feedback.failed(new ExplainedError('Check the date and start time.'));
    }
  }

  return (
    <Screen>
      <TopBar title={edited ? 'Edit session' : 'Log session'} exit="close" />
      <OfflineBanner />
      <FormBody
        footer={
          <Columns>
            <Button
              variant="outline"
              label="Cancel"
              onPress={navigation.goBack}
            />
            <Button
              label="Save session"
              isDisabled={photos.isAdding || formState.isSubmitSuccessful}
              onPress={handleSubmit(save, pointToStart)}
            />
          </Columns>
        }
      >
        {!(edited && wasPlayed(edited)) && <TypeChips control={control} />}
        <FigureFields control={control} isNew={!edited} />
        <Card>
          <Controller
            control={control}
            name="rpe"
            render={({ field }) => (
              <EffortScale value={field.value} onChange={field.onChange} />
            )}
          />
        </Card>
        <Card>
          <PhotosField draft={photos} />
        </Card>
        <Card>
          <LinkedPlaceField control={control} />
          <TextField
            control={control}
            name="notes"
            label="Notes"
            placeholder="Conditions, company, how it felt…"
            limit={MAX_NOTES_LENGTH}
            multiline
            isOptional
          />
        </Card>
      </FormBody>
    </Screen>
  );
}
