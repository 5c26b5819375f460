import { afterThisTest } from '../support/cleanUp';
import {
  aMember,
  aModerator,
  metresNorthOf,
  publishAs,
  somewhereRemote,
} from '../support/places';

const DUPLICATE = { code: 'functions/already-exists' };

let author;
let other;
beforeAll(async () => {
  [author, other] = await Promise.all([aMember(), aMember()]);
});

function remove({ id }) {
  return author.server.call('deletePlace', { id });
}

it('refuses the same kind and name 49 m away, and names the first place', async () => {
  const first = await publishAs(author, { name: 'Lac de l’Étoile' });

  const second = publishAs(other, {
    name: "LAC DE L'ETOILE",
    ...metresNorthOf(first, 49),
  });

  await expect(second).rejects.toMatchObject({
    ...DUPLICATE,
    details: { placeId: first.id },
  });
});

it.each([
  ['the same name 51 m away', 51, {}],
  ['another kind at the same point', 0, { kind: 'spot' }],
  ['another name at the same point', 0, { name: 'Lake Ridge 2' }],
])('accepts %s', async (_, metres, change) => {
  const first = await publishAs(author);

  const second = await publishAs(other, {
    ...metresNorthOf(first, metres),
    ...change,
  });

  expect(second.state).toBe('visible');
});

it.each([
  [
    'share no geohash prefix',
    { lat: 44.99987, lng: 6.3 },
    { lat: 45.00014, lng: 6.3 },
  ],
  [
    'lie on both sides of 180°',
    { lat: -40, lng: 179.9999 },
    { lat: -40, lng: -179.9999 },
  ],
])('finds duplicates that %s', async (_, here, there) => {
  const first = await publishAs(author, here);
  afterThisTest(() => remove(first));

  await expect(publishAs(other, there)).rejects.toMatchObject(DUPLICATE);
});

it('lets one of two simultaneous duplicates win', async () => {
  const position = somewhereRemote();

  const outcomes = await Promise.allSettled([
    publishAs(author, position),
    publishAs(other, position),
  ]);

  const refusals = outcomes.filter(({ status }) => status === 'rejected');
  expect(refusals).toMatchObject([{ reason: DUPLICATE }]);
});

it('refuses an edit that makes a duplicate', async () => {
  const first = await publishAs(author);
  const second = await publishAs(other, metresNorthOf(first, 500));

  const moved = publishAs(other, { ...second, ...metresNorthOf(first, 10) });

  await expect(moved).rejects.toMatchObject(DUPLICATE);
});

it.each([
  ['deleted', remove],
  ['renamed', place => publishAs(author, { ...place, name: 'Tarn Ridge' })],
  [
    'moved away',
    place => publishAs(author, { ...place, ...somewhereRemote() }),
  ],
])('frees the name of a place that was %s', async (_, change) => {
  const first = await publishAs(author);
  await change(first);

  const second = await publishAs(other, metresNorthOf(first, 0));

  expect(second.name).toBe(first.name);
});

describe('a hidden place', () => {
  let hidden;
  beforeAll(async () => {
    hidden = await publishAs(author);
    await author.server.call('setPlaceHidden', {
      id: hidden.id,
      isHidden: true,
    });
  });

  it('counts, but is not named to another member', async () => {
    await expect(
      publishAs(other, metresNorthOf(hidden, 30)),
    ).rejects.toMatchObject({
      ...DUPLICATE,
      details: undefined,
    });
  });

  it.each([
    ['its author', () => author],
    ['a moderator', aModerator],
  ])('is named to %s', async (_, aCaller) => {
    await expect(
      publishAs(await aCaller(), metresNorthOf(hidden, 30)),
    ).rejects.toMatchObject({
      details: { placeId: hidden.id },
    });
  });
});
