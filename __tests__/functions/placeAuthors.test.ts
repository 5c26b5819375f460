import { exhaustAllowance } from '../../dev/seed/allowance';
import {
  anonymizePlacesOf,
  deletePlacesOf,
} from '../../functions/src/places/authors';
import {
  finishRenames,
  renameAuthor,
  waitingRenames,
} from '../../functions/src/places/renaming';
import { recordsOf } from '../../functions/src/records';
import { setPlaceHidden } from '../../src/api/places.api';
import { updateProfile } from '../../src/stores/profile';
import { eventually } from '../support/eventually';
import {
  aMember,
  expectPlaceToBecome,
  publishAs,
  storedPlace,
  suspend,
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

describe('a new name that has to wait', () => {
  async function renameAndWait() {
    updateProfile(author.account, { displayName: 'New name' });
    await author.account.sync.run();
    await eventually(async () =>
      expect((await waitingRenames.doc(author.uid).get()).exists).toBe(true),
    );
  }
  const shownName = async () => (await storedPlace(place.id)).authorName;

  it('stays off the places past the day’s limit', async () => {
    await exhaustAllowance(author.uid, 'renames');

    await renameAndWait();

    expect(await shownName()).toBe('Present name');
  });

  it('reaches them the next day', async () => {
    await exhaustAllowance(author.uid, 'renames');
    await renameAndWait();
    await recordsOf(author.uid, 'usage').doc('renames').update({ resetsAt: 0 });

    await finishRenames.run({});

    expect(await shownName()).toBe('New name');
  });

  it('stays off a suspended member’s places', async () => {
    await suspend(author);
    await renameAndWait();

    await finishRenames.run({});

    expect(await shownName()).toBe('Present name');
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
    revision: 1,
    authorId: undefined,
    authorKey: undefined,
    authorName: undefined,
  });
});

it('deletes, when anonymizing, a place that its author had hidden', async () => {
  await setPlaceHidden(author.server, place.id, true);

  await anonymizePlacesOf(author.uid);

  expect(await storedPlace(place.id)).toBeUndefined();
});
