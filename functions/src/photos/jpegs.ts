import { HttpsError } from 'firebase-functions/v2/https';
import sharp from 'sharp';
import { LONG_EDGE } from '../../../domain/photos/photo';
import { MAX_STORED_BYTES, type Jpegs, type StoredSize } from './store';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_MEGAPIXELS = 25;
const ROW_QUALITY = 70;

/** A noisy photo gives up quality first, and then size, until it fits. */
const STEPS = [
  { quality: 80, scale: 1 },
  { quality: 65, scale: 1 },
  { quality: 50, scale: 1 },
  { quality: 50, scale: 0.75 },
  { quality: 50, scale: 0.5 },
];

/** Both sizes of an upload: upright, and with none of its metadata. */
export async function toJpegs(upload: Buffer): Promise<Jpegs> {
  // Checked first, so that an upload reaches none of sharp's other decoders.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new HttpsError('invalid-argument', 'A photo must be a JPEG.');
  }
  try {
    const full = await encode(upload, 'full');
    return { full, thumb: await encode(full, 'thumb') };
  } catch {
    throw new HttpsError(
      'invalid-argument',
      `This photo is damaged, or larger than ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
}

export function toRowSize(thumb: Buffer): Promise<Buffer> {
  return sharp(thumb)
    .resize(LONG_EDGE.row, LONG_EDGE.row)
    .jpeg({ quality: ROW_QUALITY })
    .toBuffer();
}

async function encode(source: Buffer, size: StoredSize): Promise<Buffer> {
  for (const { quality, scale } of STEPS) {
    const edge = LONG_EDGE[size] * scale;
    const jpeg = await sharp(source, { limitInputPixels: MAX_MEGAPIXELS * 1e6 })
      .autoOrient()
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality })
      .toBuffer();
    if (jpeg.length <= MAX_STORED_BYTES[size]) {
      return jpeg;
    }
  }
  throw new Error('The photo does not fit at any step.');
}
