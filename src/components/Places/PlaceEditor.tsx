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
import type { Place, Position } from '../../../domain/places/place';
import { publishPlace } from '../../api/places.api';
import { useAccount } from '../../hooks/account/useAccount';
import { useDiscardGuard } from '../../hooks/app/useDiscardGuard';
import { useFeedback } from '../../hooks/app/useFeedback';
import { usePhotoDraft } from '../../hooks/photos/usePhotoDraft';
import { useRefreshPlace } from '../../hooks/places/useRefreshPlace';
import { awardBadge } from '../../stores/badges';
import { PhotosField } from '../Photos/PhotosField';
import { Card, FormBody, Notice, TextField } from '../ui';
import { DifficultyField } from './DifficultyField';
import { KindField } from './KindField';
import { PositionFields } from './PositionFields';
import { PublishBar } from './PublishBar';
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
  const [defaultValues] = useState(() =>
    place ? detailsOf(place) : { ...BLANK, id: account.newId() },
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
      await publishPlace(account.server, details);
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

  return (
    <FormProvider {...form}>
      <FormBody
        footer={
          <PublishBar
            label={place ? 'Save changes' : 'Publish place'}
            failure={failure}
            isWaiting={photos.isAdding}
            onPress={form.handleSubmit(save)}
          />
        }
      >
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
    </FormProvider>
  );
}

const BLANK: Partial<PlaceDetails> = {
  kind: 'spot',
  name: '',
  description: '',
  tags: [],
};

function detailsOf(place: Place): PlaceDetails {
  const { id, kind, name, description, lat, lng, difficulty, tags } = place;
  const elevationM = place.isElevationEstimate ? undefined : place.elevationM;
  return {
    id,
    kind,
    name,
    description,
    lat,
    lng,
    difficulty,
    tags,
    elevationM,
  };
}
