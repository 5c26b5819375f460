import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { Controller, useForm, type FieldErrors } from 'react-hook-form';
import { MAX_NOTES_LENGTH, endOf } from '../../../domain/logbook/session';
import {
  NO_OPTIONAL_DETAILS,
  sessionSchema,
  type SessionDetails,
} from '../../../domain/logbook/sessionDetails';
import { changedValues } from '../../../domain/records/revise';
import { ExplainedError } from '../../api/errors';
import { useDiscardGuard } from '../../hooks/app/useDiscardGuard';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useServices } from '../../hooks/app/useServices';
import type { PhotoDraft } from '../../hooks/photos/usePhotoDraft';
import { PhotosField } from '../Photos/PhotosField';
import {
  Button,
  Card,
  Columns,
  EffortScale,
  FormBody,
  Notice,
  Row,
  RowGroup,
  TextField,
} from '../ui';
import { DurationField } from './DurationField';
import { FigureFields } from './FigureFields';
import { LinkedPlaceField } from './LinkedPlaceField';
import { StartFields } from './StartFields';
import { TypeChips } from './TypeChips';

export interface Opening {
  /** Where the first values come from. */
  origin: 'blank' | 'file' | 'saved' | 'played';
  first: SessionDetails;
}

interface Props extends Opening {
  photos: PhotoDraft;
  /** Gets what has been entered so far. */
  onImport: (entered: Partial<SessionDetails>) => Promise<void>;
  onSave: (details: SessionDetails) => void;
}

export function SessionEditor({
  origin,
  first,
  photos,
  onImport,
  onSave,
}: Props): ReactNode {
  const { goBack } = useNavigation();
  const { now } = useServices();
  const feedback = useFeedback();
  // A session that was recorded on a clock ahead of this one can still be saved.
  const recordedEnd = origin === 'blank' ? 0 : endOf(first);
  const { control, handleSubmit, formState, getValues } =
    useForm<SessionDetails>({
      // The schema is made at each check, so that its "now" is not the form's opening.
      resolver: (...check) =>
        yupResolver(sessionSchema(Math.max(now(), recordedEnd)))(...check),
      // Every field is listed, or an untouched form would count as changed.
      defaultValues: { ...NO_OPTIONAL_DETAILS, ...first },
    });
  const markSaved = useDiscardGuard(
    formState.isDirty || photos.isChanged || origin === 'file',
  );

  function save(details: SessionDetails): void {
    markSaved();
    onSave(details);
  }

  // A wrong start time can be scrolled out of view, and takes no focus.
  function pointToStart({ startedAt }: FieldErrors<SessionDetails>): void {
    if (startedAt) {
      feedback.failed(new ExplainedError('Check the date and start time.'));
    }
  }

  return (
    <FormBody
      footer={
        <Columns>
          <Button variant="outline" label="Cancel" onPress={goBack} />
          <Button
            label="Save session"
            isDisabled={photos.isAdding || formState.isSubmitSuccessful}
            onPress={handleSubmit(save, pointToStart)}
          />
        </Columns>
      }
    >
      {origin === 'blank' && (
        <RowGroup>
          <Row
            icon={Watch}
            title="Import from a watch"
            detail="GPX, TCX or FIT files, or a ZIP"
            onPress={() => onImport(changedValues(first, getValues()))}
          />
        </RowGroup>
      )}
      {origin === 'file' && (
        <Notice
          tone="blue"
          icon={Watch}
          title={first.title}
          message="Filled in from your file. Check the type, and add your effort."
        />
      )}
      {origin !== 'played' && <TypeChips control={control} />}
      <Card>
        <StartFields control={control} hasJustEnded={origin === 'blank'} />
        <DurationField control={control} />
        <FigureFields control={control} />
      </Card>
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
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="The route, the summit, the race…"
          isOptional
        />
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
  );
}
