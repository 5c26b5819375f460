import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { DEMO_FIREBASE } from '../../dev/emulators/connection';
import { seedMember } from '../../dev/seed/member';
import { authorKeyOf } from '../../domain/places/authorKey';
import { aPhone, openAppAs, restartApp, tap } from './app';
import { FIRESTORE_EMULATOR } from './backstage';
import { upgradeOntoMap } from './map';

/**
 * What a release stored for a made-up member, given to a new account. Never edit a
 * sample: if a format changes, migrate it in the app and add one for the new release.
 */
export async function aSampleOf(release) {
  const member = await seedMember(() => {});
  const text = readFileSync(`__tests__/data/stored-${release}.json`, 'utf8')
    .replaceAll('<uid>', member.uid)
    .replaceAll('<authorKey>', authorKeyOf(member.uid));
  return { ...JSON.parse(text), member };
}

export async function openFromPhone(sample) {
  const phone = await openAppAs(sample.member);
  await screen.findByText('Your profile');
  phone.setSignal(false);
  phone.setClock(sample.takenAt);
  const storage = phone.openStorage(`account-${sample.member.uid}`);
  storage.clearAll();
  Object.entries(sample.phone).forEach(([key, value]) =>
    storage.set(key, value),
  );
  restartApp(phone);
  return phone;
}

export async function openPastTheWorkout(sample) {
  await openFromPhone(sample);
  await tap('Close');
  await tap('Discard this attempt');
  await tap('Close');
}

export async function fillFirestore(sample) {
  const documents = `projects/${DEMO_FIREBASE.projectId}/databases/(default)/documents`;
  const writes = Object.entries(sample.firestore).map(([path, fields]) => ({
    update: { name: `${documents}/${path}`, fields },
  }));
  await fetch(`${FIRESTORE_EMULATOR}/v1/${documents}:commit`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ writes }),
  });
  await upgradeOntoMap(
    `${sample.member.uid}-place`,
    `${sample.member.uid}-saved`,
  );
}

export async function openFromFirestore(sample) {
  await fillFirestore(sample);
  const phone = aPhone();
  phone.setClock(sample.takenAt);
  await openAppAs(sample.member, phone);
}
