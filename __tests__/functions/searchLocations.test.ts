import { searchLocations } from '../../src/api/geo.api';
import { visitorsPhone } from '../support/phones';
import { aMember, aModerator } from '../support/places';

const GENEVA = { lat: 46.2, lng: 6.15 };

async function firstFor(query, near?, { server } = visitorsPhone()) {
  return (await searchLocations(server, query, near))[0];
}

it.each([
  ['a visitor', visitorsPhone],
  ['a member', aMember],
  ['a moderator', aModerator],
])('gives %s a town with its region and country', async (_, aCaller) => {
  expect(await firstFor('zermatt', undefined, await aCaller())).toEqual({
    name: 'Zermatt',
    kind: 'town',
    region: 'Valais',
    country: 'Switzerland',
    lat: expect.closeTo(46.02),
    lng: expect.closeTo(7.75),
  });
});

it.each([
  ['belabre', 'Bélâbre'],
  ['vendoeuvres', 'Vendœuvres'],
  ['l’ile rousse', "L'Île-Rousse"],
  ['  CHAMONI', 'Chamonix-Mont-Blanc'],
  ['st. malo', 'Saint-Malo'],
  ['München', 'Munich'],
  ['москва', 'Moscow'],
  ['東京', 'Tokyo'],
  ["Pike's Peak", 'Pikes Peak'],
  ['mt whitney', 'Mount Whitney'],
  ['Bourg St Maurice', 'Bourg-Saint-Maurice'],
  ['moench', 'Mönch'],
])('finds "%s" as %s', async (query, name) => {
  expect(await firstFor(query)).toMatchObject({ name });
});

it.each([
  ['Boulder, CO', 'Boulder', 'Colorado'],
  ['Keswick, UK', 'Keswick', 'England'],
  ['Moab, USA', 'Moab', 'Utah'],
  ['Golden BC', 'Golden', 'British Columbia'],
])('puts first for "%s" the town of %s in %s', async (query, name, region) => {
  expect(await firstFor(query)).toMatchObject({ name, region });
});

it('gives the summit of Mont Blanc first, with its kind and height', async () => {
  const village = { lat: 43.396, lng: 3.367 };

  expect(await firstFor('Mont Blanc', village)).toMatchObject({
    kind: 'peak',
    elevationM: 4806,
  });
});

it('gives the distance and the bearing from `near`', async () => {
  expect(await firstFor('chamonix', GENEVA)).toMatchObject({
    distanceKm: expect.closeTo(63, 0),
    bearingDeg: expect.closeTo(119, -1),
  });
});

it.each(['', ' … ', 'qqqqzzzz'])('finds nothing for "%s"', async query => {
  expect(await firstFor(query)).toBeUndefined();
});

it.each([
  ['no query', {}],
  ['a query that is not text', { query: { name: 'Zermatt' } }],
  ['an oversized query', { query: 'x'.repeat(101) }],
  ['half a position', { query: 'zermatt', near: { lat: 46 } }],
  ['a position out of range', { query: 'zermatt', near: { lat: 99, lng: 0 } }],
])('refuses %s', async (_, input) => {
  const search = visitorsPhone().server.call('searchLocations', input);

  await expect(search).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});
