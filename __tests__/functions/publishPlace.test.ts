import { doc, getDoc } from 'firebase/firestore/lite';
import { unusedLogin } from '../../dev/seed/member';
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

  it('takes a new account’s first place with only the required fields', async () => {
    const phone = visitorsPhone();
    await phone.membership.createAccount(unusedLogin());
    const details = placeDetails();
    delete details.elevationM;

    await phone.server.call('publishPlace', details);

    expect(await storedPlace(details.id)).toMatchObject({ state: 'visible' });
  });

  it('shows a visitor no uid, no time and no count of reports', async () => {
    const { id } = await publishAs(author, { facts: { rule: 'allowed' } });

    const seen = await getDoc(doc(visitorsPhone().server.db, 'places', id));

    expect(Object.keys(seen.data()).sort().join(' ')).toBe(
      'authorKey authorName description difficulty elevationM facts id isElevationEstimate kind lat lng name photoIds revision saves state tags',
    );
    expect(JSON.stringify(seen.data())).not.toContain(author.uid);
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

  it('forgets a fact that the author takes back', async () => {
    const place = await publishAs(author, {
      facts: { rule: 'allowed', water: 'none' },
    });

    const edited = await publishAs(author, {
      ...place,
      facts: { rule: undefined, water: 'none' },
    });

    expect(edited.facts).toEqual({ water: 'none' });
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
    ['an unknown rule', { facts: { rule: 'maybe' } }, 'isn’t a rule'],
    ['a walk-in below zero', { facts: { walkInMin: -1 } }, 'walkInMin'],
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
