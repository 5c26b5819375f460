import { useNavigation } from '@react-navigation/native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserLock from 'lucide-react-native/icons/user-lock';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isBlocked } from '../../../domain/places/blocks';
import { isHiddenBy, isTakenDown } from '../../../domain/places/moderation';
import type { Place } from '../../../domain/places/place';
import type { Action } from '../../hooks/app/useAction';
import { useBlockedAuthors } from '../../hooks/places/useBlockedAuthors';
import { useDecide } from '../../hooks/places/useDecide';
import { useMemberActions } from '../../hooks/places/useMemberActions';
import { usePlaceActions } from '../../hooks/places/usePlaceActions';
import { Row } from '../ui';

interface Props {
  place: Place;
  isAuthor: boolean;
  isModerator: boolean;
  onOpenForm: (form: 'report' | 'hide') => void;
  onClose: () => void;
}

export function PlaceMenuRows({
  place,
  isAuthor,
  isModerator,
  onOpenForm,
  onClose,
}: Props): ReactNode {
  const { id, name } = place;
  const { navigate, goBack, isFocused } = useNavigation();
  const actions = usePlaceActions(place);
  const decide = useDecide(place);
  const { suspendAuthorOf } = useMemberActions();
  const blocked = useBlockedAuthors();
  const hasAnotherAuthor = !isAuthor && place.authorKey !== undefined;

  /** The sheet stays, with a spinner on the row, until the server has answered. */
  function thenClose(action: Action): Action {
    return async () => {
      try {
        await action();
      } finally {
        onClose();
      }
    };
  }

  return (
    <View>
      <Row
        icon={CirclePlus}
        title="Log a session here"
        onPress={thenClose(() =>
          navigate('SessionForm', { place: { id, name } }),
        )}
      />
      {!isAuthor && place.state === 'visible' && (
        <Row icon={Flag} title="Report" onPress={() => onOpenForm('report')} />
      )}
      {hasAnotherAuthor && !isBlocked(place, blocked) && (
        <Row
          icon={UserX}
          title="Block its author"
          onPress={thenClose(actions.block)}
        />
      )}
      {isAuthor && (
        <Row
          icon={Pencil}
          title="Edit"
          onPress={thenClose(() => navigate('PlaceForm', { placeId: id }))}
        />
      )}
      {isAuthor &&
        (isHiddenBy(place, 'author') ? (
          <Row
            icon={Eye}
            title="Stop hiding"
            onPress={thenClose(actions.showAsAuthor)}
          />
        ) : (
          <Row
            icon={EyeOff}
            title="Hide from the map"
            onPress={thenClose(actions.hideAsAuthor)}
          />
        ))}
      {isModerator && !isHiddenBy(place, 'moderator') && (
        <Row
          icon={ShieldBan}
          title="Hide as moderator"
          onPress={() => onOpenForm('hide')}
        />
      )}
      {isModerator && isTakenDown(place) && (
        <Row
          icon={ShieldCheck}
          title="Restore"
          onPress={thenClose(() => decide('restore'))}
        />
      )}
      {isModerator && hasAnotherAuthor && (
        <Row
          icon={UserLock}
          title="Suspend its author"
          onPress={thenClose(() => suspendAuthorOf(place))}
        />
      )}
      {(isAuthor || isModerator) && (
        <Row
          icon={Trash}
          title="Delete"
          isDestructive
          onPress={thenClose(() =>
            actions.remove(() => isFocused() && goBack()),
          )}
        />
      )}
    </View>
  );
}
