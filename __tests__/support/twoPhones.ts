import { accountOf, onboard, seedMember } from '../../dev/seed/member';
import { coreStandIns } from '../../dev/standIns/core';
import { membersPhone, visitorsPhone } from './phones';
import { relayTo } from './relay';

export function memberWith(...sessions) {
  return seedMember(account => {
    onboard(account);
    account.records.save('sessions', ...sessions);
  });
}

export function twoPhones(member) {
  return Promise.all([membersPhone(member), membersPhone(member)]);
}

/** A phone whose requests to Firestore pass through its `relay`. */
export async function relayedPhone(member) {
  const relay = await relayTo('firestore');
  const phone = coreStandIns({ ports: relay.ports });
  return { ...(await membersPhone(member, phone)), relay };
}

/** Kills the app and opens it again on the same phone. */
export function restarted(app) {
  app.stop();
  const runtime = visitorsPhone(app.phone);
  return { ...runtime, account: accountOf(runtime) };
}

export function goOffline(...apps) {
  apps.forEach(app => app.phone.setSignal(false));
}

/** Reconnects the phones in the order given, then lets each hear of the others. */
export async function syncInTurn(...apps) {
  for (const app of [...apps, ...apps]) {
    app.phone.setSignal(true);
    await app.account.sync.run();
  }
}

/** All that a phone holds, in an order that is the same on every phone. */
export function recordsOn(app) {
  return Object.fromEntries(
    Object.entries(app.account.records.lists.getState()).map(([name, list]) => [
      name,
      [...list].sort((one, other) => one.id.localeCompare(other.id)),
    ]),
  );
}

export function save(app, ...sessions) {
  app.account.records.save('sessions', ...sessions);
}

/** Holds back the replies whose address has this in it, until `release`. */
export function holdReplies(relay, partOfUrl) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const reached = new Promise(resolve => {
    relay.beforeReply = async url => {
      if (url.includes(partOfUrl)) {
        resolve();
        await released;
      }
    };
  });
  return { reached, release };
}
