import { readFileSync } from 'node:fs';
import { sortBy } from '../../domain/lists';
import { heightAt } from '../../functions/src/geo/elevation';
import { visitorsPhone } from '../support/phones';
import { aMember, aModerator } from '../support/places';

const DENVER_AIRPORT = { lat: 39.8617, lng: -104.673, elevationM: 1655 };

async function elevationAt(position) {
  return (await heightAt(position)).elevationM;
}

function lookUp(input, { server } = visitorsPhone()) {
  return server.call('lookUpElevation', input);
}

it.each([
  ['a visitor', visitorsPhone],
  ['a member', aMember],
  ['a moderator', aModerator],
])('gives %s a height', async (_, aCaller) => {
  const { elevationM } = await lookUp(DENVER_AIRPORT, await aCaller());

  expect(Math.abs(elevationM - DENVER_AIRPORT.elevationM)).toBeLessThan(60);
});

it('gives the sea as an estimate of 0', async () => {
  expect(await lookUp({ lat: 0, lng: 0 })).toEqual({
    elevationM: 0,
    isEstimate: true,
  });
});

it('gives the recorded height at a landmark', async () => {
  expect(await lookUp({ lat: 45.9766, lng: 7.6584 })).toEqual({
    elevationM: 4478,
    isEstimate: false,
  });
});

it('gives it as an estimate 200 m from the landmark', async () => {
  expect(await lookUp({ lat: 45.9782, lng: 7.6586 })).toEqual({
    elevationM: 4478,
    isEstimate: true,
  });
});

it('does not give it in the valley below', async () => {
  const { elevationM } = await lookUp({ lat: 46.02, lng: 7.75 });

  expect(elevationM).toBeLessThan(3500);
});

it('gives one height on both sides of the 180th meridian', async () => {
  const east = await elevationAt({ lat: 67, lng: 180 });

  expect(east).toBeGreaterThan(0);
  expect(await elevationAt({ lat: 67, lng: -180 })).toBe(east);
});

it.each([90, -90])(
  'has an answer at latitude %i, beyond the tiles',
  async lat => {
    expect(Number.isInteger(await elevationAt({ lat, lng: 0 }))).toBe(true);
  },
);

it.each([
  [50, 25],
  [90, 150],
])('is right for %i%% of airports to within %i m', async (percent, limitM) => {
  const file = readFileSync('__tests__/data/airportElevations.csv', 'utf8');
  const airports = file
    .trim()
    .split('\n')
    .slice(1)
    .map(line => line.split(',').map(Number));

  const errors = await Promise.all(
    airports.map(async ([lat, lng, metres]) =>
      Math.abs((await elevationAt({ lat, lng })) - metres),
    ),
  );

  const rank = Math.floor((errors.length * percent) / 100);
  expect(sortBy(errors, error => error)[rank]).toBeLessThan(limitM);
});

it.each([
  ['no position', {}],
  ['a latitude out of range', { lat: 91, lng: 0 }],
  ['a longitude out of range', { lat: 0, lng: -181 }],
  ['oversized text', { lat: 'x'.repeat(100_000), lng: 0 }],
])('refuses %s', async (_, input) => {
  await expect(lookUp(input)).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});
