import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { terrainAt } from './terrain';

const folder = mkdtempSync(join(tmpdir(), 'terrain-'));

async function addFlatTile(name, metres) {
  const path = join(folder, `${name}.png`);
  const background = {
    r: 128 + Math.floor(metres / 256),
    g: metres % 256,
    b: 0,
  };
  mkdirSync(dirname(path), { recursive: true });
  await sharp({
    create: { width: 256, height: 256, channels: 3, background },
  }).toFile(path);
}

beforeAll(async () => {
  await addFlatTile('0/0/0', 100);
  await addFlatTile('4/8/5', 1000);
  await addFlatTile('10/531/364', 3000);
});
afterAll(() => rmSync(folder, { recursive: true }));

it.each([
  ['Chamonix', { lat: 45.92, lng: 6.87 }, 3000],
  ['Paris', { lat: 48.86, lng: 2.35 }, 1000],
  ['Denver', { lat: 39.74, lng: -104.99 }, 100],
])('reads the finest tile that covers %s', async (_, position, elevationM) => {
  expect(await terrainAt(position, folder)).toMatchObject({ elevationM });
});
