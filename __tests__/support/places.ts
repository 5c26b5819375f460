import { doc, getDoc, setDoc } from 'firebase/firestore/lite';
import { accountOf, onboard, unusedLogin } from '../../dev/seed/member';
import { makeModerator } from '../../dev/seed/moderator';
import { addDays, dayOf } from '../../domain/calendar/days';
import { reportPlace } from '../../src/api/reports.api';
import { blockAuthor, saveVisit } from '../../src/stores/community';
import { savePlace } from '../../src/stores/map/saves';
import { kmFrom } from './aPlace';
import { backstage } from './backstage';
import { eventually } from './eventually';
import { visitorsPhone } from './phones';

/** A new, onboarded member: their login, uid, account and server, without screens. */
export async function aMember(profile?) {
  const login = unusedLogin();
  const runtime = visitorsPhone();
  await runtime.membership.createAccount(login);
  const account = accountOf(runtime);
  onboard(account, profile);
  await account.sync.run();
  return { ...login, uid: account.uid, account, server: runtime.server };
}

export async function aModerator() {
  const member = await aMember();
  await makeModerator(member.uid);
  await member.server.auth.currentUser.getIdToken(true);
  return member;
}

export async function suspend({ uid }) {
  await setDoc(doc(backstage, 'users', uid, 'suspensions', 'map'), {
    memberId: uid,
    suspendedAt: Date.now(),
  });
}

/** A point in the South Pacific, far from that of any other test. */
export function somewhereRemote() {
  return { lat: -60 + 40 * Math.random(), lng: -170 + 80 * Math.random() };
}

export function metresNorthOf(position, metres) {
  return kmFrom(position, metres / 1000);
}

/** A name that search finds in no other test. */
export function uniqueName() {
  return `Camp ${crypto.randomUUID().slice(0, 8)}`;
}

/** What `publishPlace` takes. */
export function placeDetails(details = {}) {
  return {
    id: crypto.randomUUID(),
    kind: 'bivouac',
    name: 'Lake Ridge',
    description: 'A flat shelf out of the wind.',
    difficulty: 2,
    tags: ['water'],
    elevationM: 2140,
    ...somewhereRemote(),
    ...details,
  };
}

/** Publishes as this member, and gives the place as the server holds it. */
export async function publishAs({ server }, details?) {
  const { id } = await server.call('publishPlace', placeDetails(details));
  return storedPlace(id);
}

/** Both of a place's documents as one. */
export async function storedPlace(id) {
  // The private part first, so that what it says has already reached the public one.
  const kept = await getDoc(doc(backstage, 'privatePlaces', id));
  const shown = await getDoc(doc(backstage, 'places', id));
  return shown.exists() ? { ...shown.data(), ...kept.get('place') } : undefined;
}

/** Waits until the triggers have given the place these fields. */
export function expectPlaceToBecome({ id }, fields) {
  return eventually(async () =>
    expect(await storedPlace(id)).toMatchObject(fields),
  );
}

export function saveAs({ account }, { id }) {
  savePlace(account, id);
  return account.sync.run();
}

export function giveConditionsAs(
  { account },
  { id },
  found = { water: 'flowing' },
  daysAgo = 0,
) {
  const day = addDays(dayOf(account.now()), -daysAgo);
  saveVisit(account, { id, placeId: id, day, ...found });
  return account.sync.run();
}

export function blockAs({ account }, place) {
  blockAuthor(account, place);
  return account.sync.run();
}

export function reportAs({ server }, place, reason = 'wrong') {
  return reportPlace(server, place.id, reason);
}

/** Three new members report the place, which hides it. Gives those members. */
export async function reportUntilHidden(place) {
  const reporters = await Promise.all([aMember(), aMember(), aMember()]);
  for (const [index, reporter] of reporters.entries()) {
    await reportAs(reporter, place);
    await expectPlaceToBecome(place, { reportCount: index + 1 });
  }
  return reporters;
}
