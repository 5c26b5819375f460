import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { describeError } from '../../api/errors';
import { duplicatedPlaceId } from '../../api/places.api';
import type { Action } from '../../hooks/app/useAction';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { Button, Columns, ProblemNotice } from '../ui';

const FIELD_WORDS = {
  name: 'name',
  lat: 'position',
  elevationM: 'elevation',
  difficulty: 'difficulty',
  description: 'description',
  facts: 'facts',
  tags: 'tags',
};

interface Props {
  label: string;
  /** Why the last try failed. */
  failure: unknown;
  isWaiting: boolean;
  isBusy: boolean;
  onPress: Action;
}

/** The form is long, so this also names the wrong fields that may be out of view. */
export function PublishBar({
  label,
  failure,
  isWaiting,
  isBusy,
  onPress,
}: Props): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { errors } = useFormState();
  const wrong = Object.entries(FIELD_WORDS)
    .filter(([name]) => name in errors)
    .map(([, word]) => word);
  const refusal = failure ? describeError(failure) : undefined;
  const placeId = duplicatedPlaceId(failure);

  return (
    <>
      <ProblemNotice
        problem={
          wrong.length > 0 ? `Still to fix: ${wrong.join(', ')}.` : refusal
        }
      />
      <Columns>
        {placeId && (
          <Button
            label="See that one"
            variant="outline"
            onPress={() =>
              navigation.dispatch(StackActions.push('PlaceDetail', { placeId }))
            }
          />
        )}
        <Button
          label={label}
          isDisabled={!isOnline || isWaiting}
          isBusy={isBusy}
          onPress={onPress}
        />
      </Columns>
    </>
  );
}
