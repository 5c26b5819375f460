import type { Profile } from '../profile/profile';

/** Raise it when the provider is to be sent more, so that members are asked again. */
export const CONSENT_VERSION = 2;

export function hasCurrentConsent(profile: Profile | undefined): boolean {
  return (
    profile?.assistantConsentAt !== undefined &&
    (profile.assistantConsentVersion ?? 1) >= CONSENT_VERSION
  );
}
