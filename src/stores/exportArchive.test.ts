import { strFromU8, unzipSync } from 'fflate';
import { exportArchive } from './exportArchive';

async function exported(read) {
  const pieces = [];
  for await (const piece of exportArchive(
    { photos: [{ id: 'a' }] },
    { read },
    () => {},
  )) {
    pieces.push(piece);
  }
  return unzipSync(Buffer.concat(pieces));
}

it('asks again for a photo whose request was lost', async () => {
  const read = jest
    .fn()
    .mockRejectedValueOnce(new Error('Lost'))
    .mockResolvedValue(Uint8Array.of(7));

  expect([...(await exported(read))['photos/a.jpg']]).toEqual([7]);
});

it('marks a photo that the server does not have', async () => {
  const files = await exported(async () => undefined);

  expect(JSON.parse(strFromU8(files['ridgeward.json'])).photos).toEqual([
    { id: 'a', isMissing: true },
  ]);
});
