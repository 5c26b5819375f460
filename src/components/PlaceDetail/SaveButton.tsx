import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useCallback, useState, type ReactNode } from 'react';
import { useAccount, useOptionalAccount } from '../../hooks/account/useAccount';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useRuntime } from '../../hooks/app/useRuntime';
import { useWorkspace } from '../../hooks/app/useWorkspace';
import { useSavedIds } from '../../hooks/map/useSavedPlaces';
import { holdSave, savePlace, takeHeldSave } from '../../stores/map/saves';
import { Button, Sheet, Text } from '../ui';

interface Props {
  placeId: string;
  photoIds: string[];
}

export function SaveButton(props: Props): ReactNode {
  return useOptionalAccount() ? (
    <MemberSave {...props} />
  ) : (
    <VisitorSave {...props} />
  );
}

function MemberSave({ placeId, photoIds }: Props): ReactNode {
  const account = useAccount();
  const { confirm } = useRuntime().services;
  const { offlinePhotos } = useWorkspace();
  const feedback = useFeedback();
  const isSaved = useSavedIds().has(placeId);

  function save(): void {
    savePlace(account, placeId);
    offlinePhotos.ask(photoIds);
    feedback.succeeded('Saved, and kept for offline use');
  }

  async function unsave(): Promise<void> {
    const isSure = await confirm({
      title: 'Remove from your saved places?',
      message: 'It may no longer be there when you’re offline.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
    });
    if (isSure) {
      account.records.remove('saves', placeId);
      feedback.succeeded('Removed from your saved places');
    }
  }

  return (
    <Button
      variant="outline"
      icon={isSaved ? BookmarkCheck : Bookmark}
      label={isSaved ? 'Saved' : 'Save'}
      onPress={isSaved ? unsave : save}
    />
  );
}

function VisitorSave({ placeId }: Props): ReactNode {
  const navigation = useNavigation();
  const { phoneStorage } = useRuntime();
  const [isInviting, setIsInviting] = useState(false);

  // A visitor who comes back without joining has changed their mind.
  useFocusEffect(
    useCallback(() => {
      takeHeldSave(phoneStorage);
    }, [phoneStorage]),
  );

  function join(isNewAccount: boolean): void {
    setIsInviting(false);
    holdSave(phoneStorage, placeId);
    navigation.navigate('SignIn', { isNewAccount });
  }

  return (
    <>
      <Button
        variant="outline"
        icon={Bookmark}
        label="Save"
        onPress={() => setIsInviting(true)}
      />
      {isInviting && (
        <Sheet title="Keep this place" onClose={() => setIsInviting(false)}>
          <Text color="secondary">
            With an account, saved places stay on your phone for when there’s no
            signal. You’ll come back here afterwards.
          </Text>
          <Button label="Create an account" onPress={() => join(true)} />
          <Button
            variant="outline"
            label="I already have one"
            onPress={() => join(false)}
          />
        </Sheet>
      )}
    </>
  );
}
