import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  where,
} from 'firebase/firestore/lite';
import { authorKeyOf } from '../../domain/places/authorKey';
import { aMember, DENIED, server, visitor } from '../support/rules';

const author = aMember();
const member = aMember();
const suspended = aMember();
const moderator = aMember({ moderator: true });
const PEOPLE = { author, member, suspended, moderator, visitor };
const EVERYONE = Object.keys(PEOPLE);

const authorKey = authorKeyOf(author.uid);
const VISIBLE = where('state', '==', 'visible');
const BY_AUTHOR = where('authorKey', '==', authorKey);

beforeAll(() =>
  setDoc(doc(server.db, `users/${suspended.uid}/suspensions/map`), {}),
);

async function aPlace(state) {
  const id = crypto.randomUUID();
  await setDoc(doc(server.db, 'places', id), { authorKey, state });
  return id;
}

const read = async (who, path) =>
  (await getDoc(doc(PEOPLE[who].db, path))).data();
const write = (who, path, data = {}) => setDoc(doc(PEOPLE[who].db, path), data);

async function list(who, name, ...constraints) {
  const { docs } = await getDocs(
    query(collection(PEOPLE[who].db, name), ...constraints),
  );
  return docs.map(({ id }) => id);
}

describe('places', () => {
  it('are listed for a visitor, 30 at a time', async () => {
    const id = await aPlace('visible');

    expect(
      await list('visitor', 'places', VISIBLE, BY_AUTHOR, limit(30)),
    ).toContain(id);
  });

  it.each(EVERYONE)('are not listed without a limit: %s', async who => {
    await expect(list(who, 'places', VISIBLE)).rejects.toMatchObject(DENIED);
  });

  it('are not listed 31 at a time', async () => {
    await expect(
      list('visitor', 'places', VISIBLE, limit(31)),
    ).rejects.toMatchObject(DENIED);
  });

  it('are all listed for their author, hidden ones too', async () => {
    const id = await aPlace('hidden');

    expect(await list('author', 'places', BY_AUTHOR)).toContain(id);
  });

  it('are not listed by their author’s key for anyone else', async () => {
    await expect(
      list('member', 'places', BY_AUTHOR, limit(30)),
    ).rejects.toMatchObject(DENIED);
  });

  it.each(['author', 'moderator'])('are read while hidden: %s', async who => {
    expect(await read(who, `places/${await aPlace('hidden')}`)).toMatchObject({
      state: 'hidden',
    });
  });

  it.each(['member', 'suspended', 'visitor'])(
    'are not read while hidden: %s',
    async who => {
      await expect(
        read(who, `places/${await aPlace('hidden')}`),
      ).rejects.toMatchObject(DENIED);
    },
  );

  it.each(EVERYONE)('are not written directly: %s', async who => {
    const path = `places/${await aPlace('hidden')}`;

    await expect(
      write(who, path, { authorKey, state: 'visible' }),
    ).rejects.toMatchObject(DENIED);
  });
});

describe('a report', () => {
  const path = `reports/a-place_${member.uid}`;
  const report = {
    placeId: 'a-place',
    reporterId: member.uid,
    reason: 'unsafe',
  };
  beforeAll(() => setDoc(doc(server.db, path), report));

  it('is read by its reporter', async () => {
    expect(await read('member', path)).toEqual(report);
  });

  it.each(['author', 'suspended', 'moderator', 'visitor'])(
    'is read by nobody else: %s',
    async who => {
      await expect(read(who, path)).rejects.toMatchObject(DENIED);
    },
  );

  it.each(EVERYONE)('is not written directly: %s', async who => {
    const placeId = await aPlace('visible');

    await expect(
      write(who, `reports/${placeId}_${member.uid}`, { ...report, placeId }),
    ).rejects.toMatchObject(DENIED);
  });
});

describe('the map’s cells', () => {
  it('are read one by one by a visitor', async () => {
    await setDoc(doc(server.db, 'mapCells/u'), { children: {} });

    expect(await read('visitor', 'mapCells/u')).toEqual({ children: {} });
  });

  it.each(EVERYONE)('are not listed without a limit: %s', async who => {
    await expect(list(who, 'mapCells')).rejects.toMatchObject(DENIED);
  });

  it('are written only by the server', async () => {
    await expect(write('moderator', 'mapCells/u')).rejects.toMatchObject(
      DENIED,
    );
  });
});

describe.each([
  'photos',
  'placeNames',
  'privatePlaces',
  'takedowns',
  'waitingRenames',
  'deletions',
])('%s', name => {
  it.each(EVERYONE)('is closed: %s', async who => {
    await expect(read(who, `${name}/any`)).rejects.toMatchObject(DENIED);
    await expect(write(who, `${name}/any`)).rejects.toMatchObject(DENIED);
  });
});
