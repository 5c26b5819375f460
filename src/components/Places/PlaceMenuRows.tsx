import { useNavigation } from '@react-navigation/native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isHiddenBy } from '../../../domain/places/moderation';
import type { Place } from '../../../domain/places/place';
import type { Action } from '../../hooks/app/useAction';
import { usePlaceActions } from '../../hooks/places/usePlaceActions';
import { Row } from '../ui';

interface Props {
  place: Place;
  isAuthor: boolean;
  isModerator: boolean;
  onReport: () => void;
  onClose: () => void;
}

export function PlaceMenuRows({
  place,
  isAuthor,
  isModerator,
  onReport,
  onClose,
}: Props): ReactNode {
  const { id, name } = place;
  const { navigate, goBack, isFocused } = useNavigation();
  const actions = usePlaceActions(place);
  const isTakenDown = isHiddenBy(place, 'moderator');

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
        <Row icon={Flag} title="Report" onPress={onReport} />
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
      {isModerator && !isTakenDown && (
        <Row
          icon={ShieldBan}
          title="Hide as moderator"
          onPress={thenClose(actions.hideAsModerator)}
        />
      )}
      {isModerator && (isTakenDown || isHiddenBy(place, 'reports')) && (
        <Row
          icon={ShieldCheck}
          title="Restore"
          onPress={thenClose(actions.restore)}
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
