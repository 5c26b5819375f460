import { DEMO_FIREBASE } from '../../dev/emulators/connection';
import { sweepDeletions } from '../../functions/src/account';
import { db } from '../../functions/src/firebase';
import { aQuestion, logRun } from '../support/assistant';
import { FIRESTORE_EMULATOR, storedRecords } from '../support/backstage';
import { eventually } from '../support/eventually';
import { aMemberWithEverything } from '../support/fullAccount';
import { membersPhone, visitorsPhone } from '../support/phones';
import {
  aMember,
  expectPlaceToBecome,
  publishAs,
  reportUntilHidden,
  storedPlace,
} from '../support/places';

const HOUR_MS = 3_600_000;

function deleteAccount({ server }, fields = {}) {
  const request = { confirmation: 'DELETE', places: 'anonymize', ...fields };
  return server.call('deleteAccount', request);
}

function entryOf({ uid }) {
  return db.collection('deletions').doc(uid);
}

/** The path of each document in the whole database that holds one of the texts. */
async function documentsHolding(...texts) {
  const response = await fetch(
    `${FIRESTORE_EMULATOR}/v1/projects/${DEMO_FIREBASE.projectId}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: '{"structuredQuery":{"from":[{"allDescendants":true}]}}',
    },
  );
  return (await response.json())
    .filter(found => texts.some(text => JSON.stringify(found).includes(text)))
    .map(found => found.document.name.split('/documents/')[1]);
}

function expectErased({ uid }, ...otherTexts) {
  return eventually(async () =>
    expect(await documentsHolding(uid, ...otherTexts)).toEqual([
      `deletions/${uid}`,
    ]),
  );
}

describe('erasure', () => {
  it.each(['anonymize', 'delete'])(
    'leaves neither uid nor name when the member chose to %s their places',
    async places => {
      const member = await aMemberWithEverything();

      await deleteAccount(member, { places });

      await expectErased(member, member.displayName, member.photoIds.session);
    },
  );

  it('deletes the photos of deleted places', async () => {
    const member = await aMemberWithEverything();

    await deleteAccount(member, { places: 'delete' });

    await expectErased(member, member.photoIds.place);
  });

  it('takes back the member’s saves', async () => {
    const member = await aMemberWithEverything();

    await deleteAccount(member);

    await expectPlaceToBecome(member.othersPlace, { saves: 0 });
  });

  it('leaves a place that the member’s report hid in the queue', async () => {
    const place = await publishAs(await aMember());
    const [reporter] = await reportUntilHidden(place);
    const queued = await storedPlace(place.id);

    await deleteAccount(reporter);
    await expectErased(reporter);

    expect(await storedPlace(place.id)).toEqual(queued);
  });
});

describe('once the server has accepted', () => {
  let member;
  let secondPhone;
  beforeEach(async () => {
    member = await aMember();
    secondPhone = await membersPhone(member);
    await deleteAccount(member);
  });

  it('the sign-in is gone', async () => {
    await expect(membersPhone(member)).rejects.toThrow('auth/user-not-found');
  });

  it('a second phone cannot upload anything', async () => {
    logRun(secondPhone.account);

    await secondPhone.account.sync.run();

    expect(await storedRecords(member, 'sessions')).toEqual([]);
  });

  it.each(['askAssistant', 'writeSummary', 'exportData'])(
    'a second phone cannot call %s',
    async name => {
      await expect(secondPhone.server.call(name, aQuestion())).rejects.toThrow(
        'This account has been deleted.',
      );
    },
  );

  it('asking again succeeds, and the first choice stands', async () => {
    await deleteAccount(member, { places: 'delete' });

    expect((await entryOf(member).get()).get('places')).toBe('anonymize');
  });

  it('the sweep erases what an interrupted erasure left', async () => {
    await expectErased(member);
    await db.doc(`users/${member.uid}/workouts/left`).set({ title: 'Left' });

    await sweepDeletions.run({});

    expect(await storedRecords(member, 'workouts')).toEqual([]);
  });

  it('the sweep keeps the entry while a token may be valid', async () => {
    await entryOf(member).update({ signInEndedAt: Date.now() - HOUR_MS });

    await sweepDeletions.run({});

    expect((await entryOf(member).get()).exists).toBe(true);
  });

  it('the sweep removes the entry after the last token has lapsed', async () => {
    await entryOf(member).update({ signInEndedAt: Date.now() - 2 * HOUR_MS });

    await sweepDeletions.run({});

    expect(await documentsHolding(member.uid)).toEqual([]);
  });
});

it('has the sweep remove a sign-in that the request did not get to', async () => {
  const member = await aMember();
  await entryOf(member).set({ places: 'delete', requestedAt: Date.now() });

  await sweepDeletions.run({});

  await expect(membersPhone(member)).rejects.toThrow('auth/user-not-found');
});

describe('the request', () => {
  it('is refused from a visitor', async () => {
    await expect(deleteAccount(visitorsPhone())).rejects.toThrow('Sign in');
  });

  it('cannot name another member', async () => {
    const other = await aMember();

    await deleteAccount(await aMember(), { uid: other.uid });

    expect((await entryOf(other).get()).exists).toBe(false);
  });

  it.each([
    ['the wrong word', { confirmation: 'yes' }, 'Type DELETE'],
    ['a very long word', { confirmation: 'a'.repeat(100_000) }, 'Type DELETE'],
    ['no choice for the places', { places: undefined }, 'Choose what happens'],
    ['a choice that is an object', { places: { a: 1 } }, 'expected form'],
  ])('is refused with %s', async (_what, fields, message) => {
    const member = await aMember();

    await expect(deleteAccount(member, fields)).rejects.toThrow(message);

    expect((await entryOf(member).get()).exists).toBe(false);
  });
});
