import { useState } from 'react';
import { hasCurrentConsent } from '../../../domain/assistant/consent';
import { agreeToAssistant } from '../../stores/consent';
import { selectProfile } from '../../stores/profile';
import { useAccount } from '../account/useAccount';
import { useRecords } from '../account/useRecords';

export interface AssistantConsent {
  /** Runs the action now, or once the member has agreed. */
  withConsent(action: () => void): void;
  /** Present while the member is being asked. */
  answer?: (hasAgreed: boolean) => void;
}

export function useAssistantConsent(): AssistantConsent {
  const account = useAccount();
  const hasConsent = useRecords(lists =>
    hasCurrentConsent(selectProfile(lists)),
  );
  const [waiting, setWaiting] = useState<{ action: () => void }>();

  function answer(hasAgreed: boolean): void {
    setWaiting(undefined);
    if (hasAgreed) {
      agreeToAssistant(account);
      waiting?.action();
    }
  }

  return {
    withConsent: action => (hasConsent ? action() : setWaiting({ action })),
    answer: waiting && answer,
  };
}
