import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReportReason } from '../../../domain/places/place';
import { describeError } from '../../api/errors';
import { hasReported, reportPlace } from '../../api/reports.api';
import { useAccount } from '../account/useAccount';
import { useFeedback } from '../app/useFeedback';

/** This member's report on one place. */
export function useReport(
  placeId: string,
  onSent: () => void,
): {
  wasMade: boolean;
  /** For the sheet to show, since a toast would be behind it. */
  problem?: string;
  send(reason: ReportReason): Promise<void>;
} {
  const { server, uid } = useAccount();
  const feedback = useFeedback();
  const [problem, setProblem] = useState<string>();
  const { data: wasMade = false } = useQuery({
    queryKey: ['hasReported', placeId],
    queryFn: () => hasReported(server, uid, placeId),
  });

  async function send(reason: ReportReason): Promise<void> {
    try {
      await reportPlace(server, placeId, reason);
      onSent();
      feedback.succeeded('Report sent. Thank you.');
    } catch (error) {
      setProblem(describeError(error));
    }
  }

  return { wasMade, problem, send };
}
