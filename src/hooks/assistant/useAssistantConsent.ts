import { useState } from 'react';
import { selectHasConsent, updateProfile } from '../../stores/profile';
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
  const hasConsent = useRecords(selectHasConsent);
  const [waiting, setWaiting] = useState<{ action: () => void }>();

  function answer(hasAgreed: boolean): void {
    setWaiting(undefined);
    if (hasAgreed) {
      updateProfile(account, { assistantConsentAt: account.now() });
      waiting?.action();
    }
  }

  return {
    withConsent: action => (hasConsent ? action() : setWaiting({ action })),
    answer: waiting && answer,
  };
}
