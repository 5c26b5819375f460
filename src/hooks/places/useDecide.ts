import { isHiddenBy, type Decision } from '../../../domain/places/moderation';
import type { Place, ReportReason } from '../../../domain/places/place';
import { moderatePlace } from '../../api/moderation.api';
import { useFeedback } from '../app/useFeedback';
import { useServer } from '../app/useServer';
import { useRefreshPlace } from './useRefreshPlace';

const OUTCOMES: Record<Decision, string> = {
  hide: 'Place hidden',
  dismiss: 'Reports dismissed',
  restore: 'Place restored',
};

/** A moderator's decision on a place. A card of the queue knows its `decisionCount`. */
export function useDecide(
  place: Place & { decisionCount?: number },
): (decision: Decision, reason?: ReportReason) => Promise<void> {
  const { id, decisionCount } = place;
  const server = useServer();
  const feedback = useFeedback();
  const refresh = useRefreshPlace();

  return async (decision, reason) => {
    try {
      await moderatePlace(server, id, decision, { reason, decisionCount });
    } finally {
      // A refusal means that what is on screen is out of date.
      await refresh(id);
    }
    const staysHidden = decision !== 'hide' && isHiddenBy(place, 'author');
    feedback.succeeded(
      staysHidden
        ? `${OUTCOMES[decision]}. Its author still hides it.`
        : OUTCOMES[decision],
    );
  };
}
