import { deletePlacesOf } from '../../functions/src/places/authors';
import { setModerator } from '../../src/api/moderation.api';
import { visitorsPhone } from '../support/phones';
import {
  aMember,
  aModerator,
  publishAs,
  storedPlace,
  suspend,
} from '../support/places';

const INPUTS = {
  setPlaceHidden: { isHidden: true },
  moderatePlace: { decision: 'hide' },
  deletePlace: {},
  reportPlace: { reason: 'wrong' },
  suspendAuthor: {},
};

const callers = {};
beforeAll(async () => {
  callers['a visitor'] = visitorsPhone();
  callers['another member'] = await aMember();
  callers['the author'] = await aMember();
  callers['a suspended member'] = await aMember();
  await suspend(callers['a suspended member']);
  callers['a moderator'] = await aModerator();
  callers['a former moderator'] = await aModerator();
  await setModerator(callers['a moderator'].server, {
    email: callers['a former moderator'].email,
    isModerator: false,
  });
});

afterAll(() => deletePlacesOf(callers['the author'].uid));

function call(name, caller, input) {
  return callers[caller].server.call(name, { ...INPUTS[name], ...input });
}

it.each([
  ['setPlaceHidden', 'the author', 'hidden'],
  ['moderatePlace', 'a moderator', 'hidden'],
  ['deletePlace', 'the author', undefined],
  ['deletePlace', 'a moderator', undefined],
  ['reportPlace', 'another member', 'visible'],
  ['reportPlace', 'the author', 'visible'],
  ['reportPlace', 'a moderator', 'visible'],
])('%s works for %s', async (name, caller, state) => {
  const { id } = await publishAs(callers['the author']);

  await call(name, caller, { id });

  expect((await storedPlace(id))?.state).toBe(state);
});

it.each([
  ['setPlaceHidden', 'a visitor', 'unauthenticated'],
  ['setPlaceHidden', 'another member', 'permission-denied'],
  ['setPlaceHidden', 'a moderator', 'permission-denied'],
  ['moderatePlace', 'a visitor', 'unauthenticated'],
  ['moderatePlace', 'another member', 'permission-denied'],
  ['moderatePlace', 'the author', 'permission-denied'],
  ['moderatePlace', 'a former moderator', 'permission-denied'],
  ['deletePlace', 'a visitor', 'unauthenticated'],
  ['deletePlace', 'another member', 'permission-denied'],
  ['deletePlace', 'a former moderator', 'permission-denied'],
  ['deletePlace', 'a suspended member', 'permission-denied'],
  ['moderatePlace', 'a suspended member', 'permission-denied'],
  ['reportPlace', 'a visitor', 'unauthenticated'],
  ['reportPlace', 'a suspended member', 'permission-denied'],
])('%s refuses %s', async (name, caller, code) => {
  const place = await publishAs(callers['the author']);

  await expect(call(name, caller, { id: place.id })).rejects.toMatchObject({
    code: `functions/${code}`,
  });
  expect(await storedPlace(place.id)).toEqual(place);
});

describe.each([
  'listQueue',
  'listSuspended',
  'dismissReportsOf',
  'setSuspended',
  'suspendAuthor',
])('%s', name => {
  it.each([
    ['a visitor', 'unauthenticated'],
    ['another member', 'permission-denied'],
    ['the author', 'permission-denied'],
    ['a suspended member', 'permission-denied'],
    ['a former moderator', 'permission-denied'],
  ])('refuses %s', async (caller, code) => {
    const { uid } = callers['a suspended member'];
    const input = {
      id: 'a-place',
      list: 'reported',
      reporterId: uid,
      memberId: uid,
      isSuspended: false,
    };

    await expect(call(name, caller, input)).rejects.toMatchObject({
      code: `functions/${code}`,
    });
  });
});

describe.each(Object.keys(INPUTS))('%s', name => {
  it.each([
    ['no id', null],
    ['an id that is a path', 'a/b/c'],
    ['an id that is a list', ['a']],
    ['an id of a megabyte', 'a'.repeat(1e6)],
  ])('refuses %s', async (_, id) => {
    await expect(call(name, 'a moderator', { id })).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });
});

it.each([
  ['setPlaceHidden', { isHidden: 'perhaps' }],
  ['moderatePlace', { decision: 'ban' }],
  ['reportPlace', { reason: 'dull' }],
  ['listQueue', { list: 'all' }],
  ['dismissReportsOf', { reporterId: 'a/b' }],
  ['setSuspended', { memberId: 'a/b', isSuspended: true }],
])('%s refuses %j', async (name, input) => {
  await expect(
    call(name, 'a moderator', { id: 'a-place', ...input }),
  ).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});

it.each(['setPlaceHidden', 'moderatePlace'])(
  '%s says when the place is gone',
  async name => {
    await expect(
      call(name, 'a moderator', { id: 'no-such-place' }),
    ).rejects.toMatchObject({
      code: 'functions/not-found',
    });
  },
);

it('deletePlace succeeds when it is sent again', async () => {
  const { id } = await publishAs(callers['the author']);
  await call('deletePlace', 'the author', { id });

  await expect(call('deletePlace', 'the author', { id })).resolves.toBeNull();
});
