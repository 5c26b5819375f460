import { exhaustAllowance } from '../../dev/seed/allowance';
import { deleteUnlistedPhotos } from '../../functions/src/photos';
import { deleteSessionPhotosOf } from '../../functions/src/photos/store';
import { fetchPhoto } from '../../src/api/photos.api';
import { eventually } from '../support/eventually';
import { membersPhone, visitorsPhone } from '../support/phones';
import {
  aSessionListing,
  isPhotoStored,
  uploadToSession,
} from '../support/photos';
import { aMember, aModerator } from '../support/places';
import { memberWith } from '../support/twoPhones';

const OTHERS = [
  ['a visitor', visitorsPhone, 'functions/unauthenticated'],
  ['another member', aMember, 'functions/not-found'],
  ['a moderator', aModerator, 'functions/not-found'],
];

let owner;
let session;
let id;
beforeEach(async () => {
  owner = await aMember();
  session = await saveAs(owner, aSessionListing());
  [id] = session.photoIds;
  await uploadToSession(owner, session);
});

async function saveAs({ account }, saved) {
  account.records.save('sessions', saved);
  await account.sync.run();
  return saved;
}

/** Runs the trigger as if the photo had just left this session. */
function announceRemoval({ uid }, from) {
  return deleteUnlistedPhotos.run({
    params: { ownerId: uid, sessionId: from.id },
    data: { before: new Map([['photoIds', [id]]]), after: new Map() },
  });
}

it('serves a session’s photo to its owner', async () => {
  expect(await fetchPhoto(owner.server, id, 'full')).toBeDefined();
});

it.each(OTHERS)('does not serve it to %s', async (_, aCaller) => {
  const { server } = await aCaller();

  expect(await fetchPhoto(server, id, 'thumb')).toBeUndefined();
});

it('does not serve it to a member who lists it in a session of their own', async () => {
  const other = await aMember();
  await saveAs(other, session);

  expect(await fetchPhoto(other.server, id, 'full')).toBeUndefined();
});

it.each(OTHERS)('refuses an upload by %s', async (_, aCaller, code) => {
  await expect(uploadToSession(await aCaller(), session)).rejects.toMatchObject(
    { code },
  );
});

it('refuses a photo that the session does not list', async () => {
  const upload = uploadToSession(owner, session, crypto.randomUUID());

  await expect(upload).rejects.toThrow('None of your sessions has this photo');
});

it('accepts the same photo again', async () => {
  await expect(uploadToSession(owner, session)).resolves.toBeUndefined();
});

it('deletes a photo that leaves its session', async () => {
  await saveAs(owner, { ...session, photoIds: [] });

  await eventually(async () => expect(await isPhotoStored(id)).toBe(false));
});

it('deletes the photos of a deleted session', async () => {
  owner.account.records.remove('sessions', session.id);

  await eventually(async () => expect(await isPhotoStored(id)).toBe(false));
});

it('keeps a photo that is listed again by the time the trigger runs', async () => {
  await announceRemoval(owner, session);

  expect(await isPhotoStored(id)).toBe(true);
});

it('keeps a photo that another member lists and then removes', async () => {
  await announceRemoval(await aMember(), session);

  expect(await isPhotoStored(id)).toBe(true);
});

it('deletes the session photos of a member who leaves', async () => {
  await deleteSessionPhotosOf(owner.uid);

  expect(await isPhotoStored(id)).toBe(false);
});

it('refuses an upload past the day’s limit', async () => {
  const listing = aSessionListing();
  const member = await memberWith(listing);
  await exhaustAllowance(member.uid, 'uploads');

  await expect(
    uploadToSession(await membersPhone(member), listing),
  ).rejects.toMatchObject({ code: 'functions/resource-exhausted' });
});
