import { doc, getDoc } from 'firebase/firestore/lite';
import { summaryOf } from '../../domain/map/summary';
import { PLACES_PER_QUERY } from '../../domain/search/results';
import { importPoints } from '../../scripts/placeImport/importPoints';
import { searchPlaces } from '../../src/api/search.api';
import { visitorsPhone } from '../support/phones';
import {
  aMember,
  aModerator,
  publishAs,
  somewhereRemote,
} from '../support/places';

let author;
let word;
beforeEach(async () => {
  author = await aMember();
  word = `w${crypto.randomUUID().slice(0, 8)}`;
});

async function idsFound(text, { server } = visitorsPhone()) {
  return (await searchPlaces(server, text)).places.map(place => place.id);
}

it('finds only the places that have every word', async () => {
  const place = await publishAs(author, { name: `Crête ${word}` });
  await publishAs(author, { name: `Combe ${word}` });

  expect(await idsFound(`${word} CRET`)).toEqual([place.id]);
});

it.each(['Эльбрус', '富士山', 'constructor', 'Crack 5.10a', 'a.b/c `d` [2]'])(
  'finds a place named %s',
  async name => {
    const place = await publishAs(author, { name, tags: [word] });

    expect(await idsFound(`${name} ${word}`)).toEqual([place.id]);
  },
);

it('forgets the words that an edit removes', async () => {
  const { id } = await publishAs(author, { name: word });

  await publishAs(author, { id, name: 'Renamed' });

  expect(await idsFound(word)).toEqual([]);
});

it('leaves out a hidden place', async () => {
  const { id } = await publishAs(author, { name: word });

  await author.server.call('setPlaceHidden', { id, isHidden: true });

  expect(await idsFound(word)).toEqual([]);
});

it('forgets a deleted place', async () => {
  const { id } = await publishAs(author, { name: word });

  await author.server.call('deletePlace', { id });

  expect(await idsFound(word)).toEqual([]);
});

it('gives a visitor no more of a place than the map does', async () => {
  const place = await publishAs(author, { name: word });

  expect(await searchPlaces(visitorsPhone().server, word)).toEqual({
    places: [summaryOf(place)],
    isComplete: true,
  });
});

it.each([
  ['a visitor', visitorsPhone],
  ['its author', () => author],
  ['a moderator', aModerator],
])('does not let %s download the terms of a place', async (_, aCaller) => {
  const { id } = await publishAs(author, { name: word });
  const { server } = await aCaller();

  await expect(getDoc(doc(server.db, 'placeSearch', id))).rejects.toMatchObject(
    {
      code: 'permission-denied',
    },
  );
});

it.each([{}, { query: 7 }, { query: 'x'.repeat(101) }])(
  'refuses the search %#',
  async input => {
    await expect(
      visitorsPhone().server.call('searchPlaces', input),
    ).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  },
);

it('does not take "Roof 7a+" for a duplicate of "Roof 7a" beside it', async () => {
  const { lat, lng } = await publishAs(author, { name: `${word} 7a` });

  const harder = await publishAs(author, { name: `${word} 7a+`, lat, lng });

  expect(await idsFound(`${word} 7a+`)).toEqual([harder.id]);
});

describe('among more matches than one query reads', () => {
  // Firestore lists by id, so this one lies past the first query's limit.
  let id;
  beforeEach(async () => {
    id = `z${word}`;
    const huts = Array.from({ length: PLACES_PER_QUERY }, (_, number) => ({
      name: `${word} ${number}`,
      ...somewhereRemote(),
    }));
    await importPoints(huts, { kind: 'bivouac', credit: 'Test data' });
  });

  it('says that there are more', async () => {
    expect(await searchPlaces(author.server, word)).toMatchObject({
      isComplete: false,
    });
  });

  it('reads on past places that have the terms but not the words', async () => {
    await publishAs(author, { id, name: `${word} Vouac hut` });

    // Each of the others is a bivouac, which has these letters inside.
    expect(await idsFound(`${word} vouac`)).toEqual([id]);
  });

  it('finds the place with that whole name', async () => {
    await publishAs(author, { id, name: word });

    expect(await idsFound(word)).toContain(id);
  });

  it('finds the member’s own', async () => {
    await publishAs(author, { id, tags: [word] });

    expect(await idsFound(word, author)).toContain(id);
  });
});
