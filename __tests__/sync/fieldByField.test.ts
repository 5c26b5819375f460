import { doc, serverTimestamp, updateDoc } from 'firebase/firestore/lite';
import { FORMAT_VERSION } from '../../domain/records/upgrades';
import { fetchPhoto } from '../../src/api/photos.api';
import { updateProfile } from '../../src/stores/profile';
import { aQuestion } from '../support/assistant';
import { backstage } from '../support/backstage';
import { aSession } from '../support/logbook';
import { uploadToSession } from '../support/photos';
import {
  goOffline,
  memberWith,
  recordsOn,
  relayedPhone,
  save,
  syncInTurn,
  twoPhones,
} from '../support/twoPhones';

let member;
let one;
let other;
let session;
beforeEach(async () => {
  session = aSession();
  member = await memberWith(session);
  [one, other] = await twoPhones(member);
});

describe('when one phone adds a note and a photo, and the other changes the effort', () => {
  let photoId;
  beforeEach(async () => {
    goOffline(other);
    photoId = one.account.newId();
    save(one, { ...session, notes: 'Windy', photoIds: [photoId] });
    await syncInTurn(one);
    await uploadToSession(one, session, photoId);

    save(other, { ...session, rpe: 8 });
    await syncInTurn(other, one);
  });

  it('both phones have all three changes', () => {
    for (const app of [one, other]) {
      expect(recordsOn(app).sessions).toMatchObject([
        { notes: 'Windy', photoIds: [photoId], rpe: 8 },
      ]);
    }
  });

  it('the photo is still served', async () => {
    expect(await fetchPhoto(other.server, photoId, 'full')).toBeDefined();
  });
});

it('keeps a consent withdrawn when the other phone switches to imperial', async () => {
  updateProfile(one.account, { assistantConsentAt: 1 });
  await syncInTurn(one, other);
  goOffline(one, other);

  updateProfile(one.account, { assistantConsentAt: undefined });
  updateProfile(other.account, { units: 'imperial' });
  await syncInTurn(one, other);

  await expect(
    other.server.call('askAssistant', aQuestion()),
  ).rejects.toMatchObject({ code: 'functions/failed-precondition' });
});

it('merges an edit that reaches the server between its pull and its push', async () => {
  const slow = await relayedPhone(member);
  slow.relay.beforeRequest = async url => {
    if (url.includes(':commit')) {
      save(other, { ...session, rpe: 8 });
      await other.account.sync.run();
    }
  };

  save(slow, { ...session, notes: 'Windy' });
  await syncInTurn(slow, one);

  expect(recordsOn(one).sessions).toMatchObject([{ notes: 'Windy', rpe: 8 }]);
});

it('asks for an update, and overwrites nothing, when a later release wrote a record', async () => {
  await updateDoc(
    doc(backstage, 'users', one.account.uid, 'sessions', session.id),
    { format: FORMAT_VERSION + 1, syncedAt: serverTimestamp() },
  );

  save(one, { ...session, notes: 'Windy' });

  expect(await one.account.sync.run()).toEqual({ unsent: 1 });
  expect(one.account.sync.status.getState().failure).toMatch(/Update this one/);
});
