import { db } from '../../functions/src/firebase';
import { fetchPhoto, removePlacePhoto } from '../../src/api/photos.api';
import { visitorsPhone } from '../support/phones';
import { isPhotoStored, TINY_JPEG, uploadToPlace } from '../support/photos';
import { aMember, aModerator, publishAs, storedPlace } from '../support/places';

const OTHERS = [
  ['a visitor', visitorsPhone, 'functions/unauthenticated'],
  ['another member', aMember, 'functions/permission-denied'],
  ['a moderator', aModerator, 'functions/permission-denied'],
];

let author;
let place;
beforeEach(async () => {
  author = await aMember();
  place = await publishAs(author);
});

async function photoIdsOfPlace() {
  return (await storedPlace(place.id)).photoIds;
}

function removeAs({ server }, photoId, from = place) {
  return removePlacePhoto(server, { photoId, recordId: from.id });
}

describe('uploadPhoto', () => {
  it('adds the author’s photo to the place', async () => {
    const id = await uploadToPlace(author, place);

    expect(await photoIdsOfPlace()).toEqual([id]);
  });

  it.each(OTHERS)('refuses %s', async (_, aCaller, code) => {
    await expect(uploadToPlace(await aCaller(), place)).rejects.toMatchObject({
      code,
    });
  });

  it('keeps one photo when it is sent twice', async () => {
    const photoId = await uploadToPlace(author, place);

    await uploadToPlace(author, place, { photoId });

    expect(await photoIdsOfPlace()).toEqual([photoId]);
  });

  it('refuses a seventh photo', async () => {
    for (let count = 0; count < 6; count += 1) {
      await uploadToPlace(author, place);
    }

    await expect(uploadToPlace(author, place)).rejects.toThrow(
      'up to 6 photos',
    );
  });

  it('refuses the id of another place’s photo', async () => {
    const photoId = await uploadToPlace(author, place);
    const other = await aMember();

    const upload = uploadToPlace(other, await publishAs(other), { photoId });

    await expect(upload).rejects.toThrow('belongs elsewhere');
  });

  it('refuses more than 5 MB', async () => {
    const jpeg = Buffer.concat([TINY_JPEG, Buffer.alloc(5_000_000)]);

    await expect(uploadToPlace(author, place, { jpeg })).rejects.toThrow(
      'up to 5 MB',
    );
  });

  it.each([
    { photoId: 'a/b' },
    { photoId: 'x'.repeat(129) },
    { recordId: null },
    { kind: 'avatar' },
    { base64: '' },
    { base64: [1, 2] },
  ])('refuses the malformed input %j', async fault => {
    const upload = author.server.call('uploadPhoto', {
      photoId: crypto.randomUUID(),
      kind: 'place',
      recordId: place.id,
      base64: TINY_JPEG.toString('base64'),
      ...fault,
    });

    await expect(upload).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });
});

describe('removing a photo', () => {
  it('takes it off the place and out of the store', async () => {
    const id = await uploadToPlace(author, place);

    await removeAs(author, id);

    expect(await photoIdsOfPlace()).toEqual([]);
    expect(await isPhotoStored(id)).toBe(false);
  });

  it.each(OTHERS)('is refused to %s', async (_, aCaller, code) => {
    const id = await uploadToPlace(author, place);

    await expect(removeAs(await aCaller(), id)).rejects.toMatchObject({ code });
  });

  it('leaves alone a photo that is another place’s', async () => {
    const id = await uploadToPlace(author, place);
    const other = await aMember();

    await removeAs(other, id, await publishAs(other));

    expect(await isPhotoStored(id)).toBe(true);
  });

  it.each([
    ['malformed', { id: 1 }],
    ['oversized', 'x'.repeat(100_000)],
  ])('refuses an id that is %s', async (_, id) => {
    await expect(removeAs(author, id)).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });

  it('happens when the place is deleted', async () => {
    const id = await uploadToPlace(author, place);

    await author.server.call('deletePlace', { id: place.id });

    expect(await isPhotoStored(id)).toBe(false);
  });
});

describe('a visible place’s photo', () => {
  it.each(['thumb', 'full'])('is served to a visitor as %s', async size => {
    const id = await uploadToPlace(author, place);

    expect(await fetchPhoto(visitorsPhone().server, id, size)).toBeDefined();
  });

  it('is kept out of shared caches', async () => {
    const id = await uploadToPlace(author, place);

    const reply = await fetch(`${author.server.functionsUrl}/photo/${id}/full`);

    expect(reply.headers.get('Cache-Control')).toBe('private, no-store');
  });

  it.each([
    ['a size that is another field', id => `${id}/placeId`],
    ['no size', id => id],
    ['an oversized id', id => `${id.repeat(60)}/full`],
  ])('is not found with %s', async (_, pathOf) => {
    const path = pathOf(await uploadToPlace(author, place));

    const reply = await fetch(`${author.server.functionsUrl}/photo/${path}`);

    expect(reply.status).toBe(404);
  });
});

describe('a hidden place’s photo', () => {
  let id;
  beforeEach(async () => {
    id = await uploadToPlace(author, place);
    await author.server.call('setPlaceHidden', {
      id: place.id,
      isHidden: true,
    });
  });

  it.each([
    ['its author', () => author],
    ['a moderator', aModerator],
  ])('is served to %s', async (_, aCaller) => {
    const { server } = await aCaller();

    expect(await fetchPhoto(server, id, 'full')).toBeDefined();
  });

  it.each([
    ['a visitor', visitorsPhone],
    ['another member', aMember],
  ])('is not served to %s', async (_, aCaller) => {
    const { server } = await aCaller();

    expect(await fetchPhoto(server, id, 'thumb')).toBeUndefined();
  });

  it('is not served to an author whose account is deleted', async () => {
    await db.doc(`deletions/${author.uid}`).set({});

    expect(await fetchPhoto(author.server, id, 'full')).toBeUndefined();
  });
});
