import { HttpsError } from 'firebase-functions/v2/https';
import type { Profile } from '../../../domain/profile/profile';
import { profileOf, recordIn } from '../records';

/** Gives the profile of a member who has agreed to what the model is sent. */
export async function requireConsent(uid: string): Promise<Profile> {
  const profile = recordIn('profile', await profileOf(uid).get());
  if (profile?.assistantConsentAt === undefined) {
    throw new HttpsError(
      'failed-precondition',
      'Agree to share your training data with the assistant first.',
    );
  }
  return profile;
}
