import { deletePlacesOf } from '../../functions/src/places/authors';
import { places, reports } from '../../functions/src/places/documents';
import { upgradeThese } from '../../functions/src/places/upgrade';
import { fetchQueuePage } from '../../src/api/moderation.api';
import { deletePlace, fetchPlacesBy } from '../../src/api/places.api';
import {
  aMember,
  aModerator,
  placeDetails,
  publishAs,
  storedPlace,
} from '../support/places';

let author, old;
beforeEach(async () => {
  author = await aMember();
  // One that three reports hid, as release 1.0.0 stored it.
  old = {
    ...placeDetails(),
    authorId: author.uid,
    authorName: 'Demo member',
    photoIds: [],
    saves: 2,
    reportCount: 3,
    state: 'hidden',
    hiddenBy: ['reports'],
    createdAt: 1,
    updatedAt: Date.now(),
  };
  await places.doc(old.id).set(old);
});
afterEach(() => deletePlacesOf(author.uid));

it('loses nothing, however often it runs', async () => {
  await upgradeThese([old.id]);
  await upgradeThese([old.id]);

  expect(await storedPlace(old.id)).toMatchObject(old);
});

it('leaves the place to its author, without their uid in it', async () => {
  await upgradeThese([old.id]);

  const own = await fetchPlacesBy(author.server, author.uid);

  expect(own).toMatchObject([{ id: old.id }]);
  expect(JSON.stringify(own)).not.toContain(author.uid);
});

it('keeps it in the queue', async () => {
  await upgradeThese([old.id]);

  const page = await fetchQueuePage((await aModerator()).server, 'reported');

  expect(page.places.map(place => place.id)).toContain(old.id);
});

it('takes the reason for its hiding from its reports', async () => {
  await reports.add({ placeId: old.id, reason: 'private', isReviewed: true });

  await upgradeThese([old.id]);

  expect(await storedPlace(old.id)).toMatchObject({ hiddenFor: 'private' });
});

it('makes it wait if it is deleted and published again', async () => {
  await upgradeThese([old.id]);
  await deletePlace(author.server, old.id);

  const again = await publishAs(author, { lat: old.lat, lng: old.lng });

  expect(again.hiddenBy).toEqual(['takedown']);
});
