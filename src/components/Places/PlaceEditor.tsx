import { yupResolver } from '@hookform/resolvers/yup';
import Globe from 'lucide-react-native/icons/globe';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  placeDetailsSchema,
  type PlaceDetails,
} from '../../../domain/places/details';
import { detailsOf } from '../../../domain/places/editing';
import type { Place, Position } from '../../../domain/places/place';
import { editPlace, publishPlace } from '../../api/places.api';
import { useAccount } from '../../hooks/account/useAccount';
import { useRecords } from '../../hooks/account/useRecords';
import { useAction } from '../../hooks/app/useAction';
import { useDiscardGuard } from '../../hooks/app/useDiscardGuard';
import { useFeedback } from '../../hooks/app/useFeedback';
import { usePhotoDraft } from '../../hooks/photos/usePhotoDraft';
import { useIsSuspended } from '../../hooks/places/useIsSuspended';
import { useRefreshPlace } from '../../hooks/places/useRefreshPlace';
import { awardBadge } from '../../stores/badges';
import { selectProfile, updateProfile } from '../../stores/profile';
import { PhotosField } from '../Photos/PhotosField';
import { Button, Card, FormBody, Notice, TextField } from '../ui';
import { CommunityRulesSheet } from './CommunityRules';
import { DifficultyField } from './DifficultyField';
import { FactFields } from './FactFields';
import { KindField } from './KindField';
import { PositionFields } from './PositionFields';
import { PublishBar } from './PublishBar';
import { SuspensionNotice } from './SuspensionNotice';
import { TagsField } from './TagsField';

interface Props {
  /** Absent for a new place. */
  place?: Place;
  near?: Position;
  onSaved: (placeId: string) => void;
}

export function PlaceEditor({ place, near, onSaved }: Props): ReactNode {
  const account = useAccount();
  const feedback = useFeedback();
  const refresh = useRefreshPlace();
  const photos = usePhotoDraft('place', place);
  const [failure, setFailure] = useState<unknown>();
  const [isAskingToAgree, setIsAskingToAgree] = useState(false);
  const hasAgreed = useRecords(
    lists => selectProfile(lists)?.rulesAcceptedAt !== undefined,
  );
  const isSuspended = useIsSuspended();
  const [opened] = useState(() => place && detailsOf(place));
  const [defaultValues] = useState(
    () => opened ?? { ...BLANK, id: account.newId() },
  );
  const form = useForm<PlaceDetails>({
    resolver: yupResolver(placeDetailsSchema),
    defaultValues,
  });
  const markSaved = useDiscardGuard(form.formState.isDirty || photos.isChanged);

  // A refusal is about what was sent, so a change takes it away.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && setFailure(undefined),
      }),
    [form],
  );

  async function save(details: PlaceDetails): Promise<void> {
    setFailure(undefined);
    try {
      await (opened
        ? editPlace(account.server, opened, details)
        : publishPlace(account.server, details));
    } catch (error) {
      setFailure(error);
      return;
    }
    photos.commit(details.id);
    markSaved();
    await refresh(details.id);
    feedback.succeeded(place ? 'Place saved' : 'Place published');
    onSaved(details.id);
    awardBadge(account, 'firstPlace');
  }

  const agreeAndSave = useAction(() => {
    updateProfile(account, { rulesAcceptedAt: account.now() });
    setIsAskingToAgree(false);
    return form.handleSubmit(save)();
  });

  return (
    <FormProvider {...form}>
      <FormBody
        footer={
          <PublishBar
            label={place ? 'Save changes' : 'Publish place'}
            failure={failure}
            isWaiting={photos.isAdding}
            isBusy={agreeAndSave.isRunning}
            onPress={
              place || hasAgreed
                ? form.handleSubmit(save)
                : form.handleSubmit(() => setIsAskingToAgree(true))
            }
          />
        }
      >
        {isSuspended && <SuspensionNotice />}
        <Notice
          tone="blue"
          icon={Globe}
          message="Places are public. Anyone can see this one, with its exact position, its photos and your display name."
        />
        <Card>
          <KindField />
          <TextField
            control={form.control}
            name="name"
            label="Name"
            limit={MAX_PLACE_NAME_LENGTH}
            autoCapitalize="words"
          />
        </Card>
        <Card>
          <PositionFields near={near} />
        </Card>
        <Card>
          <FactFields />
        </Card>
        <Card>
          <DifficultyField />
          <TextField
            control={form.control}
            name="description"
            label="Description"
            placeholder="How to get there, the best season, what to watch for…"
            limit={MAX_DESCRIPTION_LENGTH}
            isOptional
            multiline
          />
        </Card>
        <Card>
          <TagsField />
        </Card>
        <Card>
          <PhotosField draft={photos} />
        </Card>
      </FormBody>
      {isAskingToAgree && (
        <CommunityRulesSheet
          footer={
            <Button label="Agree and publish" onPress={agreeAndSave.run} />
          }
          onClose={() => setIsAskingToAgree(false)}
        />
      )}
    </FormProvider>
  );
}

const BLANK: Partial<PlaceDetails> = {
  kind: 'spot',
  name: '',
  description: '',
  tags: [],
};
