import { isAdvisory } from '../../domain/profile/condition';
import {
  healthStatus,
  latestHealthCheck,
  type HealthAnswers,
  type HealthCheck,
} from '../../domain/profile/healthCheck';
import type { Profile, ProfileDetails } from '../../domain/profile/profile';
import type { Account } from './account';
import type { RecordLists } from './records';

export function selectProfile(lists: RecordLists): Profile | undefined {
  return lists.profile[0];
}

export function selectHasConsent(lists: RecordLists): boolean {
  return selectProfile(lists)?.assistantConsentAt !== undefined;
}

export function selectLatestHealthCheck(
  lists: RecordLists,
): HealthCheck | undefined {
  return latestHealthCheck(lists.healthChecks);
}

export function selectHasAdvisory(lists: RecordLists): boolean {
  return isAdvisory(selectLatestHealthCheck(lists));
}

/** Writes all of the details. A form that edits them saves its changes with `updateProfile`. */
export function saveProfileDetails(
  { records, uid, now }: Account,
  details: ProfileDetails,
): void {
  records.save('profile', {
    id: uid,
    units: 'metric',
    createdAt: now(),
    ...selectProfile(records.lists.getState()),
    ...details,
  });
}

export function updateProfile(
  { records }: Account,
  change: Partial<Profile>,
): void {
  const profile = selectProfile(records.lists.getState());
  if (profile) {
    records.save('profile', { ...profile, ...change });
  }
}

export function saveHealthCheck(
  { records, now, newId }: Account,
  answers: HealthAnswers,
): void {
  // A retake replaces the last check, even on a clock that runs behind.
  const last = selectLatestHealthCheck(records.lists.getState());
  records.save('healthChecks', {
    ...answers,
    id: newId(),
    status: healthStatus(answers.answers),
    createdAt: Math.max(now(), (last?.createdAt ?? 0) + 1),
  });
}
