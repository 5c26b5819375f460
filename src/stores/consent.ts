import { CONSENT_VERSION } from '../../domain/assistant/consent';
import type { Account } from './account';
import { updateProfile } from './profile';

export function agreeToAssistant(account: Account): void {
  updateProfile(account, {
    assistantConsentAt: account.now(),
    assistantConsentVersion: CONSENT_VERSION,
  });
}
