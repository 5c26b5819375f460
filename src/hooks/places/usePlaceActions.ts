import { isHiddenBy, mainHider } from '../../../domain/places/moderation';
import type { Place } from '../../../domain/places/place';
import { moderatePlace } from '../../api/moderation.api';
import { deletePlace, setPlaceHidden } from '../../api/places.api';
import { useFeedback } from '../app/useFeedback';
import { useServer } from '../app/useServer';
import { useServices } from '../app/useServices';
import { useRefreshPlace } from './useRefreshPlace';

export interface PlaceActions {
  hideAsAuthor(): Promise<void>;
  showAsAuthor(): Promise<void>;
  hideAsModerator(): Promise<void>;
  /** Dismisses the reports and lifts moderation's hiding. */
  restore(): Promise<void>;
  remove(onDeleted: () => void): Promise<void>;
}

export function usePlaceActions(place: Place): PlaceActions {
  const { id, name } = place;
  const server = useServer();
  const { confirm } = useServices();
  const feedback = useFeedback();
  const refresh = useRefreshPlace();

  function ask(verb: string, message: string): Promise<boolean> {
    return confirm({
      title: `${verb} ${name}?`,
      message,
      confirmLabel: verb,
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
  }

  async function finish(outcome: string): Promise<void> {
    await refresh(id);
    feedback.succeeded(outcome);
  }

  return {
    async hideAsAuthor() {
      await setPlaceHidden(server, id, true);
      await finish('Place hidden');
    },
    async showAsAuthor() {
      await setPlaceHidden(server, id, false);
      await finish(
        mainHider(place) === 'author'
          ? 'Place is back on the map'
          : 'It will show once a moderator restores it',
      );
    },
    async hideAsModerator() {
      if (
        await ask('Hide', 'It stays off the map until a moderator restores it.')
      ) {
        await moderatePlace(server, id, 'hide');
        await finish('Place hidden');
      }
    },
    async restore() {
      await moderatePlace(server, id, 'dismiss');
      const outcome =
        place.reportCount > 0 ? 'Reports dismissed' : 'Place restored';
      await finish(
        isHiddenBy(place, 'author')
          ? `${outcome}. Its author still hides it.`
          : outcome,
      );
    },
    async remove(onDeleted) {
      if (
        await ask(
          'Delete',
          'It leaves the map for good, with its photos. Sessions logged there are kept.',
        )
      ) {
        await deletePlace(server, id);
        onDeleted();
        await finish('Place deleted');
      }
    },
  };
}
