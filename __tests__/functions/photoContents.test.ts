import sharp from 'sharp';
import { seededRandom } from '../../dev/random';
import { fetchPhoto } from '../../src/api/photos.api';
import { uploadToPlace } from '../support/photos';
import { aMember, publishAs } from '../support/places';

function black(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'black' } });
}

function noise(edge) {
  const random = seededRandom(edge);
  const pixels = Uint8Array.from({ length: edge * edge * 3 }, () =>
    random() < 0.5 ? 0 : 255,
  );
  return sharp(pixels, { raw: { width: edge, height: edge, channels: 3 } });
}

/** Uploads the file to a new place, and gives the photo as it is then served. */
async function stored(file, size = 'full') {
  const author = await aMember();
  const place = await publishAs(author);
  const id = await uploadToPlace(author, place, { jpeg: await file });
  return sharp(await fetchPhoto(author.server, id, size));
}

it('stores 4000 × 3000 with orientation 6 upright, as 1200 × 1600', async () => {
  const sideways = black(4000, 3000).withMetadata({ orientation: 6 });

  const photo = await stored(sideways.jpeg().toBuffer());

  const { width, height, orientation } = await photo.metadata();
  expect([width, height, orientation]).toEqual([1200, 1600, undefined]);
});

it.each([
  [2, 'top right'],
  [3, 'bottom right'],
  [4, 'bottom left'],
  [6, 'top right'],
  [7, 'bottom right'],
  [8, 'bottom left'],
])(
  'shows the first pixel of orientation %i at the %s, as a gallery does',
  async (orientation, corner) => {
    const mark = { width: 32, height: 32, channels: 3, background: 'white' };
    const marked = black(64, 64)
      .composite([{ input: { create: mark }, top: 0, left: 0 }])
      .withMetadata({ orientation });

    const photo = await stored(marked.jpeg().toBuffer());

    const shades = await photo.resize(2, 2).greyscale().raw().toBuffer();
    const corners = ['top left', 'top right', 'bottom left', 'bottom right'];
    expect(corners.filter((_, index) => shades[index] > 128)).toEqual([corner]);
  },
);

it('serves a small square for a list’s row', async () => {
  const photo = await stored(black(1600, 900).jpeg().toBuffer(), 'row');

  expect(await photo.metadata()).toMatchObject({ width: 168, height: 168 });
});

it('stores a geotagged photo with no tags at all', async () => {
  const geotagged = await black(64, 64)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 0/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(geotagged).metadata()).toHaveProperty('exif');

  const photo = await stored(geotagged);

  expect(await photo.metadata()).not.toHaveProperty('exif');
});

it('makes a thumbnail of 640 pixels', async () => {
  const thumb = await stored(black(1600, 1200).jpeg().toBuffer(), 'thumb');

  expect(await thumb.metadata()).toMatchObject({ width: 640, height: 480 });
});

it('fits pure noise into one document', async () => {
  const photo = await stored(noise(1600).jpeg({ quality: 90 }).toBuffer());

  expect((await photo.metadata()).size).toBeLessThanOrEqual(900_000);
});

it('refuses a file that is not a JPEG', async () => {
  await expect(stored(black(64, 64).png().toBuffer())).rejects.toThrow(
    'must be a JPEG',
  );
});

it('refuses a JPEG that is cut short', async () => {
  const whole = await noise(200).jpeg().toBuffer();

  await expect(stored(whole.subarray(0, 2000))).rejects.toThrow('damaged');
});

it('refuses a small file that holds too many pixels', async () => {
  await expect(stored(black(6000, 6000).jpeg().toBuffer())).rejects.toThrow(
    '25 megapixels',
  );
});
