import { exhaustAllowance } from '../../dev/seed/allowance';
import { startCycle } from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import { COLLECTIONS } from '../../domain/records/records';
import { applyProposal } from '../../src/stores/cycles';
import { currentPlan } from '../../src/stores/plan';
import { storedRecords } from '../support/backstage';
import { aMemberWithEverything } from '../support/fullAccount';
import { membersPhone, visitorsPhone } from '../support/phones';
import { aMember, publishAs } from '../support/places';

const OWN_COLLECTIONS = [
  ...COLLECTIONS.filter(name => name !== 'profile'),
  'chatMessages',
  'summaries',
  'usage',
];

const SYNC_FIELDS = ['syncedAt', 'format', 'writtenAt', 'editedAt', 'replaces'];

function ownFields(record) {
  return Object.fromEntries(
    Object.entries(record).filter(([name]) => !SYNC_FIELDS.includes(name)),
  );
}

it('holds everything in every collection', async () => {
  const member = await aMemberWithEverything();

  const data = await member.server.call('exportData', {});

  for (const name of OWN_COLLECTIONS) {
    // The export's own use is counted once it has been made.
    const held = (await storedRecords(member, name)).filter(
      ({ id }) => id !== 'exports',
    );
    expect(held).not.toEqual([]);
    expect(data[name].map(ownFields)).toEqual(
      expect.arrayContaining(held.map(ownFields)),
    );
  }
});

it('holds the account, the profile, the places and the reports', async () => {
  const member = await aMemberWithEverything();

  expect(await member.server.call('exportData', {})).toMatchObject({
    account: { id: member.uid, email: member.email },
    profile: { displayName: member.displayName },
    places: [{ id: member.place.id, name: member.place.name }],
    reports: [{ placeId: member.othersPlace.id, reason: 'wrong' }],
  });
});

it('gives planned workouts the doses that they have after an adaptation', async () => {
  const { account, server } = await membersPhone(await seedMember(startCycle));
  const { cycle } = currentPlan(account);
  applyProposal(account, {
    id: 'a',
    cycleId: cycle.id,
    intensityFactor: 0.7,
    note: '',
  });
  await account.sync.run();

  const { workouts } = await server.call('exportData', {});

  expect(workouts.at(-1).exercises).toEqual(
    currentPlan(account).workouts.at(-1).exercises,
  );
});

it('lists photos without embedding them', async () => {
  const { server, photoIds, place } = await aMemberWithEverything();

  const { photos } = await server.call('exportData', {});

  expect(photos).toEqual([
    { id: photoIds.session, sessionId: 'run' },
    { id: photoIds.place, placeId: place.id },
  ]);
});

it('gives the server’s times in milliseconds, like all others', async () => {
  const { server } = await aMember();

  const { profile } = await server.call('exportData', {});

  expect(profile.syncedAt).toEqual(expect.any(Number));
});

it('holds nothing of another member, whatever it is asked', async () => {
  const other = await aMember();
  await publishAs(other);
  const { server } = await aMember();

  const data = await server.call('exportData', {
    uid: other.uid,
    padding: 'a'.repeat(1_000_000),
  });

  expect(JSON.stringify(data)).not.toContain(other.uid);
});

it('refuses a visitor', async () => {
  await expect(
    visitorsPhone().server.call('exportData', {}),
  ).rejects.toMatchObject({ code: 'functions/unauthenticated' });
});

it('refuses one past the day’s limit', async () => {
  const { uid, server } = await aMember();
  await exhaustAllowance(uid, 'exports');

  await expect(server.call('exportData', {})).rejects.toMatchObject({
    code: 'functions/resource-exhausted',
  });
});
