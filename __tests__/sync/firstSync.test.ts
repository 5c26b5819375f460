import { Timestamp } from 'firebase-admin/firestore';
import { accountOf, seedMember } from '../../dev/seed/member';
import { coreStandIns } from '../../dev/standIns/core';
import { COLLECTIONS } from '../../domain/records/records';
import { db } from '../../functions/src/firebase';
import { at, manySessions } from '../support/logbook';
import { visitorsPhone } from '../support/phones';
import { cutConnection, relayTo } from '../support/relay';
import { recordsOn, restarted } from '../support/twoPhones';

const SESSIONS = 1100;

let member;
beforeAll(async () => {
  member = await seedMember();
  const batch = db.batch();
  manySessions(SESSIONS).forEach(({ id, ...fields }, index) =>
    batch.set(db.doc(`users/${member.uid}/sessions/${id}`), {
      ...fields,
      updatedAt: 1,
      syncedAt: Timestamp.fromMillis(at('2026-01-01 00:00') + index),
    }),
  );
  await batch.commit();
});

/** Signs in on a phone whose connection fails after the third page of sessions. */
async function halfLoadedPhone() {
  const relay = await relayTo('firestore');
  const app = visitorsPhone(coreStandIns({ ports: relay.ports }));
  relay.beforeRequest = async () => {
    if (accountOf(app).records.lists.getState().sessions.length >= 750) {
      await cutConnection();
    }
  };
  await app.membership.signIn(member);
  const account = accountOf(app);
  await account.sync.run();
  return { ...app, account, relay };
}

it('keeps the pages that arrived, through a restart', async () => {
  const reopened = restarted(await halfLoadedPhone());

  expect(recordsOn(reopened).sessions).toHaveLength(750);
});

it('judges no badge by half a logbook', async () => {
  const reopened = restarted(await halfLoadedPhone());

  expect(recordsOn(reopened).badges).toEqual([]);
});

it('carries on where it stopped', async () => {
  const app = await halfLoadedPhone();
  app.relay.beforeRequest = jest.fn();
  const requestsOfPull = new Promise(resolve =>
    app.account.sync.status.subscribe(
      ({ hasPulled }) =>
        hasPulled && resolve(app.relay.beforeRequest.mock.calls.length),
    ),
  );

  await app.account.sync.run();

  expect(recordsOn(app).sessions).toHaveLength(SESSIONS);
  // The two pages left of five, and one request for each other collection.
  expect(await requestsOfPull).toBe(2 + (COLLECTIONS.length - 1));
});
