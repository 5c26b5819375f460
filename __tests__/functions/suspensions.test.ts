import {
  fetchSuspended,
  setSuspended,
  suspendAuthor,
} from '../../src/api/moderation.api';
import { deletePlace, setPlaceHidden } from '../../src/api/places.api';
import { storedRecords } from '../support/backstage';
import { uploadToPlace } from '../support/photos';
import {
  aMember,
  aModerator,
  giveConditionsAs,
  publishAs,
  reportAs,
  storedPlace,
} from '../support/places';

let moderator, member, place;
beforeAll(async () => {
  moderator = await aModerator();
});
beforeEach(async () => {
  member = await aMember({ displayName: 'Careless author' });
  place = await publishAs(member);
  await suspendAuthor(moderator.server, place.id);
});
afterEach(() => setSuspended(moderator.server, member.uid, false));

describe('a suspended member', () => {
  it.each([
    ['publish', () => publishAs(member)],
    ['edit', () => publishAs(member, { ...place, name: 'Tarn Ridge' })],
    ['add a photo to a place', () => uploadToPlace(member, place)],
    [
      'put a place back on the map',
      () => setPlaceHidden(member.server, place.id, false),
    ],
    ['report', () => reportAs(member, place)],
  ])('cannot %s', async (_, attempt) => {
    await expect(attempt()).rejects.toThrow('has suspended you');
  });

  it('cannot give conditions', async () => {
    await giveConditionsAs(member, place);

    expect(await storedRecords(member, 'visits')).toEqual([]);
  });

  it('can still delete their own place', async () => {
    await deletePlace(member.server, place.id);

    expect(await storedPlace(place.id)).toBeUndefined();
  });

  it('is listed for moderators', async () => {
    expect(await fetchSuspended(moderator.server)).toContainEqual(
      expect.objectContaining({ id: member.uid, name: 'Careless author' }),
    );
  });

  it('can publish as soon as it is lifted', async () => {
    await setSuspended(moderator.server, member.uid, false);

    expect(await publishAs(member)).toMatchObject({ state: 'visible' });
  });
});

it('lets no moderator lift their own suspension', async () => {
  await expect(
    setSuspended(moderator.server, moderator.uid, false),
  ).rejects.toThrow('another moderator');
});

it('suspends no account that is gone', async () => {
  await expect(setSuspended(moderator.server, 'nobody', true)).rejects.toThrow(
    'has been deleted',
  );
});
