import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore/lite';
import { aMember, DENIED, server, visitor } from '../support/rules';

const author = aMember();
const member = aMember();
const moderator = aMember({ moderator: true });
const PEOPLE = { author, member, moderator, visitor };

async function aPlace(state) {
  const id = crypto.randomUUID();
  await setDoc(doc(server.db, 'places', id), { authorId: author.uid, state });
  return id;
}

const read = async (who, path) => (await getDoc(doc(who.db, path))).data();

describe('places', () => {
  it('are listed for a visitor while visible', async () => {
    const id = await aPlace('visible');

    const { docs } = await getDocs(
      query(collection(visitor.db, 'places'), where('state', '==', 'visible')),
    );

    expect(docs.map(place => place.id)).toContain(id);
  });

  it('are not listed without that filter', async () => {
    await expect(
      getDocs(collection(member.db, 'places')),
    ).rejects.toMatchObject(DENIED);
  });

  it.each(['author', 'moderator'])(
    'are read by the %s while hidden',
    async who => {
      const id = await aPlace('hidden');

      expect(await read(PEOPLE[who], `places/${id}`)).toMatchObject({
        state: 'hidden',
      });
    },
  );

  it.each(['member', 'visitor'])(
    'are not read by a %s while hidden',
    async who => {
      const id = await aPlace('hidden');

      await expect(read(PEOPLE[who], `places/${id}`)).rejects.toMatchObject(
        DENIED,
      );
    },
  );

  it.each(Object.keys(PEOPLE))(
    'are not written directly by the %s',
    async who => {
      const place = doc(PEOPLE[who].db, 'places', await aPlace('hidden'));

      await expect(
        setDoc(place, { authorId: author.uid, state: 'visible' }),
      ).rejects.toMatchObject(DENIED);
    },
  );
});

describe('reports', () => {
  let placeId, path;
  beforeEach(async () => {
    placeId = await aPlace('visible');
    path = `reports/${placeId}_${member.uid}`;
  });

  const report = (who, change = {}) =>
    setDoc(doc(who.db, path), {
      placeId,
      reporterId: member.uid,
      reason: 'unsafe',
      createdAt: serverTimestamp(),
      ...change,
    });

  it.each(['member', 'moderator'])(
    'are read by the %s after the member reports',
    async who => {
      await report(member);

      expect(await read(PEOPLE[who], path)).toMatchObject({ reason: 'unsafe' });
    },
  );

  it('are not read by the place’s author', async () => {
    await report(member);

    await expect(read(author, path)).rejects.toMatchObject(DENIED);
  });

  it('are not read by an author who is a moderator', async () => {
    await setDoc(doc(server.db, 'places', placeId), {
      authorId: moderator.uid,
      state: 'visible',
    });
    await report(member);

    await expect(read(moderator, path)).rejects.toMatchObject(DENIED);
  });

  it('are made only once', async () => {
    await report(member);

    await expect(report(member)).rejects.toMatchObject(DENIED);
  });

  it('are not made again under another id', async () => {
    path = `reports/${placeId}_again`;

    await expect(report(member)).rejects.toMatchObject(DENIED);
  });

  it('are not withdrawn', async () => {
    await report(member);

    await expect(deleteDoc(doc(member.db, path))).rejects.toMatchObject(DENIED);
  });

  it.each(['author', 'visitor'])(
    'are not made by the %s in a member’s name',
    async who => {
      await expect(report(PEOPLE[who])).rejects.toMatchObject(DENIED);
    },
  );

  it('need one of the four reasons', async () => {
    await expect(report(member, { reason: 'dull' })).rejects.toMatchObject(
      DENIED,
    );
  });
});

it('lets a visitor read the map’s counts', async () => {
  await setDoc(doc(server.db, 'mapCells/u'), { children: {} });

  expect(await read(visitor, 'mapCells/u')).toEqual({ children: {} });
});

it.each(['mapCells', 'photos', 'deletions', 'placeNames'])(
  'lets only the server write %s',
  async name => {
    await expect(
      setDoc(doc(moderator.db, name, moderator.uid), {}),
    ).rejects.toMatchObject(DENIED);
  },
);

it.each(['photos', 'deletions', 'placeNames'])(
  'lets only the server read %s',
  async name => {
    await expect(
      read(moderator, `${name}/${moderator.uid}`),
    ).rejects.toMatchObject(DENIED);
  },
);
