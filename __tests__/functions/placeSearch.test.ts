import { PLACES_PER_QUERY, searchPlaces } from '../../src/api/search.api';
import { visitorsPhone } from '../support/phones';
import { aMember, publishAs } from '../support/places';

let author;
let word;
beforeEach(async () => {
  author = await aMember();
  word = `w${crypto.randomUUID().slice(0, 8)}`;
});

async function idsFound(text, near?, { server } = visitorsPhone()) {
  return (await searchPlaces(server, text, near)).map(place => place.id);
}

it('finds only the places that have every word', async () => {
  const place = await publishAs(author, { name: `Crête ${word}` });
  await publishAs(author, { name: `Combe ${word}` });

  expect(await idsFound(`${word} CRET`)).toEqual([place.id]);
});

it.each(['Эльбрус', '富士山', 'constructor', 'a.b/c `d` [2]'])(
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

describe('among more matches than one query reads', () => {
  // Firestore lists by id, so this one lies past the first query's limit.
  let id;
  beforeEach(async () => {
    id = `z${word}`;
    for (let count = 0; count < PLACES_PER_QUERY; count += 1) {
      await publishAs(author, { name: `${word} ${count}` });
    }
  });

  it('finds the place with that whole name', async () => {
    await publishAs(author, { id, name: word });

    expect(await idsFound(word)).toContain(id);
  });

  it('finds the one nearby', async () => {
    const place = await publishAs(author, { id, tags: [word] });

    expect(await idsFound(word, place)).toContain(id);
  });

  it('finds the member’s own', async () => {
    const member = await aMember();
    await publishAs(member, { id, tags: [word] });

    expect(await idsFound(word, undefined, member)).toContain(id);
  });
});
