import {
  deleteDoc,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore/lite';
import { FORMAT_VERSION } from '../../domain/records/upgrades';
import { aMember, DENIED, server, visitor } from '../support/rules';

const VISIT = {
  placeId: 'a',
  day: '2027-07-20',
  water: 'dry',
  snow: 'noSnow',
  access: 'closed',
};
const RECORDS = {
  'visits/a': VISIT,
  'blocks/a': { authorName: 'Test author', blockedAt: 1 },
};
const OTHERS = {
  'another member': aMember(),
  'a moderator': aMember({ moderator: true }),
  'a visitor': visitor,
};

let owner;
beforeEach(() => {
  owner = aMember();
});

const at = (who, path) => doc(who.db, `users/${owner.uid}/${path}`);

function write(who, path, fields = RECORDS[path]) {
  const stamps = {
    writtenAt: 1,
    editedAt: {},
    updatedAt: 1,
    syncedAt: serverTimestamp(),
  };
  return setDoc(at(who, path), {
    ...fields,
    ...stamps,
    format: FORMAT_VERSION,
  });
}

describe.each(Object.keys(RECORDS))('%s', path => {
  it('is written by its owner', async () => {
    await write(owner, path);

    expect((await getDoc(at(owner, path))).data()).toMatchObject(RECORDS[path]);
  });

  it.each(Object.keys(OTHERS))('is closed to %s', async who => {
    await expect(write(OTHERS[who], path)).rejects.toMatchObject(DENIED);
    await expect(getDoc(at(OTHERS[who], path))).rejects.toMatchObject(DENIED);
  });
});

it.each([
  ['a note', { note: 'Call me' }],
  ['free text for a finding', { water: 'Call me' }],
  ['another place’s id, as a second vote', { placeId: 'b' }],
])('refuses a visit with %s', async (_, change) => {
  await expect(
    write(owner, 'visits/a', { ...VISIT, ...change }),
  ).rejects.toMatchObject(DENIED);
});

it('lets no moderator write a suspension directly', async () => {
  await expect(
    setDoc(at(OTHERS['a moderator'], 'suspensions/map'), {}),
  ).rejects.toMatchObject(DENIED);
});

describe('a suspended member', () => {
  beforeEach(() => setDoc(at(server, 'suspensions/map'), { suspendedAt: 1 }));

  it('gives no conditions', async () => {
    await expect(write(owner, 'visits/a')).rejects.toMatchObject(DENIED);
  });

  it('can withdraw them', async () => {
    await expect(
      write(owner, 'visits/a', { deleted: true }),
    ).resolves.toBeUndefined();
  });

  it('can block an author', async () => {
    await expect(write(owner, 'blocks/a')).resolves.toBeUndefined();
  });

  it('cannot remove the suspension', async () => {
    await expect(deleteDoc(at(owner, 'suspensions/map'))).rejects.toMatchObject(
      DENIED,
    );
  });
});
