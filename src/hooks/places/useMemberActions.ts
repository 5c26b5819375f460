import { useQueryClient } from '@tanstack/react-query';
import type { Place } from '../../../domain/places/place';
import type { Reporter } from '../../../domain/places/queue';
import { formatCount } from '../../../domain/units/format';
import {
  dismissReportsOf,
  setSuspended,
  suspendAuthor,
} from '../../api/moderation.api';
import { useFeedback } from '../app/useFeedback';
import { useServer } from '../app/useServer';
import { useAskFirst } from './useAskFirst';
import { PLACE_LISTS } from './useRefreshPlace';

const SUSPENSION_EFFECT =
  'They can’t publish, report or give conditions until a moderator lifts it. Their places stay.';

interface MemberActions {
  dismissReportsOf(reporter: Reporter): Promise<void>;
  suspend(reporter: Reporter): Promise<void>;
  suspendAuthorOf(place: Place): Promise<void>;
  liftSuspension(memberId: string): Promise<void>;
}

/** What a moderator can do about a member. */
export function useMemberActions(): MemberActions {
  const server = useServer();
  const client = useQueryClient();
  const ask = useAskFirst();
  const feedback = useFeedback();

  async function finish(outcome: string): Promise<void> {
    await client.invalidateQueries({ queryKey: [PLACE_LISTS] });
    feedback.succeeded(outcome);
  }

  return {
    async dismissReportsOf({ id }) {
      const effect =
        'Places that are left with fewer than three reports go back on the map.';
      if (await ask('Dismiss', 'all their reports', effect)) {
        const { dismissed } = await dismissReportsOf(server, id);
        await finish(`${formatCount(dismissed, 'report')} dismissed`);
      }
    },
    async suspend({ id, name = 'this member' }) {
      if (await ask('Suspend', name, SUSPENSION_EFFECT)) {
        await setSuspended(server, id, true);
        await finish('Member suspended');
      }
    },
    async suspendAuthorOf({ id, authorName = 'its author' }) {
      if (await ask('Suspend', authorName, SUSPENSION_EFFECT)) {
        await suspendAuthor(server, id);
        await finish('Member suspended');
      }
    },
    async liftSuspension(memberId) {
      await setSuspended(server, memberId, false);
      await finish('Suspension lifted');
    },
  };
}
