import { MAX_PLACES_PER_AUTHOR } from '../../domain/places/details';
import { db } from '../../functions/src/firebase';
import { afterThisTest } from '../support/cleanUp';
import { visitorsPhone } from '../support/phones';
import {
  aMember,
  aModerator,
  placeDetails,
  publishAs,
  reportUntilHidden,
  storedPlace,
} from '../support/places';

let author;
beforeAll(async () => {
  author = await aMember({ displayName: 'Test author' });
});

describe('adding a place', () => {
  it('puts it on the map under its author’s name', async () => {
    const details = placeDetails();

    expect(await publishAs(author, details)).toMatchObject({
      ...details,
      authorId: author.uid,
      authorName: 'Test author',
      state: 'visible',
      isElevationEstimate: false,
    });
  });

  it('refuses a visitor', async () => {
    await expect(publishAs(visitorsPhone())).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  it('estimates the height when none is given', async () => {
    const onTheTibetanPlateau = {
      lat: 33 + Math.random(),
      lng: 86 + Math.random(),
    };

    const place = await publishAs(author, {
      ...onTheTibetanPlateau,
      elevationM: undefined,
    });

    expect(place.isElevationEstimate).toBe(true);
    expect(place.elevationM).toBeGreaterThan(4000);
  });

  it('tidies the name and the tags', async () => {
    const place = await publishAs(author, {
      name: '  Lake \n Ridge\0',
      tags: ['Granite', ' granite ', '', 'Room  for tents'],
    });

    expect(place).toMatchObject({
      name: 'Lake Ridge',
      tags: ['granite', 'room for tents'],
    });
  });

  it('ignores the fields that only the server sets', async () => {
    const place = await publishAs(author, {
      authorId: 'someone-else',
      authorName: 'Someone else',
      saves: 999,
      photoIds: ['stolen'],
      credit: 'A national park',
    });

    expect(place).toMatchObject({
      authorId: author.uid,
      authorName: 'Test author',
      saves: 0,
      photoIds: [],
    });
    expect(place.credit).toBeUndefined();
  });

  it('makes one place of a request that is sent twice', async () => {
    const details = placeDetails();

    const first = await publishAs(author, details);
    const second = await publishAs(author, details);

    expect(second).toMatchObject({ id: first.id, createdAt: first.createdAt });
  });

  it('stops at the most places that one member may share', async () => {
    const member = await aMember();
    const [adding, removing] = [db.batch(), db.batch()];
    for (let count = 0; count < MAX_PLACES_PER_AUTHOR; count += 1) {
      const place = db.collection('places').doc();
      adding.set(place, { authorId: member.uid });
      removing.delete(place);
    }
    await adding.commit();
    afterThisTest(() => removing.commit());

    await expect(publishAs(member)).rejects.toThrow('up to 500 places');
  });
});

describe('editing a place', () => {
  it('changes its details', async () => {
    const place = await publishAs(author);

    const edited = await publishAs(author, {
      ...place,
      name: 'Tarn Ridge',
      difficulty: 4,
    });

    expect(edited).toMatchObject({
      id: place.id,
      name: 'Tarn Ridge',
      difficulty: 4,
    });
  });

  it.each([
    ['another member', aMember],
    ['a moderator', aModerator],
  ])('refuses %s', async (_, aCaller) => {
    const place = await publishAs(author);

    await expect(
      publishAs(await aCaller(), { ...place, name: 'Mine now' }),
    ).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });

  it('leaves its state and its reports', async () => {
    const place = await publishAs(author);
    await reportUntilHidden(place);

    const edited = await publishAs(author, { ...place, name: 'Tarn Ridge' });

    expect(edited).toMatchObject({ state: 'hidden', reportCount: 3 });
  });

  it('does not bring back one that was deleted', async () => {
    const place = await publishAs(author);
    await author.server.call('deletePlace', { id: place.id });

    await expect(publishAs(author, place)).rejects.toThrow(
      'This place has been deleted.',
    );
  });
});

describe('bad input', () => {
  it.each([
    ['a name of two characters', { name: ' ab ' }, 'at least 3 characters'],
    [
      'a name of 61 characters',
      { name: 'a'.repeat(61) },
      'name to 60 characters',
    ],
    ['a name without a letter', { name: '?!…' }, 'letters or digits'],
    [
      'a description of a megabyte',
      { description: 'a'.repeat(1e6) },
      '1,000 characters',
    ],
    ['an unknown kind', { kind: 'hotel' }, 'spot, session or bivouac'],
    ['a latitude past the pole', { lat: 90.1 }, 'latitude must be'],
    ['a longitude past 180°', { lng: -180.1 }, 'longitude must be'],
    ['no position', { lat: null }, 'latitude must be'],
    ['no difficulty', { difficulty: null }, 'from 1 to 5'],
    ['a difficulty of 2.5', { difficulty: 2.5 }, 'from 1 to 5'],
    ['eleven tags', { tags: [...'abcdefghijk'] }, 'up to 10 tags'],
    [
      'a tag of 25 characters',
      { tags: ['a'.repeat(25)] },
      'tag to 24 characters',
    ],
    ['a height above any mountain', { elevationM: 9001 }, '9000'],
    ['an id that is a path', { id: 'a/b/c' }, 'id of a place'],
    ['an object for a name', { name: { first: 'Lake' } }, 'expected form'],
    ['text for the tags', { tags: 'granite' }, 'expected form'],
    ['a tag that is null', { tags: [null] }, 'null'],
  ])('refuses %s and stores nothing', async (_, change, words) => {
    const details = placeDetails();

    await expect(
      publishAs(author, { ...details, ...change }),
    ).rejects.toMatchObject({
      code: 'functions/invalid-argument',
      message: expect.stringContaining(words),
    });
    expect(await storedPlace(details.id)).toBeUndefined();
  });
});
