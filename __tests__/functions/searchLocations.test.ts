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
])('finds "%s" as %s', async (query, name) => {
  expect(await firstFor(query)).toMatchObject({ name });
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
