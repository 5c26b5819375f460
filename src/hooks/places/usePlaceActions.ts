import { isTakenDown } from '../../../domain/places/moderation';
import type { Place } from '../../../domain/places/place';
import { deletePlace, setPlaceHidden } from '../../api/places.api';
import { blockAuthor } from '../../stores/community';
import { useAccount } from '../account/useAccount';
import { useFeedback } from '../app/useFeedback';
import { useAskFirst } from './useAskFirst';
import { useRefreshPlace } from './useRefreshPlace';

interface PlaceActions {
  hideAsAuthor(): Promise<void>;
  showAsAuthor(): Promise<void>;
  block(): Promise<void>;
  remove(onDeleted: () => void): Promise<void>;
}

export function usePlaceActions(place: Place): PlaceActions {
  const { id, name, authorName = 'this author' } = place;
  const account = useAccount();
  const { server } = account;
  const ask = useAskFirst();
  const feedback = useFeedback();
  const refresh = useRefreshPlace();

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
        isTakenDown(place)
          ? 'It will show once a moderator restores it'
          : 'Place is back on the map',
      );
    },
    async block() {
      const effect =
        'Their places leave your map and your search. They aren’t told, and you can undo it in Settings.';
      if (await ask('Block', authorName, effect)) {
        blockAuthor(account, place);
        feedback.succeeded('Author blocked');
      }
    },
    async remove(onDeleted) {
      const effect =
        'It leaves the map for good, with its photos. Sessions logged there are kept.';
      if (await ask('Delete', name, effect)) {
        await deletePlace(server, id);
        onDeleted();
        await finish('Place deleted');
      }
    },
  };
}
