import { readStored, writeStored } from '../storage/stored';
import type { Account } from './account';

export type FirstScreen = 'ProfileForm' | 'HealthCheck' | 'Assessment' | 'Tabs';

/** Where a member left off: the first step of onboarding not done, or Home. */
export function firstScreen({ records, storage }: Account): FirstScreen {
  const { profile, healthChecks, assessments } = records.lists.getState();
  if (profile.length === 0) {
    return 'ProfileForm';
  }
  if (healthChecks.length === 0) {
    return 'HealthCheck';
  }
  const isOffered = readStored(storage, 'onboarding/isAssessmentOffered');
  return isOffered && assessments.length === 0 ? 'Assessment' : 'Tabs';
}

export function offerFirstAssessment({ storage }: Account): void {
  writeStored(storage, 'onboarding/isAssessmentOffered', true);
}

/** The tests need time and space, so they can wait. Home then offers them. */
export function postponeFirstAssessment({ storage }: Account): void {
  writeStored(storage, 'onboarding/isAssessmentOffered', undefined);
}
