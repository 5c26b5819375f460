import { exhaustAllowance } from '../../dev/seed/allowance';
import { COLLECTIONS } from '../../domain/records/records';
import { storedRecords } from '../support/backstage';
import { aMemberWithEverything } from '../support/fullAccount';
import { visitorsPhone } from '../support/phones';
import { aMember, publishAs } from '../support/places';

const OWN_COLLECTIONS = [
  ...COLLECTIONS.filter(name => name !== 'profile'),
  'chatMessages',
  'summaries',
  'usage',
];

function withoutSyncTime(records) {
  return records.map(record => ({ ...record, syncedAt: undefined }));
}

it('holds everything in every collection', async () => {
  const member = await aMemberWithEverything();

  const data = await member.server.call('exportData', {});

  for (const name of OWN_COLLECTIONS) {
    const held = await storedRecords(member, name);
    expect(withoutSyncTime(data[name])).toEqual(withoutSyncTime(held));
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
