import { deletePlacesOf } from '../../functions/src/places/authors';
import { eraseMapDataOf } from '../../functions/src/places/memberData';
import { takedownsOf } from '../../functions/src/places/takedowns';
import { moderatePlace } from '../../src/api/moderation.api';
import { deletePlace, setPlaceHidden } from '../../src/api/places.api';
import {
  aMember,
  aModerator,
  metresNorthOf,
  publishAs,
  reportUntilHidden,
} from '../support/places';

const WAITING = { state: 'hidden', hiddenBy: ['takedown'] };
const PUBLIC = { state: 'visible' };

let author, other, moderator, place;
beforeAll(async () => {
  [author, other, moderator] = await Promise.all([
    aMember(),
    aMember(),
    aModerator(),
  ]);
});
beforeEach(async () => {
  place = await publishAs(author);
});
afterEach(() =>
  Promise.all([author, other].map(({ uid }) => deletePlacesOf(uid))),
);

function publishAgain(member, change?) {
  return publishAs(member, { ...metresNorthOf(place, 80), ...change });
}

describe('after a place that a moderator hid is deleted', () => {
  beforeEach(async () => {
    await moderatePlace(moderator.server, place.id, 'hide');
    await deletePlace(author.server, place.id);
  });

  it('the same place waits for a moderator', async () => {
    expect(await publishAgain(author)).toMatchObject(WAITING);
  });

  it('it waits under another name', async () => {
    expect(await publishAgain(author, { name: 'Quiet Shelf' })).toMatchObject(
      WAITING,
    );
  });

  it('it waits when it is published elsewhere and then moved there', async () => {
    const { id } = await publishAs(author);

    expect(await publishAgain(author, { id })).toMatchObject(WAITING);
  });

  it('it waits when its author has made a new account', async () => {
    await eraseMapDataOf(author.uid, 'delete');

    expect(await publishAgain(other)).toMatchObject(WAITING);
  });

  it('the note of it loses a deleted author’s uid', async () => {
    await eraseMapDataOf(author.uid, 'delete');

    expect((await takedownsOf(author.uid).get()).size).toBe(0);
  });

  it('another member’s different place there is public', async () => {
    expect(await publishAgain(other, { name: 'Quiet Shelf' })).toMatchObject(
      PUBLIC,
    );
  });

  it('one that a moderator has let through stays public when it is edited', async () => {
    const { id } = await publishAgain(author);
    await moderatePlace(moderator.server, id, 'restore');

    expect(await publishAgain(author, { id, difficulty: 4 })).toMatchObject(
      PUBLIC,
    );
  });
});

it('holds a place that was deleted to shake off its reports', async () => {
  await reportUntilHidden(place);
  await deletePlace(author.server, place.id);

  expect(await publishAgain(author)).toMatchObject(WAITING);
});

it('holds a place that a moderator deleted', async () => {
  await deletePlace(moderator.server, place.id);

  expect(await publishAgain(author)).toMatchObject(WAITING);
});

it('holds nothing once the hiding was lifted', async () => {
  await moderatePlace(moderator.server, place.id, 'hide');
  await moderatePlace(moderator.server, place.id, 'restore');
  await deletePlace(author.server, place.id);

  expect(await publishAgain(author)).toMatchObject(PUBLIC);
});

it('holds nothing for an author’s own hiding', async () => {
  await setPlaceHidden(author.server, place.id, true);
  await deletePlace(author.server, place.id);

  expect(await publishAgain(author)).toMatchObject(PUBLIC);
});
