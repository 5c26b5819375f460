import {
  anonymizePlacesOf,
  deletePlacesOf,
  renameAuthor,
} from '../../functions/src/places/authors';
import { setPlaceHidden } from '../../src/api/places.api';
import { updateProfile } from '../../src/stores/profile';
import {
  aMember,
  expectPlaceToBecome,
  publishAs,
  storedPlace,
} from '../support/places';

let author;
let place;
beforeEach(async () => {
  author = await aMember({ displayName: 'Present name' });
  place = await publishAs(author);
});

it('gives a new display name to the author’s places', async () => {
  updateProfile(author.account, { displayName: 'New name' });
  await author.account.sync.run();

  await expectPlaceToBecome(place, { authorName: 'New name' });
});

it('keeps the present name when an earlier renaming is handled late', async () => {
  const named = name => ({ get: () => name });

  await renameAuthor.run({
    params: { uid: author.uid },
    data: { before: named('First name'), after: named('Second name') },
  });

  expect(await storedPlace(place.id)).toMatchObject({
    authorName: 'Present name',
  });
});

it('deletes one author’s places and no others', async () => {
  const another = await publishAs(await aMember());

  await deletePlacesOf(author.uid);

  expect(await storedPlace(place.id)).toBeUndefined();
  expect(await storedPlace(another.id)).toEqual(another);
});

it('anonymizes a place by removing its author and nothing else', async () => {
  await anonymizePlacesOf(author.uid);

  expect(await storedPlace(place.id)).toEqual({
    ...place,
    authorId: undefined,
    authorName: undefined,
  });
});

it('deletes, when anonymizing, a place that its author had hidden', async () => {
  await setPlaceHidden(author.server, place.id, true);

  await anonymizePlacesOf(author.uid);

  expect(await storedPlace(place.id)).toBeUndefined();
});
