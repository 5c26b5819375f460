import { authorKeyOf } from '../../domain/places/authorKey';
import { eraseData } from '../../functions/src/account/deletion';
import { deletePlacesOf } from '../../functions/src/places/authors';
import { places, reports } from '../../functions/src/places/documents';
import { countSaves } from '../../functions/src/places/saves';
import { changePlace } from '../../functions/src/places/store';
import { upgradeThese } from '../../functions/src/places/upgrade';
import { fetchQueuePage } from '../../src/api/moderation.api';
import { deletePlace, fetchPlacesBy } from '../../src/api/places.api';
import { afterThisTest } from '../support/cleanUp';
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
    geohash: '35n7c2kq8d',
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

it('loses nothing but its unused geohash, however often it runs', async () => {
  await upgradeThese([old.id]);
  await upgradeThese([old.id]);

  expect(await storedPlace(old.id)).toEqual({
    ...old,
    geohash: undefined,
    authorKey: authorKeyOf(author.uid),
    revision: 1,
  });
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

describe('before the upgrade has run', () => {
  it('is deleted with its author’s account', async () => {
    await eraseData(author.uid, 'delete');

    expect(await storedPlace(old.id)).toBeUndefined();
  });

  it('is anonymized if its author chose that', async () => {
    afterThisTest(() => changePlace(old.id, () => undefined));

    await eraseData(author.uid, 'anonymize');

    expect(JSON.stringify(await storedPlace(old.id))).not.toContain('author');
  });

  it('stays its author’s when a trigger writes it', async () => {
    await countSaves.run({ params: { placeId: old.id } });

    expect(await fetchPlacesBy(author.server, author.uid)).toMatchObject([
      { id: old.id, saves: 0 },
    ]);
  });
});
