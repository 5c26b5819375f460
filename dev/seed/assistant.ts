import type { Account } from '../../src/stores/account';
import { updateProfile } from '../../src/stores/profile';

export function agreeToAssistant(account: Account): void {
  updateProfile(account, { assistantConsentAt: account.now() });
}
